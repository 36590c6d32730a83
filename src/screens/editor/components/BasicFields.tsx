import { useState } from 'react';
import { CATEGORIES, type Category } from '#/application/catalogue';
import { isChildFixed } from '#/application/forms/challengeForm';
import { chooseCategory, setFields } from '#/application/forms/draftEdits';
import { Avatar, ChildHeading } from '#/components/Avatar';
import { Chip } from '#/components/common/Chip';
import { TextField } from '#/components/common/Field';
import { Icon } from '#/components/common/Icon';
import { Column, Row } from '#/components/common/Stacks';
import { Caption, Text } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import { useFamily } from '#/hooks/useStore';
import { joinWithCommas } from '#/i18n/format';
import { useEditor } from '../hooks/useEditor';

interface ChildProps {
  value: string;
  fixed: boolean;
  onChange: (childId: string) => void;
}

function ChildChoice({ value, fixed, onChange }: ChildProps) {
  const t = useT();
  const children = useFamily().map(({ child }) => child);
  const chosen = children.find((child) => child.id === value);

  if (chosen && (fixed || children.length === 1)) {
    return (
      <Column gap="xs">
        <ChildHeading child={chosen} />
        {children.length > 1 && <Caption>{t('fieldError.childFixed')}</Caption>}
      </Column>
    );
  }
  return (
    <Row wrap role="radiogroup" aria-label={t('editor.child')}>
      {children.map((child) => (
        <Chip
          key={child.id}
          role="radio"
          label={child.name}
          leading={<Avatar avatarId={child.avatarId} size={28} />}
          selected={child === chosen}
          onPress={() => onChange(child.id)}
        />
      ))}
    </Row>
  );
}

interface CategoryProps {
  value: Category;
  /** A challenge that has its category already shows just that one, until it is tapped. */
  initiallyExpanded: boolean;
  onChange: (category: Category) => void;
}

function CategoryChoice({ value, initiallyExpanded, onChange }: CategoryProps) {
  const t = useT();
  const [expanded, setExpanded] = useState(initiallyExpanded);
  const label = t('editor.category');

  if (!expanded) {
    const name = t(`category.${value}`);
    return (
      <Row spread>
        <Text variant="label">{label}</Text>
        <Chip
          label={joinWithCommas(label, name)}
          text={name}
          leading={<Icon name="chevron-down" size={16} />}
          onPress={() => setExpanded(true)}
        />
      </Row>
    );
  }
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Row wrap role="radiogroup" aria-label={label}>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={t(`category.${category}`)}
            selected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </Row>
    </Column>
  );
}

/** The child, the category and the title. */
export function BasicFields() {
  const t = useT();
  const { draft, form, stored, field, edit } = useEditor();
  const { error, focusSignal } = field('title');
  return (
    <>
      <ChildChoice
        value={form.childId}
        fixed={isChildFixed(stored)}
        onChange={(childId) => edit(setFields({ childId }))}
      />
      <CategoryChoice
        value={form.category}
        initiallyExpanded={draft.categoryIsNew}
        onChange={(category) => edit(chooseCategory(category))}
      />
      <TextField
        error={error}
        focusSignal={focusSignal}
        label={t('editor.title')}
        value={form.title}
        onChangeText={(title) => edit(setFields({ title }))}
        selectTextOnFocus={draft.title === undefined}
      />
    </>
  );
}

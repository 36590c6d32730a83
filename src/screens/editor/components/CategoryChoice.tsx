import { useState } from 'react';
import { CATEGORIES, type Category } from '#/application/catalogue';
import { Chip } from '#/components/common/Chip';
import { Icon } from '#/components/common/Icon';
import { Column, Row } from '#/components/common/Stacks';
import { Text } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import { joinWithCommas } from '#/i18n/format';

interface Props {
  value: Category;
  /** A challenge that has its category already shows just that one, until it is tapped. */
  initiallyExpanded: boolean;
  onChange: (category: Category) => void;
}

export function CategoryChoice({ value, initiallyExpanded, onChange }: Props) {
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

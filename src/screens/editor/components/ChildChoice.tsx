import { Avatar } from '#/components/Avatar';
import { ChildHeading } from '#/components/ChildHeading';
import { Chip } from '#/components/common/Chip';
import { Column, Row } from '#/components/common/Stacks';
import { Caption } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import { useFamily } from '#/hooks/useStore';

interface Props {
  value: string;
  fixed: boolean;
  onChange: (childId: string) => void;
}

export function ChildChoice({ value, fixed, onChange }: Props) {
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

import { ChildHeading } from '../../../components/ChildHeading';
import { Chip } from '../../../components/common/Chip';
import { Note } from '../../../components/common/Note';
import { Column, Row } from '../../../components/common/Stacks';
import { Portrait } from '../../../components/Portrait';
import { useFamily } from '../../../hooks/useStored';
import { useWords } from '../../../hooks/useWords';

interface Props {
  value: string;
  fixed: boolean;
  onChange: (childId: string) => void;
}

export function ChildChoice({ value, fixed, onChange }: Props) {
  const t = useWords();
  const children = useFamily().map(({ child }) => child);
  const chosen = children.find((child) => child.id === value);

  if (chosen && (fixed || children.length === 1)) {
    return (
      <Column gap="xs">
        <ChildHeading child={chosen} />
        {children.length > 1 && <Note>{t('problem.childFixed')}</Note>}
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
          leading={<Portrait avatarId={child.avatarId} size={28} />}
          selected={child === chosen}
          onPress={() => onChange(child.id)}
        />
      ))}
    </Row>
  );
}

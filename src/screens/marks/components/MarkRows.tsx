import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { countsUp } from '../../../application/catalogue';
import { markText, type MarkEdits } from '../../../application/forms/marksForm';
import { rowField } from '../../../application/problems';
import type { Standing } from '../../../application/rules/standing';
import { Card } from '../../../components/common/Card';
import type { Focusable } from '../../../components/common/Field';
import { SectionHeading } from '../../../components/common/SectionHeading';
import type { FieldLookup } from '../../../hooks/useForm';
import { MarkRow } from './MarkRow';

interface Props {
  standing: Standing;
  after: Standing;
  edits: MarkEdits;
  field: FieldLookup;
  onEdit: (subjectId: string, text: string) => void;
}

export function MarkRows({ standing: { challenge, lines }, after, edits, field, onEdit }: Props) {
  const { t } = useTranslation();
  const inputs = useRef<(Focusable | null)[]>([]);
  const tallied = countsUp(challenge.category);
  // A tally is mostly stepped, so the keyboard stays away until it is asked for.
  const firstEmpty = tallied ? -1 : lines.findIndex((line) => !line.entry);

  const register = (index: number, input: Focusable | null) => {
    inputs.current[index] = input;
  };
  const moveOn = (index: number) => {
    const next = inputs.current[index + 1];
    if (next) next.focus();
    else Keyboard.dismiss();
  };

  return (
    <Card style={styles.card}>
      {tallied && <SectionHeading title={t('marks.doneSoFar')} />}
      {lines.map((line, index) => {
        const previewed = after.lines[index];
        return (
          <MarkRow
            key={line.subject.id}
            {...field(rowField('mark', line.subject.id))}
            subject={line.subject}
            category={challenge.category}
            text={markText(line, edits)}
            points={previewed?.entry && previewed.points}
            index={index}
            last={index === lines.length - 1}
            autoFocus={index === firstEmpty}
            register={register}
            onEdit={onEdit}
            onNext={moveOn}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });

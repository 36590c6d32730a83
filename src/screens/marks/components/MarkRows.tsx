import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { isHabit } from '#/application/catalogue';
import { rowField } from '#/application/fieldErrors';
import { markText } from '#/application/forms/marksForm';
import { Card } from '#/components/common/Card';
import type { Focusable } from '#/components/common/Field';
import { SectionHeading } from '#/components/common/SectionHeading';
import { longestWord } from '#/components/longestWord';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { MarkRow } from './MarkRow';
import { useMarksDraft } from './MarksDraft';

const LONGEST_WORD_BESIDE = { narrow: 8, wide: 14 };

export function MarkRows() {
  const { summary, after, edits, field, edit } = useMarksDraft();
  const { challenge, lines } = summary;
  const { t } = useTranslation();
  const inputs = useRef<(Focusable | null)[]>([]);
  const { narrow, tight } = useBreakpoints();
  const names = summary.subjects.map((subject) => subject.name);
  const stacked = tight || longestWord(names) > LONGEST_WORD_BESIDE[narrow ? 'narrow' : 'wide'];
  const habit = isHabit(challenge.category);
  // A tally is mostly stepped, so the keyboard stays away until it is asked for.
  const firstEmpty = habit ? -1 : lines.findIndex((line) => !line.entry);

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
      {habit && <SectionHeading title={t('marks.doneSoFar')} />}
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
            stacked={stacked}
            index={index}
            last={index === lines.length - 1}
            autoFocus={index === firstEmpty}
            register={register}
            onEdit={edit}
            onNext={moveOn}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });

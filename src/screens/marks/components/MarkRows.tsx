import { useRef } from 'react';
import { Keyboard, StyleSheet, type ViewProps } from 'react-native';
import { isHabit } from '#/application/catalogue';
import { rowField } from '#/application/fieldErrors';
import { markText } from '#/application/forms/marksForm';
import { countActivity } from '#/application/rules/counts';
import { Card } from '#/components/common/Card';
import type { Focusable } from '#/components/common/Field';
import { FitText, longestWord } from '#/components/common/Text';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { joinWithDots } from '#/i18n/format';
import { formatActivity } from '#/i18n/formatDates';
import { CountRow } from './CountRow';
import { MarkRow } from './MarkRow';
import { useMarksDraft } from './MarksDraft';

interface Props {
  onRowLayout: ViewProps['onLayout'];
}

const MAX_WORD_BESIDE_BOX = { small: 0, medium: 8, large: 14 };

function SubjectRows({ onRowLayout }: Props) {
  const { summary, after, edits, field, edit, retype, mayBeNextPaper } = useMarksDraft();
  const { lines, subjects } = summary;
  const inputs = useRef<(Focusable | null)[]>([]);
  const { width } = useBreakpoints();
  const wordLength = longestWord(subjects.map((subject) => subject.name));
  const stacked = width === 'small' || wordLength > MAX_WORD_BESIDE_BOX[width];
  const firstToType = mayBeNextPaper ? 0 : lines.findIndex((line) => !line.entry);

  const register = (index: number, input: Focusable | null) => {
    inputs.current[index] = input;
  };
  const focusNext = (index: number) => {
    const next = inputs.current[index + 1];
    if (next) next.focus();
    else Keyboard.dismiss();
  };

  return lines.map((line, index) => {
    const { entry, points } = after.lines[index] ?? line;
    return (
      <MarkRow
        key={line.subject.id}
        {...field(rowField('mark', line.subject.id))}
        subject={line.subject}
        text={markText(line, edits)}
        points={entry && points}
        stacked={stacked}
        index={index}
        last={index === lines.length - 1}
        autoFocus={index === firstToType}
        register={register}
        onEdit={edit}
        onRetype={retype}
        onNext={focusNext}
        onLayout={onRowLayout}
      />
    );
  });
}

function TaskRows({ onRowLayout }: Props) {
  const t = useT();
  const { summary, after, edits, field, edit, step, today } = useMarksDraft();
  return summary.lines.map((line, index) => {
    const previewed = after.lines[index] ?? line;
    return (
      <CountRow
        key={line.subject.id}
        {...field(rowField('mark', line.subject.id))}
        line={line}
        text={markText(line, edits)}
        points={previewed.entry && previewed.points}
        activity={formatActivity(t, countActivity(after, previewed, today), today)}
        onEdit={edit}
        onStep={step}
        onLayout={onRowLayout}
      />
    );
  });
}

/** Whose marks these are, for a screen too short to say so in the preview. */
function ChallengeName() {
  const { child, summary } = useMarksDraft();
  return (
    <FitText variant="caption" color="quiet">
      {joinWithDots(child.name, summary.challenge.title)}
    </FitText>
  );
}

export function MarkRows(props: Props) {
  const habit = isHabit(useMarksDraft().summary.challenge.category);
  const { short } = useBreakpoints();
  return (
    <Card style={habit ? styles.tasks : styles.subjects}>
      {short && <ChallengeName />}
      {habit ? <TaskRows {...props} /> : <SubjectRows {...props} />}
    </Card>
  );
}

const styles = StyleSheet.create({ subjects: { gap: 12 }, tasks: { gap: 20 } });

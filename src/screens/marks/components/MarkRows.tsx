import { useRef } from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import { rowField } from '#/application/fieldErrors';
import { editRow, hasMaxMarkField, markText } from '#/application/forms/marksForm';
import type { Subject } from '#/application/records';
import { limitsNext } from '#/application/rules/plan';
import { lineIn } from '#/application/rules/series';
import { isSchool, type SubjectLine } from '#/application/rules/summary';
import { Card } from '#/components/common/Card';
import { FieldGroup, NumberInput, type Focusable } from '#/components/common/Field';
import { Caption, FitText, longestWord, Text } from '#/components/common/Text';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import type { FieldState } from '#/hooks/useForm';
import { useT } from '#/hooks/useLanguage';
import { usePlan } from '#/hooks/usePlan';
import { useRecords } from '#/hooks/useStore';
import { joinWithDots } from '#/i18n/format';
import { space, THREE_COLUMNS_WIDTH } from '#/theme/metrics';
import { useMarksForm, type MarksForm } from '../hooks/useMarksForm';
import { CountRow, markBox } from './CountRow';
import { MaxMarkField } from './MaxMarkField';
import { ChallengeName } from './SavePreview';

const MAX_WORD_BESIDE_BOX = { small: 0, medium: 8, large: 14 };

/** Fits "100 points". The width is fixed, so that the box stays put as the points change. */
const POINTS_WIDTH = 70;

interface RowProps extends FieldState, Pick<ViewProps, 'onLayout'> {
  subject: Subject;
  text: string;
  points: number | undefined;
  /** The subject as it was last time, beside a new paper's blank field. */
  lastLine: SubjectLine | undefined;
  showsMaxMark: boolean;
  index: number;
  last: boolean;
  /** Puts the name on a line of its own. */
  stacked: boolean;
  autoFocus: boolean;
  register: (index: number, input: Focusable | null) => void;
  onEdit: MarksForm['edit'];
  onNext: (index: number) => void;
}

/** A subject's name, box and points. */
function MarkRow(props: RowProps) {
  const { subject, text, points, lastLine, index, last, stacked, error, register, onEdit, onNext } =
    props;
  const t = useT();
  const { zoom, wordZoom } = useBreakpoints();
  const { id, name, maxMark } = subject;

  const lastMark =
    lastLine?.entry &&
    (lastLine.subject.maxMark === maxMark
      ? lastLine.entry.mark
      : `${lastLine.entry.mark}/${lastLine.subject.maxMark}`);
  const title = <FitText variant="label">{name}</FitText>;
  const outOf = (
    <Caption>
      {joinWithDots(
        t('school.outOf', { max: maxMark }),
        lastMark !== undefined && t('school.lastTime', { mark: lastMark }),
      )}
    </Caption>
  );
  const earned = (
    <Text
      variant="tag"
      color="brown"
      style={!stacked && [styles.points, { width: POINTS_WIDTH * wordZoom }]}
    >
      {points === undefined ? '–' : t('common.points', { count: points })}
    </Text>
  );

  return (
    <>
      <FieldGroup error={error} onLayout={props.onLayout}>
        {stacked && title}
        <View style={[styles.row, stacked && styles.stacked]}>
          {!stacked && (
            <View style={styles.fill}>
              {title}
              {outOf}
            </View>
          )}
          <NumberInput
            {...markBox(zoom)}
            ref={(input) => register(index, input)}
            label={t('school.fieldFor', { name })}
            value={text}
            error={error}
            focusSignal={props.focusSignal}
            onChangeText={(typed) => onEdit((draft) => editRow(draft, id, () => ({ text: typed })))}
            // A 9 typed over a selected 9 fires no change, yet it may be a mark of the next paper.
            onKeyPress={({ nativeEvent }) =>
              nativeEvent.key === text &&
              onEdit((draft) => editRow(draft, id, (edit) => ({ text: edit.text ?? text })))
            }
            onSubmitEditing={() => onNext(index)}
            enterKeyHint={last ? 'done' : 'next'}
            inputAccessoryViewButtonLabel={t(last ? 'common.done' : 'marks.next')}
            blurOnSubmit={last}
            autoFocus={props.autoFocus}
          />
          {stacked && (
            <View style={[styles.fill, { minWidth: POINTS_WIDTH * wordZoom }]}>
              {outOf}
              {!error && earned}
            </View>
          )}
          {!stacked && earned}
        </View>
      </FieldGroup>
      {props.showsMaxMark && (
        <MaxMarkField
          subject={subject}
          style={!stacked && [styles.row, { paddingRight: POINTS_WIDTH * wordZoom + space.sm }]}
        />
      )}
    </>
  );
}

interface Props {
  onRowLayout: ViewProps['onLayout'];
}

function SubjectRows({ onRowLayout }: Props) {
  const { summary, before, lastTime, preview, draft, focusId, field, edit } = useMarksForm();
  const { lines, subjects } = before;
  const plan = usePlan();
  const records = useRecords();
  const inputs = useRef<(Focusable | null)[]>([]);
  const { width, cardWidth, wordZoom } = useBreakpoints();
  const stacked =
    cardWidth / wordZoom < THREE_COLUMNS_WIDTH ||
    longestWord(subjects.map((subject) => subject.name)) > MAX_WORD_BESIDE_BOX[width];
  const isNext = draft.target === 'next';
  // Focusing a field would scroll the limit's notice out of view.
  const showsLimit = isNext && limitsNext(plan, records, summary);
  const texts = lines.map((line) => markText(line, draft.edits[line.subject.id]));
  const firstToType =
    focusId && !isNext ? subjects.findIndex(({ id }) => id === focusId) : texts.indexOf('');

  // A mark above the max may mean that the new paper is out of more.
  const showsMaxMark = (subject: Subject) =>
    isNext &&
    (hasMaxMarkField(draft, subject) ||
      preview.fieldErrors.get(rowField('mark', subject.id))?.code === 'aboveMax');

  const register = (index: number, input: Focusable | null) => {
    inputs.current[index] = input;
  };
  const focusNext = (index: number) => {
    const next = inputs.current[index + 1];
    if (next) next.focus();
    else Keyboard.dismiss();
  };

  return preview.after.lines.map(({ subject, entry, points }, index) => (
    <MarkRow
      // A switch mounts the rows again, which focuses the first blank one.
      key={draft.target + subject.id}
      {...field(rowField('mark', subject.id))}
      subject={subject}
      text={texts[index] ?? ''}
      points={entry && points}
      lastLine={isNext ? lineIn(lastTime, subject.name) : undefined}
      showsMaxMark={showsMaxMark(subject)}
      stacked={stacked}
      index={index}
      last={index === lines.length - 1}
      autoFocus={index === firstToType && !showsLimit}
      register={register}
      onEdit={edit}
      onNext={focusNext}
      onLayout={onRowLayout}
    />
  ));
}

export function MarkRows({ onRowLayout }: Props) {
  const { before } = useMarksForm();
  const { short } = useBreakpoints();
  return (
    <Card style={styles.card}>
      {short && <ChallengeName />}
      {isSchool(before) ? (
        <SubjectRows onRowLayout={onRowLayout} />
      ) : (
        before.lines.map((line) => (
          <CountRow key={line.subject.id} line={line} onLayout={onRowLayout} />
        ))
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stacked: { flexWrap: 'wrap', alignItems: 'flex-start' },
  fill: { flex: 1 },
  points: { textAlign: 'right' },
});

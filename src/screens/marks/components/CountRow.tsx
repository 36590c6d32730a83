import { StyleSheet, View, type ViewProps } from 'react-native';
import { rowField } from '#/application/fieldErrors';
import { countDay, editRow, markText } from '#/application/forms/marksForm';
import {
  readAmount,
  readCount,
  stepCount,
  takesAmounts,
  type MarkEdit,
} from '#/application/rules/counts';
import { taskLook } from '#/application/rules/subjectNames';
import { isStillCounting, type SubjectLine } from '#/application/rules/summary';
import { FieldGroup, NumberInput } from '#/components/common/Field';
import { Emoji } from '#/components/common/Icon';
import { IconButton } from '#/components/common/IconButton';
import { Column, Row } from '#/components/common/Stacks';
import { Caption, FitText, longestWord } from '#/components/common/Text';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { joinWithDots } from '#/i18n/format';
import { formatActivity } from '#/i18n/formatDates';
import { space } from '#/theme/metrics';
import { useMarksForm } from '../hooks/useMarksForm';

const MAX_WORD_BESIDE_STEPPER = { small: 0, medium: 0, large: 10 };

/** The props of a box for a mark or a count, which is wide enough for "999.5". */
export const markBox = (zoom: number, digitsWidth = 44) =>
  ({
    keyboardType: 'decimal-pad',
    style: { width: 26 + digitsWidth * zoom, textAlign: 'center' },
  }) as const;

/** A task's count, with +1 and −1 or, for a large target, a box for the day's amount. */
export function CountRow({ line, onLayout }: { line: SubjectLine } & Pick<ViewProps, 'onLayout'>) {
  const t = useT();
  const { zoom, width } = useBreakpoints();
  const { draft, preview, today, focusId, field, edit } = useMarksForm();
  const { subject } = line;
  const { id, name, maxMark } = subject;
  const { picture, words } = taskLook(name);
  const rowEdit = draft.edits[id] ?? {};
  const change = (next: (current: MarkEdit) => MarkEdit) =>
    edit((current) => editRow(current, id, next));

  const read = readCount(rowEdit, line);
  const count = read.ok ? read.value.count : undefined;
  const capped = read.ok && read.value.capped ? t('habit.capped', { max: maxMark }) : undefined;
  useAnnouncement(capped);
  const problem = field(rowField('mark', id));
  const amountRefused = !readAmount(rowEdit).ok;
  const counting = isStillCounting(preview.after);
  const hasAmountBox = counting && takesAmounts(subject);
  const add = draft.target === 'yesterday' ? 'addYesterday' : 'addToday';
  const stacked = hasAmountBox || longestWord([name]) > MAX_WORD_BESIDE_STEPPER[width];

  const total = (
    <NumberInput
      {...markBox(zoom, takesAmounts(subject) ? undefined : 32)}
      {...(!amountRefused && problem)}
      label={t('habit.fieldFor', { name })}
      value={
        read.ok && (rowEdit.amount || rowEdit.steps) ? String(count ?? '') : markText(line, rowEdit)
      }
      onChangeText={(text) => change(() => ({ text }))}
      autoFocus={id === focusId && !hasAmountBox}
    />
  );
  const boxes = (
    <Row wrap gap="md" style={styles.boxes}>
      <View>
        <Caption>{t(`habit.${add}`)}</Caption>
        <NumberInput
          {...markBox(zoom)}
          {...(amountRefused && problem)}
          label={t(`habit.${add}For`, { name })}
          placeholder="+"
          value={rowEdit.amount ?? ''}
          onChangeText={(amount) => change((current) => ({ ...current, amount }))}
          autoFocus={id === focusId}
        />
      </View>
      <View>
        <Caption>{t('habit.doneSoFar')}</Caption>
        {total}
      </View>
    </Row>
  );
  const stepper = (
    <Row gap="xs">
      <IconButton
        repeatable
        icon="remove"
        label={t('marks.oneLess', { name })}
        onPress={() => change((current) => stepCount(current, -1, line))}
      />
      {total}
      <IconButton
        repeatable
        icon={count === maxMark ? 'checkmark' : 'add'}
        label={t('marks.oneMore', { name })}
        disabled={count === maxMark}
        onPress={() => change((current) => stepCount(current, 1, line))}
      />
    </Row>
  );

  return (
    <FieldGroup error={problem.error} onLayout={onLayout}>
      <View style={stacked ? styles.stacked : styles.row}>
        <Column gap="none" grow={!stacked}>
          <Row gap="xs">
            <Emoji symbol={picture} size={18} />
            <FitText variant="label">{words}</FitText>
          </Row>
          <Caption>
            {joinWithDots(
              t('habit.outOf', { max: maxMark }),
              counting &&
                formatActivity(t, preview.after, subject, today, countDay(draft.target, today)),
            )}
          </Caption>
        </Column>
        {hasAmountBox ? boxes : stepper}
      </View>
      {capped && (
        <Caption color="reached" role="alert">
          {capped}
        </Caption>
      )}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  // The buttons keep to the top, so that a caption that wraps does not move them between two taps.
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  stacked: { gap: space.xs },
  boxes: { alignItems: 'flex-end' },
});

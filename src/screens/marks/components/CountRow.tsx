import { StyleSheet, View, type ViewProps } from 'react-native';
import { ADD_SIGN, amountIn, readCount, takesAmounts } from '#/application/rules/counts';
import type { SubjectLine } from '#/application/rules/summary';
import { ErrorText, FieldGroup } from '#/components/common/Field';
import { IconButton } from '#/components/common/IconButton';
import { Column, Row } from '#/components/common/Stacks';
import { Caption, FitText, Text } from '#/components/common/Text';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import type { FieldState } from '#/hooks/useForm';
import { useT } from '#/hooks/useLanguage';
import { joinWithDots } from '#/i18n/format';
import { MarkInput } from './MarkInput';

interface Props extends FieldState, Pick<ViewProps, 'onLayout'> {
  /** The task as it is stored. */
  line: SubjectLine;
  text: string;
  points: number | undefined;
  /** "+1 today" or "Last counted Tuesday". */
  activity: string;
  onEdit: (subjectId: string, text: string) => void;
  onStep: (line: SubjectLine, by: 1 | -1) => void;
}

/** A task's count, with +1 and −1 or, for a large target, a box for today's amount. */
export function CountRow({
  line,
  text,
  points,
  activity,
  error,
  focusSignal,
  onEdit,
  onStep,
  onLayout,
}: Props) {
  const t = useT();
  const { width, zoom } = useBreakpoints();
  const { id, name, maxMark } = line.subject;
  const read = readCount(text, line);
  const count = read.ok ? read.value.count : line.entry?.mark;
  const amount = amountIn(text);
  const capped = read.ok && read.value.capped ? t('habit.capped', { max: maxMark }) : undefined;
  useAnnouncement(capped);

  const box = width === 'small' ? styles.wholeRow : styles.halfRow;
  const adding = amount !== undefined && takesAmounts(line.subject);
  const input = { zoom, inputAccessoryViewButtonLabel: t('common.done') };
  const total = (
    <MarkInput
      {...input}
      {...(!adding && { error, focusSignal })}
      label={t('habit.fieldFor', { name })}
      value={adding ? String(count ?? '') : text}
      onChangeText={(typed) => onEdit(id, typed)}
    />
  );

  return (
    <Column gap="xs">
      <FieldGroup onLayout={onLayout}>
        <Row spread>
          <FitText variant="label">{name}</FitText>
          <Caption>{t('habit.outOf', { max: maxMark })}</Caption>
        </Row>
        {takesAmounts(line.subject) ? (
          <Row wrap style={styles.boxes}>
            <View style={box}>
              <Caption>{t('habit.addToday')}</Caption>
              <MarkInput
                {...input}
                {...(adding && { error, focusSignal })}
                label={t('habit.addTodayFor', { name })}
                placeholder={ADD_SIGN}
                value={amount ?? ''}
                onChangeText={(typed) => onEdit(id, ADD_SIGN + (amountIn(typed) ?? typed))}
              />
            </View>
            <View style={box}>
              <Caption>{t('habit.doneSoFar')}</Caption>
              {total}
            </View>
          </Row>
        ) : (
          <Row>
            <IconButton
              repeatable
              icon="remove"
              label={t('marks.oneLess', { name })}
              onPress={() => onStep(line, -1)}
            />
            {total}
            <IconButton
              repeatable
              icon={count === maxMark ? 'checkmark' : 'add'}
              label={t('marks.oneMore', { name })}
              disabled={count === maxMark}
              onPress={() => onStep(line, 1)}
            />
          </Row>
        )}
        <ErrorText>{error}</ErrorText>
      </FieldGroup>
      {!error && (
        <Text variant="tag" color="brown">
          {joinWithDots(activity, points !== undefined && t('common.points', { count: points }))}
        </Text>
      )}
      {capped && (
        <Caption color="reached" role="alert">
          {capped}
        </Caption>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  boxes: { alignItems: 'flex-end' },
  halfRow: { flex: 1 },
  wholeRow: { width: '100%' },
});

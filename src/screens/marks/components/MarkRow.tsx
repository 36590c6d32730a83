import { memo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Subject } from '#/application/records';
import { ErrorText, FieldGroup, type Focusable } from '#/components/common/Field';
import { Row } from '#/components/common/Stacks';
import { Caption, FitText, Text } from '#/components/common/Text';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import type { FieldState } from '#/hooks/useForm';
import { useT } from '#/hooks/useLanguage';
import { MarkInput } from './MarkInput';

interface Props extends FieldState, Pick<ViewProps, 'onLayout'> {
  subject: Subject;
  text: string;
  points: number | undefined;
  index: number;
  last: boolean;
  /** Puts the name on a line of its own. */
  stacked: boolean;
  autoFocus: boolean;
  register: (index: number, input: Focusable | null) => void;
  onEdit: (subjectId: string, text: string) => void;
  onRetype: (subjectId: string, text: string) => void;
  onNext: (index: number) => void;
}

/** Fits "100 points". The width is fixed, so that the box stays put as the points change. */
const POINTS_WIDTH = 70;

/** A subject's name, box and points. React Compiler does not skip a list's rows, so `memo` does. */
export const MarkRow = memo(function MarkRow(props: Props) {
  const { subject, text, points, index, last, stacked, error, register, onEdit, onNext } = props;
  const t = useT();
  const { zoom, wordZoom } = useBreakpoints();
  const { id, name, maxMark } = subject;

  const title = <FitText variant="label">{name}</FitText>;
  const outOf = <Caption>{t('school.outOf', { max: maxMark })}</Caption>;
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
    <FieldGroup onLayout={props.onLayout}>
      {stacked && title}
      <Row wrap={stacked} style={stacked && styles.stacked}>
        {!stacked && (
          <View style={styles.fill}>
            {title}
            {outOf}
          </View>
        )}
        <MarkInput
          ref={(input) => register(index, input)}
          zoom={zoom}
          label={t('school.fieldFor', { name })}
          value={text}
          error={error}
          focusSignal={props.focusSignal}
          onChangeText={(typed) => onEdit(id, typed)}
          // A 9 typed over a selected 9 fires no change, yet it is a mark of the next paper.
          onKeyPress={({ nativeEvent }) => nativeEvent.key === text && props.onRetype(id, text)}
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
      </Row>
      <ErrorText>{error}</ErrorText>
    </FieldGroup>
  );
});

const styles = StyleSheet.create({
  stacked: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  points: { textAlign: 'right' },
});

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isHabit, type Category } from '#/application/catalogue';
import type { Subject } from '#/application/records';
import { stepCount } from '#/application/rules/numbers';
import { Caption } from '#/components/common/Caption';
import { ErrorText, Input, type Focusable } from '#/components/common/Field';
import { IconButton } from '#/components/common/IconButton';
import { Column, Row } from '#/components/common/Stacks';
import { Text } from '#/components/common/Text';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import type { FieldState } from '#/hooks/useForm';
import { wordingFor } from '#/i18n/format';

interface Props extends FieldState {
  subject: Subject;
  category: Category;
  text: string;
  points: number | undefined;
  index: number;
  last: boolean;
  /** Puts the name on a line of its own. */
  stacked: boolean;
  autoFocus: boolean;
  register: (index: number, input: Focusable | null) => void;
  onEdit: (subjectId: string, text: string) => void;
  onNext: (index: number) => void;
}

export const MarkRow = memo(function MarkRow(props: Props) {
  const { subject, category, text, points, index, last, stacked, error, register, onEdit, onNext } =
    props;
  const { t } = useTranslation();
  const { zoom, wordZoom } = useBreakpoints();
  const { id, name, maxMark } = subject;
  const words = wordingFor(category);
  const habit = isHabit(category);
  const step = (by: 1 | -1) => onEdit(id, stepCount(text, by, maxMark));

  const naming = (
    <Column gap="none" grow={!stacked && !habit}>
      <Text variant="label">{name}</Text>
      <Caption>{t(`${words}.outOf`, { max: maxMark })}</Caption>
    </Column>
  );

  return (
    <Column gap="xs">
      {(stacked || habit) && naming}
      <Row wrap={stacked}>
        {!stacked && !habit && naming}
        {habit && (
          <IconButton icon="remove" label={t('marks.oneLess', { name })} onPress={() => step(-1)} />
        )}
        <Input
          ref={(input) => register(index, input)}
          label={t(`${words}.fieldFor`, { name })}
          value={text}
          error={error}
          focusSignal={props.focusSignal}
          onChangeText={(typed) => onEdit(id, typed)}
          onSubmitEditing={() => onNext(index)}
          keyboardType="decimal-pad"
          enterKeyHint={last ? 'done' : 'next'}
          inputAccessoryViewButtonLabel={t(last ? 'marks.done' : 'marks.next')}
          blurOnSubmit={last}
          selectTextOnFocus
          autoFocus={props.autoFocus}
          style={[styles.input, { width: 26 + 48 * zoom }]}
        />
        {habit && (
          <IconButton icon="add" label={t('marks.oneMore', { name })} onPress={() => step(1)} />
        )}
        <Text
          variant="tag"
          color="brown"
          grow={habit && !stacked}
          style={[styles.points, !habit && !stacked && { width: 70 * wordZoom }]}
        >
          {points === undefined || error ? '–' : t('common.points', { count: points })}
        </Text>
      </Row>
      <ErrorText>{error}</ErrorText>
    </Column>
  );
});

const styles = StyleSheet.create({
  input: { textAlign: 'center' },
  points: { textAlign: 'right', marginLeft: 'auto' },
});

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { countsUp, type Category } from '../../../application/catalogue';
import type { Subject } from '../../../application/records';
import { stepTally } from '../../../application/rules/numbers';
import { ErrorLine, Input, type Focusable } from '../../../components/common/Field';
import { IconButton } from '../../../components/common/IconButton';
import { Note } from '../../../components/common/Note';
import { Column, Row } from '../../../components/common/Stacks';
import { Text } from '../../../components/common/Text';
import type { FieldState } from '../../../hooks/useForm';
import { useRoom } from '../../../hooks/useRoom';
import { useWords } from '../../../hooks/useWords';
import { wordingFor } from '../../../i18n/phrases';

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
  const t = useWords();
  const { zoom, wordZoom } = useRoom();
  const { id, name, maxMark } = subject;
  const words = wordingFor(category);
  const tallied = countsUp(category);
  const step = (by: 1 | -1) => onEdit(id, stepTally(text, by, maxMark));

  const naming = (
    <Column gap="none" grow={!stacked && !tallied}>
      <Text variant="label">{name}</Text>
      <Note>{t(`${words}.outOf`, { max: maxMark })}</Note>
    </Column>
  );

  return (
    <Column gap="xs">
      {(stacked || tallied) && naming}
      <Row wrap={stacked}>
        {!stacked && !tallied && naming}
        {tallied && (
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
        {tallied && (
          <IconButton icon="add" label={t('marks.oneMore', { name })} onPress={() => step(1)} />
        )}
        <Text
          variant="tag"
          color="brown"
          grow={tallied && !stacked}
          style={[styles.points, !tallied && !stacked && { width: 70 * wordZoom }]}
        >
          {points === undefined || error ? '–' : t('common.points', { count: points })}
        </Text>
      </Row>
      <ErrorLine>{error}</ErrorLine>
    </Column>
  );
});

const styles = StyleSheet.create({
  input: { textAlign: 'center' },
  points: { textAlign: 'right', marginLeft: 'auto' },
});

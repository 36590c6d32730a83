import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { reorderItems, useReorderableDrag } from 'react-native-reorderable-list';
import type { Category } from '#/application/catalogue';
import type { SubjectRow } from '#/application/forms/challengeForm';
import type { SubjectLine } from '#/application/rules/summary';
import { ErrorText, Input } from '#/components/common/Field';
import { IconButton } from '#/components/common/IconButton';
import { Column, Row } from '#/components/common/Stacks';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { usePrompt } from '#/hooks/useOverlays';
import { listWordingFor } from '#/i18n/format';
import { space } from '#/theme/metrics';

interface Props {
  row: SubjectRow;
  index: number;
  count: number;
  category: Category;
  /** The subject as it is stored, if it is. */
  line: SubjectLine | undefined;
  nameError?: string;
  nameFocus?: object;
  maxError?: string;
  maxFocus?: object;
  autoFocus: boolean;
  onChange: (change: (rows: SubjectRow[]) => SubjectRow[]) => void;
}

const HOLD_TO_DRAG_MS = 150;

export const SubjectFields = memo(function SubjectFields(props: Props) {
  const { row, index, count, line, onChange } = props;
  const { t } = useTranslation();
  const prompt = usePrompt();
  const drag = useReorderableDrag();
  const { cramped, zoom } = useBreakpoints();
  const words = listWordingFor(props.category);
  const number = index + 1;
  const name = row.name.trim() || t(`${words}.unnamed`, { number });

  const edit = (changes: Partial<SubjectRow>) =>
    onChange((rows) =>
      rows.map((other) => (other.id === row.id ? { ...other, ...changes } : other)),
    );

  function askWhereTo() {
    const moves = [
      { label: t('editor.moveUp'), to: index - 1 },
      { label: t('editor.moveDown'), to: index + 1 },
    ];
    prompt({
      title: t('editor.move', { name }),
      lines: [t('editor.moveHint')],
      choices: moves
        .filter(({ to }) => to >= 0 && to < count)
        .map(({ label, to }) => ({
          label,
          kind: 'outline',
          onPress: () => onChange((rows) => reorderItems(rows, index, to)),
        })),
    });
  }

  function askToRemove() {
    const remove = () => onChange((rows) => rows.filter((other) => other.id !== row.id));
    if (!line?.entry) return remove();
    prompt({
      title: t('editor.removeMarkedTitle', { name }),
      lines: [t('editor.removeMarkedBody', { count: line.points })],
      choices: [{ label: t('editor.remove'), kind: 'danger', onPress: remove }],
    });
  }

  return (
    <Column gap="xs" style={styles.subject}>
      <Row gap="none" style={styles.row}>
        <View style={styles.handle}>
          <IconButton
            kind="bare"
            icon="reorder-two-outline"
            label={t('editor.move', { name })}
            onPress={askWhereTo}
            onLongPress={drag}
            delayLongPress={HOLD_TO_DRAG_MS}
          />
        </View>
        <View style={[styles.fields, !cramped && styles.across]}>
          <Input
            label={t(`${words}.name`, { number })}
            value={row.name}
            onChangeText={(text) => edit({ name: text })}
            error={props.nameError}
            focusSignal={props.nameFocus}
            autoFocus={props.autoFocus}
            style={!cramped && styles.name}
          />
          <Input
            label={t(`${words}.maxFor`, { name })}
            value={row.maxMark}
            onChangeText={(maxMark) => edit({ maxMark })}
            error={props.maxError}
            focusSignal={props.maxFocus}
            keyboardType="number-pad"
            selectTextOnFocus
            style={[styles.max, { width: 26 + 42 * zoom }]}
          />
        </View>
        <IconButton
          kind="bare"
          icon="close"
          label={t('editor.removeNamed', { name })}
          onPress={askToRemove}
        />
      </Row>
      <ErrorText>{props.nameError}</ErrorText>
      <ErrorText>{props.maxError}</ErrorText>
    </Column>
  );
});

const styles = StyleSheet.create({
  subject: { paddingBottom: space.sm },
  row: { marginHorizontal: -12 },
  // Keeps a touch browser from scrolling the page in place of the drag.
  handle: { touchAction: 'none' },
  fields: { flex: 1, gap: space.sm },
  across: { flexDirection: 'row' },
  name: { flex: 1 },
  max: { alignSelf: 'flex-end', textAlign: 'center' },
});

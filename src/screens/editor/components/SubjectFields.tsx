import { StyleSheet, View } from 'react-native';
import { editSubject, type DraftEdit } from '#/application/forms/draftEdits';
import { ErrorText, FieldGroup, NumberInput, WrappingInput } from '#/components/common/Field';
import { Icon } from '#/components/common/Icon';
import { IconButton } from '#/components/common/IconButton';
import { PressableBase } from '#/components/common/PressableBase';
import { Caption } from '#/components/common/Text';
import type { FocusSignal } from '#/hooks/useForm';
import { useT } from '#/hooks/useLanguage';
import { listWordingFor } from '#/i18n/format';
import { space } from '#/theme/metrics';

interface Props {
  words: ReturnType<typeof listWordingFor>;
  id: string;
  index: number;
  name: string;
  maxMark: string;
  maxWidth: number;
  /** The mark that came back with the subject, if it was removed and added again. */
  returnedMark?: number;
  /** What its stored mark is worth, if it has one. */
  points?: number;
  nameError?: string;
  nameFocus?: FocusSignal;
  maxError?: string;
  maxFocus?: FocusSignal;
  onEdit: (change: DraftEdit) => void;
  onMove: (id: string, index: number, name: string) => void;
  onRemove: (id: string, name: string, points: number | undefined) => void;
}

/** One subject's row. Its props are plain values, so that typing in another row does not redraw it. */
export function SubjectFields({
  words,
  id,
  index,
  name,
  maxMark,
  maxWidth,
  returnedMark,
  points,
  nameError,
  nameFocus,
  maxError,
  maxFocus,
  onEdit,
  onMove,
  onRemove,
}: Props) {
  const t = useT();
  const number = index + 1;
  const spokenName = name.trim() || t(`${words}.unnamed`, { number });
  const hasNotes = Boolean(nameError ?? maxError) || returnedMark !== undefined;

  return (
    <View id={id} style={styles.row}>
      <PressableBase
        label={t('editor.move', { name: spokenName })}
        onPress={() => onMove(id, index, spokenName)}
        style={styles.handle}
      >
        <Icon name="reorder-two-outline" size={22} />
      </PressableBase>
      <FieldGroup style={styles.fields}>
        <WrappingInput
          label={t(`${words}.name`, { number })}
          value={name}
          onChangeText={(text) => onEdit(editSubject(id, { name: text }))}
          error={nameError}
          focusSignal={nameFocus}
          autoFocus={name === ''}
          style={styles.name}
        />
        <NumberInput
          label={t(`${words}.maxFor`, { name: spokenName })}
          value={maxMark}
          onChangeText={(text) => onEdit(editSubject(id, { maxMark: text }))}
          error={maxError}
          focusSignal={maxFocus}
          style={[styles.max, { width: maxWidth }]}
        />
        {hasNotes && (
          <View style={styles.notes}>
            <ErrorText>{nameError}</ErrorText>
            <ErrorText>{maxError}</ErrorText>
            {returnedMark !== undefined && (
              <Caption>{t(`${words}.returned`, { mark: returnedMark })}</Caption>
            )}
          </View>
        )}
      </FieldGroup>
      <IconButton
        kind="bare"
        icon="close"
        label={t('editor.removeNamed', { name: spokenName })}
        onPress={() => onRemove(id, spokenName, points)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: space.xs },
  // Keeps a touch browser from scrolling the page in place of the drag.
  handle: { touchAction: 'none', padding: 11 },
  // A name too long to stand beside its max mark takes the whole line.
  fields: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  max: { marginLeft: 'auto', textAlign: 'center' },
  notes: { width: '100%' },
});

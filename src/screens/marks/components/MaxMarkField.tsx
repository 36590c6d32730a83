import { StyleSheet, View, type ViewProps } from 'react-native';
import { rowField } from '#/application/fieldErrors';
import { editMaxMark } from '#/application/forms/marksForm';
import type { Subject } from '#/application/records';
import { FieldGroup, NumberInput } from '#/components/common/Field';
import { Caption } from '#/components/common/Text';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { useMarksForm } from '../hooks/useMarksForm';
import { markBox } from './CountRow';

/** What a new paper is out of, where that is not what the last one was. */
export function MaxMarkField({ subject, style }: { subject: Subject } & Pick<ViewProps, 'style'>) {
  const t = useT();
  const { id, name, maxMark } = subject;
  const { zoom } = useBreakpoints();
  const { draft, field, edit } = useMarksForm();
  const state = field(rowField('maxMark', id));
  return (
    <FieldGroup error={state.error}>
      <View style={[styles.spread, style]}>
        <Caption>{t('marks.newMax')}</Caption>
        <NumberInput
          {...state}
          style={markBox(zoom).style}
          label={t('subjectList.maxFor', { name })}
          value={draft.maxMarks?.[id] ?? String(maxMark)}
          onChangeText={(typed) => edit((current) => editMaxMark(current, id, typed))}
        />
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({ spread: { justifyContent: 'space-between' } });

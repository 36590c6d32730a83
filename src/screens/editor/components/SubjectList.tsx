import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { rowField } from '../../../application/problems';
import type { ScrollProps } from '../../../components/layout/Screen';
import type { Editor } from '../hooks/useEditor';
import { SubjectFields } from './SubjectFields';

interface Props {
  scroll: ScrollProps;
  editor: Editor;
  above: ReactElement;
  below: ReactElement;
}

/** The subjects' rows. The list scrolls the whole editor, so a drag can carry past the screen's edge. */
export function SubjectList({ scroll, editor, above, below }: Props) {
  const { form, stored, field, changeSubjects, addedId } = editor;
  // Leaves sideways swipes to iOS's back gesture.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-4, 4]));

  return (
    <ReorderableList
      {...scroll}
      contentContainerStyle={[scroll.contentContainerStyle, styles.gapless]}
      data={form.subjects}
      initialNumToRender={form.subjects.length}
      keyExtractor={(row) => row.id}
      panGesture={panGesture}
      onReorder={({ from, to }) => changeSubjects((rows) => reorderItems(rows, from, to))}
      ListHeaderComponent={above}
      ListFooterComponent={below}
      renderItem={({ item, index }) => {
        const name = field(rowField('name', item.id));
        const maxMark = field(rowField('maxMark', item.id));
        return (
          <SubjectFields
            row={item}
            index={index}
            count={form.subjects.length}
            category={form.category}
            line={stored?.lines.find(({ subject }) => subject.id === item.id)}
            nameError={name.error}
            nameFocus={name.focusSignal}
            maxError={maxMark.error}
            maxFocus={maxMark.focusSignal}
            autoFocus={item.id === addedId}
            onChange={changeSubjects}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ gapless: { gap: 0 } });

import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { rowField } from '#/application/fieldErrors';
import type { SubjectRow } from '#/application/forms/challengeForm';
import type { ScrollProps } from '#/components/layout/Screen';
import { useDrop } from '../hooks/useDrop';
import { useEditor } from './EditorDraft';
import { SubjectFields } from './SubjectFields';

function SubjectItem({ id, index }: { id: string; index: number }) {
  const { form, stored, field, changeSubjects, addedId } = useEditor();
  const row = form.subjects.find((subject) => subject.id === id);
  if (!row) return null;
  const [name, maxMark] = [field(rowField('name', id)), field(rowField('maxMark', id))];
  return (
    <SubjectFields
      row={row}
      index={index}
      count={form.subjects.length}
      category={form.category}
      line={stored?.lines.find(({ subject }) => subject.id === id)}
      nameError={name.error}
      nameFocus={name.focusSignal}
      maxError={maxMark.error}
      maxFocus={maxMark.focusSignal}
      autoFocus={id === addedId}
      onChange={changeSubjects}
    />
  );
}

/** The rows' ids, as the same array until a row is added, moved or removed. */
function useRowIds(rows: SubjectRow[]): string[] {
  const [ids, setIds] = useState(() => rows.map((row) => row.id));
  if (ids.length !== rows.length || rows.some((row, index) => row.id !== ids[index])) {
    setIds(rows.map((row) => row.id));
  }
  return ids;
}

interface Props {
  scroll: ScrollProps;
  above: ReactElement;
  below: ReactElement;
}

/** The subjects' rows. The list scrolls the whole editor, so a drag can carry past the screen's edge. */
export function SubjectList({ scroll, above, below }: Props) {
  const { form, changeSubjects } = useEditor();
  const ids = useRowIds(form.subjects);
  const { round, onDragEnd, onReorder } = useDrop(({ from, to }) =>
    changeSubjects((rows) => reorderItems(rows, from, to)),
  );
  // Leaves sideways swipes to iOS's back gesture.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetY([-4, 4]));

  return (
    <ReorderableList
      {...scroll}
      contentContainerStyle={[scroll.contentContainerStyle, styles.gapless]}
      data={ids}
      initialNumToRender={ids.length}
      keyExtractor={(id) => `${round}:${id}`}
      panGesture={panGesture}
      onDragEnd={onDragEnd}
      onReorder={onReorder}
      ListHeaderComponent={above}
      ListFooterComponent={below}
      renderItem={({ item, index }) => <SubjectItem id={item} index={index} />}
    />
  );
}

const styles = StyleSheet.create({ gapless: { gap: 0 } });

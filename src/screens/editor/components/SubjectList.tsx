import { useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { PanGestureHandler } from 'react-native-gesture-handler';
import { rowField } from '#/application/fieldErrors';
import { subjectRowsOf } from '#/application/forms/challengeDraft';
import { moveSubject, removeSubject } from '#/application/forms/draftEdits';
import { useScrollArea } from '#/components/common/ScrollArea';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { useOverlays } from '#/hooks/useOverlays';
import { listWordingFor } from '#/i18n/format';
import { space } from '#/theme/metrics';
import { useEditor } from '../hooks/useEditor';
import { createRowDrag, type Drag } from '../rowDrag';
import { DragOverlay } from './DragOverlay';
import { SubjectFields } from './SubjectFields';

function SubjectRows({ isDropClick }: { isDropClick: () => boolean }) {
  const t = useT();
  const { prompt } = useOverlays();
  const { zoom } = useBreakpoints();
  const { draft, stored, field, edit } = useEditor();
  const words = listWordingFor(draft.category);
  const count = draft.subjects.length;

  function askWhereTo(id: string, index: number, name: string) {
    if (isDropClick()) return;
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
          onPress: () => edit(moveSubject(id, to)),
        })),
    });
  }

  function askToRemove(id: string, name: string, points: number | undefined) {
    const remove = () => edit(removeSubject(id));
    if (points === undefined) return remove();
    prompt({
      title: t('editor.removeMarkedTitle', { name }),
      lines: [t(`${words}.removeBody`, { count: points })],
      choices: [{ label: t('editor.remove'), kind: 'danger', onPress: remove }],
    });
  }

  return subjectRowsOf(draft).map(({ id, draftId, name, maxMark }, index) => {
    const [nameField, maxField] = [field(rowField('name', id)), field(rowField('maxMark', id))];
    const markedLine = stored?.lines.find(({ subject, entry }) => entry && subject.id === id);
    return (
      <SubjectFields
        key={draftId}
        words={words}
        id={draftId}
        index={index}
        name={name}
        maxMark={maxMark}
        maxWidth={26 + 42 * zoom}
        returnedMark={id === draftId ? undefined : markedLine?.entry?.mark}
        points={markedLine?.points}
        nameError={nameField.error}
        nameFocus={nameField.focusSignal}
        maxError={maxField.error}
        maxFocus={maxField.focusSignal}
        onEdit={edit}
        onMove={askWhereTo}
        onRemove={askToRemove}
      />
    );
  });
}

/** The subjects' rows. While one is dragged, light animated copies stand in for them all. */
export function SubjectList() {
  const { draft, edit } = useEditor();
  const scrollArea = useScrollArea();
  const [drag, setDrag] = useState<Drag>();
  const [{ gesture, setList, isDropClick }] = useState(() =>
    createRowDrag({ scrollArea, onLift: setDrag, onDrop: (id, to) => edit(moveSubject(id, to)) }),
  );
  return (
    // `GestureDetector` would load all of Reanimated now, for a drag that most parents never make.
    <PanGestureHandler {...gesture} touchAction="manipulation" userSelect="auto">
      <View collapsable={false} style={styles.list}>
        <View ref={setList} collapsable={false} style={drag && styles.hidden}>
          <SubjectRows isDropClick={isDropClick} />
        </View>
        {drag && <DragOverlay rows={draft.subjects} drag={drag} />}
      </View>
    </PanGestureHandler>
  );
}

const styles = StyleSheet.create({
  list: {
    // The handles and crosses reach into the gutters, so that their icons line up with the page.
    marginHorizontal: -12,
    marginVertical: -space.xs,
    // A browser would scroll after a drop, to keep a row that moved where it was.
    overflowAnchor: 'none',
  } as ViewStyle,
  hidden: { opacity: 0 },
});

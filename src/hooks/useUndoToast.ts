import { UNDO_MS } from '#/application/actions';
import { formatFailure } from './useDispatch';
import { useT } from './useLanguage';
import { useShowActionToast } from './useOverlays';
import { useServices } from './useServices';

/** Says what was just deleted or replaced, with Undo for as long as the store can undo it. */
export function useUndoToast() {
  const t = useT();
  const { store } = useServices();
  const showToast = useShowActionToast();

  return ({ done, undone }: { done: string; undone: string }) => {
    function offer(text: string, tone?: 'error') {
      if (!store.canUndo()) return void showToast({ text, tone });

      async function onPress() {
        const result = await store.undo();
        if (result.ok) showToast({ text: undone });
        // A failed write leaves the records only in memory, so Undo is offered again.
        else offer(formatFailure(t, result.error), 'error');
      }

      const action = { label: t('common.undo'), onPress };
      const dismiss = showToast({ text, tone, action, durationMs: UNDO_MS });
      const unsubscribe = store.subscribe(() => {
        if (store.canUndo()) return;
        dismiss();
        unsubscribe();
      });
    }
    offer(done);
  };
}

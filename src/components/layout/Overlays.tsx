import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { UNDO_MS } from '#/application/actions';
import { isChildViewing } from '#/application/rules/gate';
import { announce, useAnnouncement } from '#/hooks/useAnnouncement';
import { formatFailure } from '#/hooks/useDispatch';
import { useT } from '#/hooks/useLanguage';
import {
  OverlayControlsContext,
  type Choice,
  type OverlayControls,
  type Prompt,
} from '#/hooks/useOverlays';
import { useServices, useStore } from '#/hooks/useStore';
import { joinWithCommas } from '#/i18n/format';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { ToastsContext, type ToastMessage } from './Toasts';

const TOAST_MS = { info: 2500, error: 6000 };
/** More than a sheet can show at once. The rest of a long list is mounted only when asked for. */
const FIRST_ROWS = 12;
const UNDO_TICK_MS = 250;

interface Message {
  text: string;
  tone?: 'error';
}

interface UndoOffer {
  text: string;
  undone: string;
  undoing?: boolean;
}

function PromptSheet({ prompt, onClose }: { prompt: Prompt; onClose: () => void }) {
  const t = useT();
  const [rowLimit, setRowLimit] = useState(FIRST_ROWS);
  const total = prompt.choices.length;
  const press = (choice: Choice) => () => {
    if (!choice.keepsOpen) onClose();
    choice.onPress();
  };
  const buttons = prompt.choices.map(
    (choice, index) =>
      choice.kind && (
        <Button key={index} kind={choice.kind} label={choice.label} onPress={press(choice)} />
      ),
  );
  return (
    <BottomSheet
      title={prompt.title}
      closeLabel={prompt.dismissLabel}
      onClose={onClose}
      footer={buttons}
    >
      {prompt.lines?.map((line) => (
        <Text key={line} color="quiet">
          {line}
        </Text>
      ))}
      {prompt.choices.slice(0, rowLimit).map((choice, index) => {
        const { kind, label, detail, leading, selected } = choice;
        const row = { title: label, detail, leading, selected };
        return !kind && <ListRow key={index} {...row} onPress={press(choice)} />;
      })}
      {total > rowLimit && (
        <Button
          kind="outline"
          label={t('common.showAll', { total })}
          onPress={() => setRowLimit(total)}
        />
      )}
    </BottomSheet>
  );
}

/** The one Undo toast. Its time runs only while a parent can see it. */
function useUndoToast(inChildView: boolean, showToast: OverlayControls['showToast']) {
  const t = useT();
  const { store } = useServices();
  const [offer, setOffer] = useState<UndoOffer>();

  useEffect(() => store.subscribe(() => store.canUndo() || setOffer(undefined)), [store]);

  useEffect(() => {
    if (!offer || offer.undoing || inChildView) return;
    let left = UNDO_MS;
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background') left = left - UNDO_TICK_MS;
      if (left <= 0) setOffer(undefined);
    }, UNDO_TICK_MS);
    return () => clearInterval(timer);
  }, [offer, inChildView]);

  async function undo({ text, undone }: UndoOffer) {
    setOffer({ text, undone, undoing: true });
    const result = await store.undo();
    if (result.ok) return showToast(undone);
    showToast(formatFailure(t, result.error), 'error');
    // A failed write leaves the records only in memory, so Undo is offered again.
    setOffer((current) => current && { ...current, undoing: false });
  }

  const undoToast: ToastMessage | undefined = offer && {
    text: offer.text,
    action: { label: t('common.undo'), busy: offer.undoing, onPress: () => undo(offer) },
  };
  return { undoToast, offerUndo: (text: string, undone: string) => setOffer({ text, undone }) };
}

/**
 * Holds the one prompt, and the toasts that the screen in front draws. None shows in Child View: a
 * question is dropped, while an error and Undo wait for the parent to come back.
 */
export function Overlays({ children }: { children: ReactNode }) {
  const inChildView = useStore(isChildViewing);
  const [prompt, setPrompt] = useState<Prompt>();
  const [message, setMessage] = useState<Message>();
  const showToast = (text: string, tone?: 'error') => setMessage({ text, tone });
  const { undoToast, offerUndo } = useUndoToast(inChildView, showToast);

  if (inChildView && prompt) setPrompt(undefined);
  if (inChildView && message && !message.tone) setMessage(undefined);

  useEffect(() => {
    if (!message || inChildView) return;
    announce(message.text);
    const timer = setTimeout(() => setMessage(undefined), TOAST_MS[message.tone ?? 'info']);
    return () => clearTimeout(timer);
  }, [message, inChildView]);
  useAnnouncement(
    inChildView ? undefined : joinWithCommas(undoToast?.text, undoToast?.action?.label),
  );

  const controls: OverlayControls = {
    prompt: setPrompt,
    showToast,
    offerUndo(text, undone) {
      setMessage(undefined);
      offerUndo(text, undone);
    },
  };

  return (
    <OverlayControlsContext value={controls}>
      <ToastsContext value={{ message, undo: undoToast }}>{children}</ToastsContext>
      {prompt && <PromptSheet prompt={prompt} onClose={() => setPrompt(undefined)} />}
    </OverlayControlsContext>
  );
}

import { useEffect, useState, type ReactNode } from 'react';
import { selectViewingChild } from '#/application/selectors/childView';
import { announce } from '#/hooks/useAnnouncement';
import {
  CurrentToastContext,
  OverlayControlsContext,
  type OverlayControls,
  type Prompt,
  type ToastMessage,
} from '#/hooks/useOverlays';
import { useStore } from '#/hooks/useStore';
import { joinWithCommas } from '#/i18n/format';
import { PromptSheet } from './PromptSheet';

const TOAST_MS = { info: 2500, error: 6000 };

/**
 * Holds the one prompt and the one toast, which the screen in front draws. A prompt that leads to
 * another reuses its sheet.
 */
export function Overlays({ children }: { children: ReactNode }) {
  const [prompt, setPrompt] = useState<Prompt>();
  const [toast, setToast] = useState<ToastMessage>();

  // Neither of them crosses into Child View, or out of it.
  const inChildView = useStore((state) => selectViewingChild(state) !== undefined);
  const [wasInChildView, setWasInChildView] = useState(inChildView);
  if (inChildView !== wasInChildView) {
    setWasInChildView(inChildView);
    setPrompt(undefined);
    setToast(undefined);
  }

  const [controls] = useState<OverlayControls>({
    showPrompt: setPrompt,
    showToast({ action, ...message }) {
      const shown: ToastMessage = message;
      const dismiss = () => setToast((current) => (current === shown ? undefined : current));
      shown.action = action && {
        label: action.label,
        onPress() {
          dismiss();
          action.onPress();
        },
      };
      setToast(shown);
      announce(joinWithCommas(shown.text, action?.label));
      return dismiss;
    },
  });

  useEffect(() => {
    if (!toast) return;
    const duration = toast.durationMs ?? TOAST_MS[toast.tone ?? 'info'];
    const timer = setTimeout(() => setToast(undefined), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <OverlayControlsContext value={controls}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
      {prompt && <PromptSheet prompt={prompt} onClose={() => setPrompt(undefined)} />}
    </OverlayControlsContext>
  );
}

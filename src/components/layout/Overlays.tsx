import { useEffect, useState, type ReactNode } from 'react';
import { ShowToastContext, PromptContext, type Prompt } from '#/hooks/useOverlays';
import { PromptSheet } from './PromptSheet';
import { Toast, type ToastMessage } from './Toast';

const TOAST_MS = { news: 2500, error: 6000 };

/** Hosts the one prompt and the one toast. A prompt that leads to another reuses its sheet. */
export function Overlays({ children }: { children: ReactNode }) {
  const [prompt, setPrompt] = useState<Prompt>();
  const [toast, setToast] = useState<ToastMessage>();
  const [showToast] = useState(() => (text: string, tone?: 'error') => setToast({ text, tone }));

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), TOAST_MS[toast.tone ?? 'news']);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <PromptContext value={setPrompt}>
      <ShowToastContext value={showToast}>
        {children}
        {prompt && <PromptSheet prompt={prompt} onClose={() => setPrompt(undefined)} />}
        {toast && <Toast {...toast} />}
      </ShowToastContext>
    </PromptContext>
  );
}

import { useT } from './useLanguage';
import { usePrompt, type Prompt } from './useOverlays';
import { useSaveFile } from './useSaveFile';
import { useServices } from './useServices';

/** Asks before all records are replaced. Stored text that cannot be opened can be saved first. */
export function useReplacePrompt() {
  const t = useT();
  const { store } = useServices();
  const prompt = usePrompt();
  const { saveOldData } = useSaveFile();

  return (question: Prompt) => {
    const { unreadableText } = store.getSnapshot();
    if (!unreadableText) return prompt(question);

    function ask(text: string) {
      const onPress = () => {
        // A choice closes its sheet, and this one has not answered the question.
        ask(text);
        void saveOldData(text);
      };
      const save = { label: t('unreadable.save'), kind: 'outline', onPress } as const;
      prompt({ ...question, choices: [save, ...question.choices] });
    }
    ask(unreadableText);
  };
}

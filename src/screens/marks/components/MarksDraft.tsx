import { createContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { markText, previewMarks, type MarkEdits } from '#/application/forms/marksForm';
import { nextTitleOf } from '#/application/forms/repeatForm';
import { stepCount } from '#/application/rules/counts';
import { mayBeNextPaper } from '#/application/rules/nextPaper';
import type { SubjectLine } from '#/application/rules/summary';
import type { ChallengeWithChild } from '#/application/selectors/family';
import { useForm } from '#/hooks/useForm';
import { usePrompt, useShowToast } from '#/hooks/useOverlays';
import { useRequiredContext } from '#/hooks/useRequiredContext';
import { useServices } from '#/hooks/useServices';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { useToday } from '#/hooks/useToday';
import { wordingFor } from '#/i18n/format';

function useDraft(selection: ChallengeWithChild) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { newId } = useServices();
  const prompt = usePrompt();
  const showToast = useShowToast();
  const today = useToday();
  const [edits, setEdits] = useState<MarkEdits>(() => new Map());
  const { profile, summary } = selection;
  const { id, title, category } = summary.challenge;
  const preview = previewMarks(selection, edits, today);
  const { changed, fieldErrors, effects } = preview;
  const { field, error, submit } = useForm({ values: changed, fieldErrors, eager: true });

  function showSaved() {
    // A reached goal is its own message: the bar fills and the rewards turn to colour.
    const moment = effects?.reachesGoal
      ? { savedAt: Date.now(), from: summary.progress }
      : undefined;
    navigation.popTo('ChallengeDetail', { id, moment });
    if (changed && !moment) showToast(t(`${wordingFor(category)}.saved`));
  }

  const saveHere = () => submit({ type: 'marks/save', id, edits }, showSaved, effects?.relocks);

  function saveAsNext() {
    const nextId = newId();
    submit({ type: 'marks/saveAsNext', id, edits, nextId }, () => {
      navigation.popTo('ChallengeDetail', { id: nextId });
      showToast(t('detail.nextStarted', { title }));
    });
  }

  const askIfNewPaper = () =>
    prompt({
      title: t('newPaper.title'),
      lines: [
        t('newPaper.keeps', { title, average: summary.average, next: nextTitleOf(selection) }),
        t('newPaper.replaces'),
      ],
      choices: [
        { label: t('newPaper.confirm'), kind: 'primary', onPress: saveAsNext },
        { label: t('newPaper.correction'), kind: 'outline', onPress: saveHere },
      ],
    });

  return {
    ...preview,
    child: profile.child,
    summary,
    today,
    mayBeNextPaper: mayBeNextPaper(summary, today),
    edits,
    field,
    // A refused field takes focus and shows its own reason, in the room that this line would take.
    error: fieldErrors.size > 0 ? undefined : error,
    edit: (subjectId: string, text: string) => setEdits((all) => new Map(all).set(subjectId, text)),
    step: (line: SubjectLine, by: 1 | -1) =>
      setEdits((all) =>
        new Map(all).set(line.subject.id, stepCount(markText(line, all), by, line)),
      ),
    save: preview.asksIfNewPaper ? askIfNewPaper : saveHere,
  };
}

const DraftContext = createContext<ReturnType<typeof useDraft> | undefined>(undefined);

/** Holds the typed marks, so that a keystroke redraws only the parts that read them. */
export function MarksDraft({
  selection,
  children,
}: {
  selection: ChallengeWithChild;
  children: ReactNode;
}) {
  return <DraftContext value={useDraft(selection)}>{children}</DraftContext>;
}

export const useMarksDraft = () => useRequiredContext(DraftContext);

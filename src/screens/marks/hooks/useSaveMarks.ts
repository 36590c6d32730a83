import { previewMarks, previewNextPaper, type MarkEdits } from '#/application/forms/marksForm';
import { nextTitleOf } from '#/application/forms/repeatForm';
import type { Effects } from '#/application/rules/effects';
import { wasReopened } from '#/application/rules/nextPaper';
import { unmarkedSubjects } from '#/application/rules/summary';
import type { ChallengeWithChild } from '#/application/selectors/family';
import { useForm } from '#/hooks/useForm';
import { useT } from '#/hooks/useLanguage';
import { useOverlays } from '#/hooks/useOverlays';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { useServices } from '#/hooks/useStore';
import { joinWithCommas, wordingFor } from '#/i18n/format';

type Submit = ReturnType<typeof useForm>['submit'];

/** Saves typed marks, here or as a new paper, and goes to the page that shows the result. */
export function useSaveMarks(selection: ChallengeWithChild, today: number) {
  const t = useT();
  const navigation = useStackNavigation();
  const { newId } = useServices();
  const { prompt } = useOverlays();
  const { showToast } = useOverlays();
  const { profile, summary } = selection;
  const { id, title, category } = summary.challenge;

  const momentOf = (effects: Effects | undefined, from: number) =>
    effects?.reachesGoal ? { savedAt: Date.now(), from } : undefined;

  function saveHere(edits: MarkEdits, submit: Submit) {
    const { changed, effects } = previewMarks(selection, edits, today);
    function showSaved() {
      const moment = momentOf(effects, summary.progress);
      navigation.popTo('ChallengeDetail', { id, moment });
      // A reached goal is its own message: the bar fills and the rewards turn to colour.
      if (changed && !moment) showToast(t(`${wordingFor(category)}.saved`));
    }
    const onPress = () => submit({ type: 'marks/save', id, edits }, { onSaved: showSaved });
    if (!effects?.relocks) return onPress();
    prompt({
      title: t('relock.title'),
      lines: [t('relock.body', { count: effects.relocks })],
      choices: [{ label: t('relock.confirm'), kind: 'danger', onPress }],
    });
  }

  function askIfNewPaper(edits: MarkEdits, submit: Submit) {
    const { after, effects } = previewNextPaper(selection, edits, today);
    const next = nextTitleOf(selection);
    const nextId = newId();
    const names = joinWithCommas(...unmarkedSubjects(after).map(({ name }) => name));
    const reopened = wasReopened(summary);

    function showSaved() {
      navigation.popTo('ChallengeDetail', { id: nextId, moment: momentOf(effects, 0) });
      const saved = t('newPaper.saved', { next });
      showToast(
        effects?.newBest ? `${saved} ${t('marks.newBest', { name: profile.child.name })}` : saved,
      );
    }

    prompt({
      title: t('newPaper.title'),
      lines: [
        t('newPaper.keeps', { title, average: summary.average, next }),
        ...(names ? [t('newPaper.blank', { names })] : []),
        t('newPaper.replaces'),
      ],
      choices: [
        {
          label: t('newPaper.confirm'),
          kind: reopened ? 'outline' : 'primary',
          onPress: () =>
            submit({ type: 'marks/saveAsNext', id, edits, nextId }, { onSaved: showSaved }),
        },
        {
          label: t('newPaper.correction'),
          kind: reopened ? 'primary' : 'outline',
          onPress: () => saveHere(edits, submit),
        },
      ],
    });
  }

  return { saveHere, askIfNewPaper };
}

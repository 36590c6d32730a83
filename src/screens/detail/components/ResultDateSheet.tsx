import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { fieldErrorsOf } from '#/application/fieldErrors';
import { nextTitleFor, readNextTitle } from '#/application/forms/nextChallenge';
import { proposedResultDay, readResultDay } from '#/application/rules/resultDate';
import { hasSuccessor } from '#/application/rules/series';
import { isRunning, unmarkedSubjects } from '#/application/rules/summary';
import type { ChallengeWithChild } from '#/application/selectors/family';
import { BottomSheet } from '#/components/common/BottomSheet';
import { Button } from '#/components/common/Button';
import { ErrorText, FieldGroup, TextField } from '#/components/common/Field';
import { Caption, Text } from '#/components/common/Text';
import { useForm } from '#/hooks/useForm';
import { useT } from '#/hooks/useLanguage';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { useServices } from '#/hooks/useStore';
import { useToday } from '#/hooks/useToday';
import { joinWithCommas } from '#/i18n/format';
import { DatePicker } from './DatePicker';

interface Props {
  selection: ChallengeWithChild;
  onClose: () => void;
}

/** Finishes a running challenge on a day, or moves a finished one's. It stays open until that is stored. */
export function ResultDateSheet({ selection: { profile, summary }, onClose }: Props) {
  const t = useT();
  const navigation = useStackNavigation();
  const { newId } = useServices();
  const today = useToday();
  const { id, title } = summary.challenge;
  const finishing = isRunning(summary.challenge);

  const [{ day, nextTitle }, setValues] = useState(() => ({
    day: proposedResultDay(summary, today),
    nextTitle: nextTitleFor(profile, summary),
  }));
  const fieldErrors = new Map([
    ...fieldErrorsOf(readResultDay(summary, day, today)),
    ...fieldErrorsOf(readNextTitle(nextTitle)),
  ]);
  const { edit, field, submit, saving, error } = useForm({
    setValues,
    changed: false,
    fieldErrors,
    eager: true,
  });

  // A limit opens Premium over Detail, and a sheet would stay on top of that.
  if (!useIsFocused()) return null;

  const setDate = () =>
    submit(
      { type: 'challenge/setDate', id, day },
      { toast: t('detail.dateSaved'), onSaved: onClose },
    );
  const finishOnly = () =>
    submit(
      { type: 'challenge/finish', id, day },
      { toast: t('detail.finished', { title }), onSaved: onClose },
    );

  function finishAndStartNext() {
    const next = { id: newId(), title: nextTitle };
    const onSaved = () => navigation.setParams({ id: next.id, justReached: undefined });
    void submit(
      { type: 'challenge/finish', id, day, next },
      { toast: t('detail.nextStarted', { title }), onSaved },
    );
  }

  function renderButtons() {
    if (saving) return <Button label={t('common.saving')} busy onPress={onClose} />;
    if (!finishing) return <Button label={t('common.save')} onPress={setDate} />;
    const choices = [
      { label: t('detail.finishAndNext'), onPress: finishAndStartNext },
      { label: t('detail.finishConfirm'), onPress: finishOnly },
    ];
    return (hasSuccessor(profile, summary) ? choices.reverse() : choices).map((choice, index) => (
      <Button key={choice.label} kind={index === 0 ? 'primary' : 'outline'} {...choice} />
    ));
  }

  const names = joinWithCommas(...unmarkedSubjects(summary).map(({ name }) => name));
  return (
    <BottomSheet
      title={t(finishing ? 'detail.finishTitle' : 'detail.changeDate')}
      footer={
        <>
          <ErrorText>{fieldErrors.size > 0 ? undefined : error}</ErrorText>
          {renderButtons()}
        </>
      }
      onClose={() => saving || onClose()}
    >
      {finishing && names !== '' && <Text>{t('detail.finishUnmarked', { names })}</Text>}
      <FieldGroup label={t('detail.date')} error={field('date').error}>
        <DatePicker
          label={t('detail.date')}
          value={day}
          max={today}
          disabled={saving}
          onChange={(picked) => edit((values) => ({ ...values, day: picked }))}
        />
      </FieldGroup>
      {finishing ? (
        <TextField
          {...field('title')}
          label={t('detail.nextTitle')}
          value={nextTitle}
          onChangeText={(typed) => edit((values) => ({ ...values, nextTitle: typed }))}
        />
      ) : (
        <Caption>{t('detail.dateHint')}</Caption>
      )}
    </BottomSheet>
  );
}

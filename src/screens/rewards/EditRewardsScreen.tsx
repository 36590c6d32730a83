import { useState } from 'react';
import { fieldErrorsOf } from '#/application/fieldErrors';
import { readRewardsForm, rewardRowsOf } from '#/application/forms/rewardsForm';
import type { ChallengeWithChild } from '#/application/selectors/family';
import { Caption } from '#/components/common/Text';
import { GoBackIfDeleted, SaveFooter, Screen } from '#/components/layout/Screen';
import { RewardFields } from '#/components/RewardFields';
import { useForm } from '#/hooks/useForm';
import { useT } from '#/hooks/useLanguage';
import { useStackNavigation, type ScreenProps } from '#/hooks/useStackNavigation';
import { useChallenge } from '#/hooks/useStore';

function RewardsForm({ summary, profile }: ChallengeWithChild) {
  const t = useT();
  const navigation = useStackNavigation();
  const storedRows = rewardRowsOf(summary.rewards);
  const [rows, setValues] = useState(storedRows);
  const form = useForm({
    setValues,
    changed: JSON.stringify(rows) !== JSON.stringify(storedRows),
    fieldErrors: fieldErrorsOf(readRewardsForm(rows, summary)),
  });

  const save = () =>
    form.submit(
      { type: 'rewards/save', id: summary.challenge.id, rewards: rows },
      { toast: t('rewards.saved'), onSaved: navigation.goBack },
    );

  return (
    <Screen
      title={t('rewards.edit')}
      footer={<SaveFooter error={form.error} saving={form.saving} onSave={save} />}
    >
      <RewardFields
        profile={profile}
        rows={rows}
        stored={summary.rewards}
        onChange={form.edit}
        field={form.field}
      />
      {summary.reached && <Caption>{t('rewards.unlockAtOnce')}</Caption>}
    </Screen>
  );
}

export function EditRewardsScreen({ route }: ScreenProps<'EditRewards'>) {
  const selection = useChallenge(route.params.id);
  return selection ? <RewardsForm {...selection} /> : <GoBackIfDeleted />;
}

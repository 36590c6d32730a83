import { useState } from 'react';
import { fieldErrorsOf } from '#/application/fieldErrors';
import { readRewardsForm, rewardRowsOf } from '#/application/forms/rewardsForm';
import type { ChallengeWithChild } from '#/application/selectors/family';
import { Caption } from '#/components/common/Text';
import { GoBackIfDeleted } from '#/components/layout/GoBackIfDeleted';
import { SaveFooter } from '#/components/layout/SaveFooter';
import { Screen } from '#/components/layout/Screen';
import { RewardFields } from '#/components/RewardFields';
import { useForm } from '#/hooks/useForm';
import { useT } from '#/hooks/useLanguage';
import { useShowToast } from '#/hooks/useOverlays';
import { useStackNavigation, type ScreenProps } from '#/hooks/useStackNavigation';
import { useChallenge } from '#/hooks/useStore';

function RewardsForm({ summary, profile }: ChallengeWithChild) {
  const t = useT();
  const navigation = useStackNavigation();
  const showToast = useShowToast();
  const [rows, setRows] = useState(() => rewardRowsOf(summary.rewards));
  const form = useForm({
    values: rows,
    fieldErrors: fieldErrorsOf(readRewardsForm(rows, summary)),
  });

  const save = () =>
    form.submit({ type: 'rewards/save', id: summary.challenge.id, rewards: rows }, () => {
      navigation.goBack();
      showToast(t('rewards.saved'));
    });

  return (
    <Screen title={t('rewards.edit')} footer={<SaveFooter error={form.error} onSave={save} />}>
      <RewardFields profile={profile} rows={rows} onChange={setRows} field={form.field} />
      {summary.reached && <Caption>{t('rewards.unlockAtOnce')}</Caption>}
    </Screen>
  );
}

export function EditRewardsScreen({ route }: ScreenProps<'EditRewards'>) {
  const selection = useChallenge(route.params.id);
  return selection ? <RewardsForm {...selection} /> : <GoBackIfDeleted />;
}

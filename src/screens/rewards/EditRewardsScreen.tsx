import { useState } from 'react';
import { readRewardsForm, rewardRowsOf } from '../../application/forms/rewardsForm';
import { problemsOf } from '../../application/problems';
import type { Standing } from '../../application/rules/standing';
import { Note } from '../../components/common/Note';
import { Gone } from '../../components/layout/Gone';
import { SaveFooter } from '../../components/layout/SaveFooter';
import { Screen } from '../../components/layout/Screen';
import { RewardFields } from '../../components/RewardFields';
import { useForm } from '../../hooks/useForm';
import { useNotify } from '../../hooks/useOverlays';
import { useStack, type ScreenProps } from '../../hooks/useStack';
import { useChallenge } from '../../hooks/useStored';
import { useWords } from '../../hooks/useWords';

function RewardsForm({ standing }: { standing: Standing }) {
  const t = useWords();
  const navigation = useStack();
  const notify = useNotify();
  const [start] = useState(() => rewardRowsOf(standing.rewards));
  const [rows, setRows] = useState(start);
  const form = useForm({
    changed: JSON.stringify(rows) !== JSON.stringify(start),
    problems: problemsOf(readRewardsForm(rows, standing)),
  });

  const save = () =>
    form.submit({ type: 'rewards/save', id: standing.challenge.id, rewards: rows }, () => {
      navigation.goBack();
      notify(t('rewards.saved'));
    });

  return (
    <Screen title={t('rewards.edit')} footer={<SaveFooter error={form.error} onSave={save} />}>
      <RewardFields rows={rows} onChange={setRows} field={form.field} />
      {standing.reached && <Note>{t('rewards.unlockAtOnce')}</Note>}
    </Screen>
  );
}

export function EditRewardsScreen({ route }: ScreenProps<'EditRewards'>) {
  const owned = useChallenge(route.params.id);
  return owned ? <RewardsForm standing={owned.standing} /> : <Gone />;
}

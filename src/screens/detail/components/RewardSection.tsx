import type { Reward } from '#/application/records';
import { Button } from '#/components/common/Button';
import { SectionHeading } from '#/components/common/SectionHeading';
import { Column } from '#/components/common/Stacks';
import { Caption } from '#/components/common/Text';
import { RewardTiles, useRewardRows } from '#/components/RewardTiles';
import { useT } from '#/hooks/useLanguage';

interface Props {
  rewards: Reward[];
  greyed: boolean;
  onEdit?: () => void;
  onToggleGiven: (reward: Reward) => void;
}

export function RewardSection({ rewards, greyed, onEdit, onToggleGiven }: Props) {
  const t = useT();
  const { rows, columns } = useRewardRows(rewards.map((reward) => ({ reward, count: 1 })));
  if (rewards.length === 0 && !onEdit) return null;
  return (
    <Column>
      <SectionHeading title={t('rewards.list')}>
        {onEdit && <Button kind="link" label={t('rewards.edit')} onPress={onEdit} />}
      </SectionHeading>
      {rewards.length === 0 && <Caption>{t('rewards.none')}</Caption>}
      {rows.map((row, index) => (
        <RewardTiles
          key={index}
          items={row}
          onToggleGiven={onToggleGiven}
          columns={columns}
          greyed={greyed}
        />
      ))}
    </Column>
  );
}

import { needOf } from '../../../application/rules/need';
import type { Owned } from '../../../application/selectors/family';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Glyph';
import { Note } from '../../../components/common/Note';
import { Row } from '../../../components/common/Stacks';
import { Text } from '../../../components/common/Text';
import { NeedLine } from '../../../components/NeedLine';
import { Portrait } from '../../../components/Portrait';
import { ScoreHero } from '../../../components/ScoreHero';
import { useWords } from '../../../hooks/useWords';
import { dotted, sayDate } from '../../../i18n/phrases';

interface Props {
  owned: Owned;
  barPercent?: number;
  onChangeGoal: () => void;
}

export function DetailHero({ owned: { profile, standing }, barPercent, onChangeGoal }: Props) {
  const t = useWords();
  const { child } = profile;
  const { category, status } = standing.challenge;
  const finished = status === 'finished';

  const owner = (
    <Row>
      <Portrait avatarId={child.avatarId} size={36} />
      <Note color="onBrown" grow>
        {dotted(child.name, t(`category.${category}`))}
      </Note>
    </Row>
  );

  return (
    <ScoreHero standing={standing} barPercent={barPercent} top={owner}>
      {standing.reached && (
        <Row aria-live="polite">
          <Icon name="trophy" color="gold" />
          <Text variant="label" color="gold" grow>
            {dotted(t('status.goal_reached'), t('detail.cheer', { name: child.name }))}
          </Text>
        </Row>
      )}
      {finished && (
        <Note color="onBrown">{t('detail.finishedOn', { date: sayDate(t, standing.date) })}</Note>
      )}
      {status === 'active' && <NeedLine standing={standing} />}
      {status === 'active' && needOf(standing).kind === 'outOfReach' && (
        <Button kind="onBrown" label={t('need.changeGoal')} onPress={onChangeGoal} />
      )}
    </ScoreHero>
  );
}

import { StyleSheet } from 'react-native';
import { isRunning, type ChallengeSummary } from '#/application/rules/summary';
import { selectPrizes } from '#/application/selectors/childView';
import { Card } from '#/components/common/Card';
import { Emoji } from '#/components/common/Icon';
import { Column } from '#/components/common/Stacks';
import { FitText } from '#/components/common/Text';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { useT } from '#/hooks/useLanguage';
import { joinWithCommas } from '#/i18n/format';
import { colors } from '#/theme/colors';
import { formatPrizes } from '../formatPrizes';

const MAX_NAMED = 3;

/** Names the newly reached goals, since with reduced motion there is no confetti to tell of them. */
export function CelebrationCard({ goals }: { goals: ChallengeSummary[] }) {
  const t = useT();
  const named = goals.slice(0, MAX_NAMED).map((goal) => goal.challenge.title);
  const message = t('childView.celebrate', {
    titles: joinWithCommas(...named, goals.length > MAX_NAMED && '…'),
  });
  // A running challenge's own card names its prize.
  const prize = formatPrizes(
    t,
    goals.filter((goal) => !isRunning(goal.challenge)).flatMap(selectPrizes),
  );
  useAnnouncement(message);
  return (
    <Card role="alert" style={styles.card}>
      <Column gap="none" grow>
        <FitText variant="title">{t('childView.didIt')}</FitText>
        <FitText variant="caption">{message}</FitText>
        {prize && (
          <FitText variant="label" color="reached">
            {t('childView.won', { prize })}
          </FitText>
        )}
      </Column>
      <Emoji symbol="🏆" size={40} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.paleGold },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Challenge } from '#/application/records';
import { Card } from '#/components/common/Card';
import { FitText } from '#/components/common/FitText';
import { Emoji } from '#/components/common/Icon';
import { Column } from '#/components/common/Stacks';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { joinWithCommas } from '#/i18n/format';
import { colors } from '#/theme/colors';

const MAX_NAMED = 3;

/** Names the newly reached goals, since with reduced motion there is no confetti to tell of them. */
export function CelebrationCard({ goals }: { goals: Challenge[] }) {
  const { t } = useTranslation();
  const named = goals.slice(0, MAX_NAMED).map((goal) => goal.title);
  const message = t('childView.celebrate', {
    titles: joinWithCommas(...named, goals.length > MAX_NAMED && '…'),
  });
  useAnnouncement(message);
  return (
    <Card role="alert" style={styles.card}>
      <Column gap="none" grow>
        <FitText variant="title">{t('childView.didIt')}</FitText>
        <FitText variant="caption">{message}</FitText>
      </Column>
      <Emoji symbol="🏆" size={40} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.paleGold },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Reward } from '#/application/records';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { colors } from '#/theme/colors';
import { motion, space } from '#/theme/metrics';
import { AnimatedView, useAnimatedTransform } from './common/animation';
import { Caption } from './common/Caption';
import { Card } from './common/Card';
import { Emoji, Icon } from './common/Icon';
import { Row } from './common/Stacks';
import { Text } from './common/Text';
import { longestWord } from './longestWord';

const LOCKED_SCALE = 0.85;
const LONGEST_WORD_IN_A_THIRD = 9;

/** Lays rewards out in rows of as many tiles as fit. */
export function useRewardRows(rewards: Reward[]) {
  const { narrow, cramped } = useBreakpoints();
  const titles = rewards.map((reward) => reward.title);
  const twoAcross = narrow || rewards.length === 2 || longestWord(titles) > LONGEST_WORD_IN_A_THIRD;
  const columns = cramped ? 1 : twoAcross ? 2 : 3;
  const rows = Array.from({ length: Math.ceil(rewards.length / columns) }, (_, row) =>
    rewards.slice(row * columns, (row + 1) * columns),
  );
  return { rows, columns };
}

function RewardTile({ reward, veiled }: { reward: Reward; veiled?: boolean }) {
  const { t } = useTranslation();
  const unlocked = reward.unlockedAt !== undefined;
  const inColour = unlocked && !veiled;
  const grow = useAnimatedTransform('scale', inColour ? 1 : LOCKED_SCALE, motion.fillMs);
  const textColor = unlocked ? 'reached' : 'quiet';
  return (
    <Card accessible style={[styles.tile, inColour && styles.earned]}>
      <AnimatedView style={[grow, !inColour && styles.grey]}>
        <Emoji symbol={reward.icon} size={38} />
      </AnimatedView>
      <Text variant="tag" center>
        {reward.title}
      </Text>
      <Row gap="xs" style={styles.state}>
        <Icon name={unlocked ? 'lock-open' : 'lock-closed'} size={13} color={textColor} />
        <Caption color={textColor}>{t(unlocked ? 'common.unlocked' : 'common.locked')}</Caption>
      </Row>
    </Card>
  );
}

interface Props {
  rewards: Reward[];
  columns: number;
  /** Holds unlocked rewards grey, for the moment before they turn to colour. */
  veiled?: boolean;
}

export const RewardTiles = ({ rewards, columns, veiled }: Props) => (
  <View style={styles.row}>
    {rewards.map((reward) => (
      <View key={reward.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
        <RewardTile reward={reward} veiled={veiled} />
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -space.xs },
  cell: { paddingHorizontal: space.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: colors.card,
  },
  earned: { backgroundColor: colors.paleGold, borderColor: colors.gold },
  // iOS draws no greyscale filter, so the fading must tell on its own.
  grey: { opacity: 0.6, filter: 'grayscale(1)' },
  state: { marginTop: 'auto', maxWidth: '100%' },
});

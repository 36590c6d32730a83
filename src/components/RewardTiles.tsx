import { StyleSheet, View } from 'react-native';
import type { Reward } from '#/application/records';
import { rewardState } from '#/application/rules/settle';
import type { GalleryItem } from '#/application/selectors/childView';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { colors } from '#/theme/colors';
import { space } from '#/theme/metrics';
import { Card } from './common/Card';
import { Emoji, Icon } from './common/Icon';
import { Row } from './common/Stacks';
import { FitText, longestWord } from './common/Text';
import { GivenToggle } from './GivenToggle';

const MAX_WORD_IN_A_THIRD = 9;
const MAX_WORD_IN_A_HALF = 14;

const STATE_STYLES = {
  locked: { icon: 'lock-closed', color: 'quiet', label: 'common.locked' },
  unlocked: { icon: 'lock-open', color: 'reached', label: 'common.unlocked' },
  given: { icon: 'checkmark-circle', color: 'brown', label: 'giving.given' },
} as const;

/** Lays rewards out in rows of as many tiles as fit. */
export function useRewardRows(items: GalleryItem[]) {
  const { width } = useBreakpoints();
  const wordLength = longestWord(items.map(({ reward }) => reward.title));
  const twoAcross = width !== 'large' || items.length <= 2 || wordLength > MAX_WORD_IN_A_THIRD;
  const columns = width === 'small' || wordLength > MAX_WORD_IN_A_HALF ? 1 : twoAcross ? 2 : 3;
  const rows = Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    items.slice(row * columns, (row + 1) * columns),
  );
  return { rows, columns };
}

interface Props {
  items: GalleryItem[];
  columns: number;
  /** Holds unlocked rewards grey, for the moment before they turn to colour. */
  greyed?: boolean;
  /** Lets a parent mark a won reward as given, and unmark it. */
  onToggleGiven?: (reward: Reward) => void;
}

/** One row of tiles. */
export function RewardTiles({ items, columns, greyed, onToggleGiven }: Props) {
  const t = useT();

  function renderTile({ reward, count }: GalleryItem) {
    const state = rewardState(reward);
    const { icon, color, label } = STATE_STYLES[state];
    const grey = state === 'locked' || greyed;
    return (
      <View key={reward.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
        <Card
          accessible={!onToggleGiven}
          style={[styles.tile, state === 'unlocked' && !grey && styles.unlocked]}
        >
          <View style={grey && styles.grey}>
            <Emoji symbol={reward.icon} size={38} />
          </View>
          <FitText variant="tag" center style={styles.title}>
            {count > 1
              ? t('giving.repeated', { title: reward.title, number: count })
              : reward.title}
          </FitText>
          {!(onToggleGiven && state === 'given') && (
            <Row gap="xs" style={styles.state}>
              <Icon name={icon} size={13} color={color} />
              <FitText variant="caption" color={color}>
                {t(label)}
              </FitText>
            </Row>
          )}
          {onToggleGiven && state !== 'locked' && (
            <GivenToggle reward={reward} onPress={() => onToggleGiven(reward)} />
          )}
        </Card>
      </View>
    );
  }

  return <View style={styles.row}>{items.map(renderTile)}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -space.xs },
  cell: { paddingHorizontal: space.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: colors.card,
  },
  unlocked: { backgroundColor: colors.paleGold, borderColor: colors.gold },
  // iOS draws no greyscale filter, so the fading must tell on its own.
  grey: { opacity: 0.6, filter: 'grayscale(1)' },
  title: { marginBottom: 'auto' },
  state: { maxWidth: '100%' },
});

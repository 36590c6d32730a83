import { StyleSheet, View } from 'react-native';
import { rewardState } from '#/application/rules/settle';
import type { GalleryItem } from '#/application/selectors/childView';
import { Card } from '#/components/common/Card';
import { FitText, longestWord } from '#/components/common/Text';
import { REWARD_STATE_COLORS, RewardPicture } from '#/components/RewardCard';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { formatRepeated } from '#/i18n/format';
import { space } from '#/theme/metrics';

/** The longest word that fits a tile, with three or two of them across. */
const MAX_WORD = { inAThird: 9, inAHalf: 14 };

/** Lays rewards out in rows of as many tiles as fit. */
export function useGalleryRows(items: GalleryItem[]) {
  const { width } = useBreakpoints();
  const wordLength = longestWord(items.map(({ reward }) => reward.title));
  const threeAcross = width === 'large' && wordLength <= MAX_WORD.inAThird;
  const columns = width === 'small' || wordLength > MAX_WORD.inAHalf ? 1 : threeAcross ? 3 : 2;
  const rows = Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    items.slice(row * columns, (row + 1) * columns),
  );
  return { rows, columns };
}

export function GalleryRow({ items, columns }: { items: GalleryItem[]; columns: number }) {
  const t = useT();

  function renderTile({ reward, count }: GalleryItem, index: number) {
    const state = rewardState(reward);
    return (
      <View key={index} style={[styles.cell, { width: `${100 / columns}%` }]}>
        <Card accessible gold={state === 'unlocked'} style={styles.tile}>
          <RewardPicture icon={reward.icon} size={38} grey={state === 'locked'} />
          <FitText variant="tag" center style={styles.title}>
            {formatRepeated(t, reward.title, count)}
          </FitText>
          <FitText variant="caption" color={REWARD_STATE_COLORS[state]} center>
            {t(`rewardState.${state}`)}
          </FitText>
        </Card>
      </View>
    );
  }

  return <View style={styles.row}>{items.map(renderTile)}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -space.xs },
  cell: { paddingHorizontal: space.xs },
  tile: { flexGrow: 1, alignItems: 'center', gap: 0, paddingHorizontal: 6, paddingVertical: 10 },
  title: { marginBottom: 'auto' },
});

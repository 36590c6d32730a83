import { StyleSheet, View } from 'react-native';
import type { Profile } from '#/application/selectors/family';
import { SectionHeading } from '#/components/common/SectionHeading';
import { Caption, longestWord } from '#/components/common/Text';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { useUsage } from '#/hooks/usePlan';
import { joinWithDots } from '#/i18n/format';
import { ChildCard } from './ChildCard';

const MAX_WORD_IN_A_HALF = { small: 0, medium: 10, large: 14 };

export function ChildGrid({ family }: { family: Profile[] }) {
  const t = useT();
  const { width } = useBreakpoints();
  const wordLength = longestWord(family.map(({ child }) => child.name));
  const asList = width === 'small' || wordLength > MAX_WORD_IN_A_HALF[width];
  const usage = useUsage('children', family.length);
  return (
    <>
      <SectionHeading title={joinWithDots(t('family.children'), usage)} />
      <View style={styles.grid}>
        {family.map((profile) => (
          <View
            key={profile.child.id}
            style={[styles.cell, !asList && family.length > 1 && styles.half]}
          >
            <ChildCard profile={profile} horizontal={asList} />
          </View>
        ))}
      </View>
      <Caption center>{t('family.avatarHint')}</Caption>
    </>
  );
}

const HALF_GAP = 6;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { width: '100%', padding: HALF_GAP },
  half: { width: '50%' },
});

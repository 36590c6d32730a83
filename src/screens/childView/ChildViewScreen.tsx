import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectGallery, selectViewingChild } from '#/application/selectors/childView';
import type { Profile } from '#/application/selectors/family';
import { Card } from '#/components/common/Card';
import { SectionHeading } from '#/components/common/SectionHeading';
import { Column, pageColumn } from '#/components/common/Stacks';
import { Caption, Text } from '#/components/common/Text';
import { VirtualList } from '#/components/layout/VirtualList';
import { RewardTiles, useRewardRows } from '#/components/RewardTiles';
import { useT } from '#/hooks/useLanguage';
import { useStore } from '#/hooks/useStore';
import { colors } from '#/theme/colors';
import { space } from '#/theme/metrics';
import { CelebrationCard } from './components/CelebrationCard';
import { ChildBanner } from './components/ChildBanner';
import { ChildTopBar } from './components/ChildTopBar';
import { Confetti } from './components/Confetti';
import { Gate } from './components/Gate';
import { GoalCard } from './components/GoalCard';
import { LatestResultCard } from './components/LatestResultCard';
import { useCelebration } from './hooks/useCelebration';

const TILE_HEIGHT = 122;

function ChildView({ profile }: { profile: Profile }) {
  const t = useT();
  const { bottom } = useSafeAreaInsets();
  const { rows, columns } = useRewardRows(selectGallery(profile));
  const celebrated = useCelebration(profile);
  const [asking, setAsking] = useState(false);

  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setAsking(true);
      return true;
    });
    return () => back.remove();
  }, []);

  const header = (
    <Column gap="md">
      <ChildBanner profile={profile} />
      <Column gap="md" style={pageColumn}>
        {celebrated.length > 0 && <CelebrationCard goals={celebrated} />}
        {profile.running.map((summary) => (
          <GoalCard key={summary.challenge.id} summary={summary} />
        ))}
        <LatestResultCard profile={profile} />
        {profile.running.length === 0 && (
          <Card>
            <Text color="quiet">{t('childView.noChallenge')}</Text>
          </Card>
        )}
        <SectionHeading title={t('childView.rewards')} />
        {rows.length === 0 && <Caption>{t('childView.noRewards')}</Caption>}
      </Column>
    </Column>
  );

  return (
    <View role="main" style={styles.screen}>
      <StatusBar style="light" />
      <ChildTopBar level={profile.level} onExit={() => setAsking(true)} />
      <VirtualList
        data={rows}
        keyExtractor={(_, index) => String(index)}
        renderRow={(items) => (
          <View style={pageColumn}>
            <RewardTiles items={items} columns={columns} />
          </View>
        )}
        estimatedRowHeight={TILE_HEIGHT}
        header={header}
        gap={space.sm}
        tabIndex={0}
        bounces={false}
        contentContainerStyle={{ paddingBottom: bottom + space.md }}
      />
      {celebrated.length > 0 && <Confetti />}
      <Gate visible={asking} onClose={() => setAsking(false)} />
    </View>
  );
}

export function ChildViewScreen() {
  const profile = useStore(selectViewingChild);
  return profile ? <ChildView key={profile.child.id} profile={profile} /> : null;
}

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: colors.page } });

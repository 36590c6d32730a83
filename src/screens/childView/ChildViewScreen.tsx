import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectGallery, selectViewingChild } from '#/application/selectors/childView';
import type { Profile } from '#/application/selectors/family';
import { Caption } from '#/components/common/Caption';
import { SectionHeading } from '#/components/common/SectionHeading';
import { Column } from '#/components/common/Stacks';
import { column } from '#/components/layout/column';
import { LONG_LIST } from '#/components/layout/longList';
import { RewardTiles, useRewardRows } from '#/components/RewardTiles';
import { useStore } from '#/hooks/useStore';
import { colors } from '#/theme/colors';
import { space } from '#/theme/metrics';
import { ChildBanner } from './components/ChildBanner';
import { Confetti } from './components/Confetti';
import { GateSheet } from './components/GateSheet';
import { Goals } from './components/Goals';
import { useCelebration } from './hooks/useCelebration';
import { useGateLock } from './hooks/useGateLock';

function ChildView({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { rows, columns } = useRewardRows(selectGallery(profile));
  const celebrated = useCelebration(profile);
  const secondsLocked = useGateLock();
  const [asking, setAsking] = useState(false);

  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setAsking(true);
      return true;
    });
    return () => back.remove();
  }, []);

  const top = (
    <Column gap="md">
      <ChildBanner profile={profile} onExit={() => setAsking(true)} />
      <Column gap="md" style={[column, styles.row]}>
        <Goals running={profile.running} celebrated={celebrated} />
        <SectionHeading title={t('childView.rewards')} />
        {rows.length === 0 && <Caption>{t('childView.noRewards')}</Caption>}
      </Column>
    </Column>
  );

  return (
    <View role="main" style={styles.screen}>
      <StatusBar style="light" />
      <FlatList
        {...LONG_LIST}
        initialNumToRender={2}
        data={rows}
        renderItem={({ item }) => (
          <View style={[column, styles.row]}>
            <RewardTiles rewards={item} columns={columns} />
          </View>
        )}
        ListHeaderComponent={top}
        contentContainerStyle={{ paddingBottom: bottom + space.md }}
      />
      {celebrated.length > 0 && <Confetti />}
      {asking && <GateSheet secondsLocked={secondsLocked} onClose={() => setAsking(false)} />}
    </View>
  );
}

export function ChildViewScreen() {
  const profile = useStore(selectViewingChild);
  return profile ? <ChildView key={profile.child.id} profile={profile} /> : null;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  row: { paddingBottom: space.sm },
});

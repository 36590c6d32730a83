import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  selectGallery,
  selectNews,
  selectUncelebrated,
  selectViewingChild,
} from '#/application/selectors/childView';
import type { Profile } from '#/application/selectors/family';
import { Card, SectionHeading } from '#/components/common/Card';
import { IconButton } from '#/components/common/IconButton';
import { pageColumn } from '#/components/common/Stacks';
import { Caption, Text } from '#/components/common/Text';
import { VirtualList } from '#/components/layout/VirtualList';
import { useT } from '#/hooks/useLanguage';
import { useServices, useStore } from '#/hooks/useStore';
import { useToday } from '#/hooks/useToday';
import { colors } from '#/theme/colors';
import { space } from '#/theme/metrics';
import { ChildBanner } from './components/ChildBanner';
import { Confetti } from './components/Confetti';
import { GalleryRow, useGalleryRows } from './components/Gallery';
import { Gate } from './components/Gate';
import { GoalCard, WinCard } from './components/GoalCards';

/** By now the child has seen the confetti. If the app is closed sooner, it plays again. */
const SEEN_AFTER_MS = 1500;

/** The goals that this visit celebrates. They are stored as celebrated once seen, or on leaving. */
function useCelebration(profile: Profile, today: number) {
  const { store } = useServices();
  const [challengeIds] = useState(() => selectUncelebrated(profile, today));

  useEffect(() => {
    let unseen = challengeIds.length > 0;
    function markSeen() {
      if (unseen) void store.dispatch({ type: 'childView/celebrate', challengeIds });
      unseen = false;
    }
    const timer = setTimeout(markSeen, SEEN_AFTER_MS);
    return () => {
      clearTimeout(timer);
      markSeen();
    };
  }, [challengeIds, store]);

  return challengeIds;
}

function ChildView({ profile }: { profile: Profile }) {
  const t = useT();
  const { top, bottom } = useSafeAreaInsets();
  const today = useToday();
  const { rows, columns } = useGalleryRows(selectGallery(profile));
  const { win, otherWins, cards } = selectNews(profile, useCelebration(profile, today), today);
  const [asking, setAsking] = useState(false);

  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setAsking(true);
      return true;
    });
    return () => back.remove();
  }, []);

  const blocks = [
    win && <WinCard key="win" news={win} otherWins={otherWins} today={today} />,
    ...cards.map((news) => (
      <GoalCard key={`goal:${news.summary.challenge.id}`} news={news} today={today} />
    )),
    !win && profile.running.length === 0 && (
      <Card key="noChallenge">
        <Text color="quiet">{t('childView.noChallenge')}</Text>
      </Card>
    ),
    <SectionHeading key="rewards" title={t('childView.rewards')} />,
    rows.length === 0 && <Caption key="noRewards">{t('childView.noRewards')}</Caption>,
    ...rows.map((items, index) => <GalleryRow key={index} items={items} columns={columns} />),
  ].flatMap((block) => block || []);

  return (
    // The border keeps the content from sliding under the status bar.
    <View role="main" style={[styles.screen, { borderTopWidth: top }]}>
      <StatusBar style="light" />
      <VirtualList
        data={blocks}
        keyExtractor={({ key }) => String(key)}
        renderRow={(block) => <View style={pageColumn}>{block}</View>}
        estimatedRowHeight={112}
        header={<ChildBanner profile={profile} />}
        tabIndex={0}
        bounces={false}
        contentContainerStyle={{ paddingBottom: bottom + space.md }}
      />
      <View style={[pageColumn, styles.corner]}>
        <IconButton
          kind="solid"
          icon="lock-closed"
          label={t('childView.exit')}
          onPress={() => setAsking(true)}
        />
      </View>
      {win && <Confetti />}
      <Gate visible={asking} onClose={() => setAsking(false)} />
    </View>
  );
}

export function ChildViewScreen() {
  const profile = useStore(selectViewingChild);
  return profile ? <ChildView key={profile.child.id} profile={profile} /> : null;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page, borderColor: colors.brown },
  corner: {
    position: 'absolute',
    top: 12,
    alignSelf: 'center',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
});

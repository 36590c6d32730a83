import { Pressable, StyleSheet, View } from 'react-native';
import { hasOpenedChildView } from '#/application/rules/gate';
import type { Profile } from '#/application/selectors/family';
import { selectLatestResult } from '#/application/selectors/history';
import { Avatar } from '#/components/Avatar';
import { SectionHeading } from '#/components/common/Card';
import { Icon } from '#/components/common/Icon';
import { IconButton } from '#/components/common/IconButton';
import { FigureButton, PressableBase } from '#/components/common/PressableBase';
import { Column } from '#/components/common/Stacks';
import { Caption, FitText, longestWord } from '#/components/common/Text';
import { LevelBadge } from '#/components/LevelBadge';
import { ChangeMark } from '#/components/ResultMarks';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useDispatch } from '#/hooks/useDispatch';
import { useT } from '#/hooks/useLanguage';
import { useUsage } from '#/hooks/usePlan';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { useStore } from '#/hooks/useStore';
import { useToday } from '#/hooks/useToday';
import { formatChangeInWords, joinWithCommas, joinWithDots } from '#/i18n/format';
import { colors } from '#/theme/colors';
import { CARD_GAP, MIN_TOUCH_SIZE, radius, space } from '#/theme/metrics';

const MAX_WORD_IN_A_HALF = { small: 0, medium: 10, large: 14 };
const HALF_GAP = CARD_GAP / 2;

interface CardProps {
  profile: Profile;
  today: number;
  /** A low, full-width card with the name beside the picture. */
  horizontal: boolean;
}

function ChildCard({ profile, today, horizontal }: CardProps) {
  const t = useT();
  const navigation = useStackNavigation();
  const dispatch = useDispatch();
  const { short } = useBreakpoints();
  const { child, level, running } = profile;
  const { id, name } = child;
  const edit = () => navigation.navigate('ChildForm', { id });
  const latest = selectLatestResult(profile, today);
  const latestText = latest
    ? t('boards.latestOf', { value: latest.summary.average })
    : t('family.noResult');

  return (
    // The long press is a shortcut to the Edit button, so the card itself is no control.
    <Pressable accessible={false} tabIndex={-1} onLongPress={edit} style={styles.card}>
      <PressableBase
        label={t('family.openView', { name })}
        onPress={() => dispatch({ type: 'childView/open', id })}
        onLongPress={edit}
        style={[styles.child, horizontal && styles.beside]}
      >
        <Avatar avatarId={child.avatarId} size={horizontal || short ? 52 : 76} />
        <FitText variant="label" center={!horizontal} grow={horizontal}>
          {name}
        </FitText>
      </PressableBase>
      <View style={styles.edit}>
        <IconButton
          kind="bare"
          icon="create-outline"
          label={t('family.edit', { name })}
          onPress={edit}
        />
      </View>
      <LevelBadge level={level} />
      <Caption center>{t('family.active', { count: running.length })}</Caption>
      <View style={styles.history}>
        <FigureButton
          label={t('family.history', { name })}
          figures={joinWithCommas(latestText, formatChangeInWords(t, latest?.change))}
          onPress={() => navigation.navigate('History', { childId: id })}
          style={styles.latest}
        >
          <FitText variant="tag" center>
            {latestText}
          </FitText>
          {latest?.change !== undefined && <ChangeMark change={latest.change} />}
          <Icon name="chevron-forward" size={14} />
        </FigureButton>
      </View>
    </Pressable>
  );
}

export function ChildGrid({ family }: { family: Profile[] }) {
  const t = useT();
  const today = useToday();
  const { width } = useBreakpoints();
  const needsHint = useStore(({ settings }) => !hasOpenedChildView(settings));
  const asList = longestWord(family.map(({ child }) => child.name)) > MAX_WORD_IN_A_HALF[width];
  const usage = useUsage('children', family.length);
  return (
    <Column>
      <SectionHeading title={joinWithDots(t('family.children'), usage)} />
      <View style={styles.grid}>
        {family.map((profile) => (
          <View
            key={profile.child.id}
            style={[styles.cell, !asList && family.length > 1 && styles.half]}
          >
            <ChildCard profile={profile} today={today} horizontal={asList} />
          </View>
        ))}
      </View>
      {needsHint && <Caption center>{t('family.avatarHint')}</Caption>}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { width: '100%', padding: HALF_GAP },
  half: { width: '50%' },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    paddingTop: 12,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    cursor: 'auto',
  },
  child: { alignSelf: 'stretch', alignItems: 'center', gap: space.xs },
  beside: { flexDirection: 'row', gap: space.sm, paddingRight: MIN_TOUCH_SIZE - space.sm },
  edit: { position: 'absolute', top: 0, right: 0 },
  history: {
    alignSelf: 'stretch',
    marginTop: 'auto',
    borderRadius: radius.control,
    backgroundColor: colors.bar,
  },
  latest: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
});

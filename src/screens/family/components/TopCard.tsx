import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_REWARD_ICON } from '#/application/catalogue';
import { isOutOfReach } from '#/application/rules/need';
import { selectPrizes } from '#/application/selectors/childView';
import {
  selectRunning,
  type ChallengeWithChild,
  type Profile,
} from '#/application/selectors/family';
import { selectClosestReward, selectTodos, type Todo } from '#/application/selectors/todos';
import { Button } from '#/components/common/Button';
import { HeroCard } from '#/components/common/Card';
import { Emoji } from '#/components/common/Icon';
import { ListRow } from '#/components/common/ListRow';
import { PressableBase } from '#/components/common/PressableBase';
import { ProgressBar } from '#/components/common/ProgressBar';
import { Caption, FitText, Text } from '#/components/common/Text';
import { useBackup } from '#/hooks/useBackup';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useDispatch } from '#/hooks/useDispatch';
import { useT } from '#/hooks/useLanguage';
import { useOverlays } from '#/hooks/useOverlays';
import { useNewChallenge } from '#/hooks/useRecordActions';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { useStore } from '#/hooks/useStore';
import { useToday } from '#/hooks/useToday';
import { formatPoints, formatRepeated, joinWithCommas, joinWithDots } from '#/i18n/format';
import { formatDate, formatLastCounted } from '#/i18n/formatDates';
import { space } from '#/theme/metrics';

const MAX_NAMED_REWARDS = 3;

interface LineProps {
  symbol: string;
  title: string;
  detail: string;
  onPress: () => void;
}

const TodoLine = ({ symbol, ...row }: LineProps) => (
  <ListRow {...row} onBrown leading={<Emoji symbol={symbol} size={24} />} />
);

function BackupLine({ count }: { count: number }) {
  const t = useT();
  const { prompt } = useOverlays();
  const dispatch = useDispatch();
  const backup = useBackup();
  const ask = () =>
    prompt({
      title: t('family.todo.backUp'),
      lines: [t('family.todo.backUpWhy')],
      choices: [
        { label: t('backup.save'), kind: 'primary', onPress: backup.save },
        {
          label: t('family.todo.putOff'),
          kind: 'outline',
          onPress: () => dispatch({ type: 'backup/putOff' }),
        },
      ],
    });
  return (
    <TodoLine
      symbol="💾"
      title={t('family.todo.backUp')}
      detail={t('family.todo.onlyHere', { count })}
      onPress={ask}
    />
  );
}

function TodoRow({ todo, today }: { todo: Todo; today: number }) {
  const t = useT();
  const navigation = useStackNavigation();
  if (todo.kind === 'backUp') return <BackupLine count={todo.results} />;

  if (todo.kind === 'give') {
    const { groups } = todo;
    const named = groups
      .slice(0, MAX_NAMED_REWARDS)
      .map(({ title, ids }) => formatRepeated(t, title, ids.length));
    return (
      <TodoLine
        symbol={DEFAULT_REWARD_ICON}
        title={t('family.todo.give', { count: groups.flatMap(({ ids }) => ids).length })}
        detail={joinWithCommas(...named, groups.length > MAX_NAMED_REWARDS && '…')}
        onPress={() => navigation.navigate('RewardsToGive')}
      />
    );
  }

  const { profile, summary } = todo.selection;
  const { id, title, category } = summary.challenge;
  const { name } = profile.child;
  const reading = category === 'reading';
  return todo.kind === 'count' ? (
    <TodoLine
      symbol={reading ? '📖' : '🧹'}
      title={t(reading ? 'family.todo.countReading' : 'family.todo.countChores', { name })}
      detail={formatLastCounted(t, summary, today)}
      onPress={() => navigation.navigate('EnterMarks', { id })}
    />
  ) : (
    <TodoLine
      symbol="🏁"
      title={t('family.todo.finish', { title })}
      detail={joinWithDots(
        name,
        t('family.todo.since', { date: formatDate(t, summary.date, today) }),
      )}
      onPress={() => navigation.navigate('ChallengeDetail', { id })}
    />
  );
}

function formatHeadline(t: TFunction, { profile, summary }: ChallengeWithChild) {
  const { name } = profile.child;
  if (summary.reached)
    return { kicker: t('status.goal_reached'), headline: t('family.reached', { name }) };
  if (isOutOfReach(summary)) return { kicker: name, headline: formatPoints(t, summary) };
  return {
    kicker: t(selectPrizes(summary).length > 0 ? 'family.closest' : 'status.active'),
    headline: t('family.needs', { name, count: summary.toGo }),
  };
}

function ClosestReward({ selection }: { selection: ChallengeWithChild }) {
  const t = useT();
  const navigation = useStackNavigation();
  const { challenge, progress } = selection.summary;
  const [reward] = selectPrizes(selection.summary);
  const { kicker, headline } = formatHeadline(t, selection);
  return (
    <PressableBase
      label={joinWithCommas(kicker, headline, challenge.title, reward?.title)}
      onPress={() => navigation.navigate('ChallengeDetail', { id: challenge.id })}
      style={styles.closest}
    >
      <Caption color="onBrown">{kicker}</Caption>
      <FitText variant={useBreakpoints().short ? 'label' : 'title'} color="onBrown">
        {headline}
      </FitText>
      <ProgressBar percent={progress} onBrown />
      <FitText variant="caption" color="onBrown">
        {joinWithDots(challenge.title, reward && `${reward.icon} ${reward.title}`)}
      </FitText>
    </PressableBase>
  );
}

/** With nothing to do and no bar to show, the step that comes next. */
function FirstStep({ waiting }: { waiting: ChallengeWithChild | undefined }) {
  const t = useT();
  const navigation = useStackNavigation();
  const newChallenge = useNewChallenge();
  if (waiting) {
    const { id, title } = waiting.summary.challenge;
    return (
      <TodoLine
        symbol="✏️"
        title={t('family.waiting')}
        detail={joinWithDots(waiting.profile.child.name, title)}
        onPress={() => navigation.navigate('EnterMarks', { id })}
      />
    );
  }
  return (
    <View style={styles.closest}>
      <Text variant="title" color="onBrown">
        {t('family.nextTitle')}
      </Text>
      <Caption color="onBrown">{t('family.nextBody')}</Caption>
      <Button kind="onBrown" icon="add" label={t('challenges.new')} onPress={newChallenge} />
    </View>
  );
}

/** What needs doing, or else the reward that is closest. */
export function TopCard({ family }: { family: Profile[] }) {
  const today = useToday();
  const lastBackupAt = useStore(({ settings }) => settings.lastBackupAt);
  const backupPutOffAt = useStore(({ settings }) => settings.backupPutOffAt);
  const todos = selectTodos(family, { lastBackupAt, backupPutOffAt }, today);
  const closest = selectClosestReward(family);
  return (
    <HeroCard style={styles.hero}>
      {todos.map((todo, index) => (
        <TodoRow key={index} todo={todo} today={today} />
      ))}
      {todos.length === 0 &&
        (closest ? (
          <ClosestReward selection={closest} />
        ) : (
          <FirstStep waiting={selectRunning(family)[0]} />
        ))}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2, paddingVertical: space.sm, paddingHorizontal: space.md },
  closest: { gap: 6, paddingVertical: space.sm },
});

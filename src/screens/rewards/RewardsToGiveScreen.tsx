import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { rewardState } from '#/application/rules/settle';
import { selectRewardsToGive, type RewardGroup } from '#/application/selectors/todos';
import { ChildHeading } from '#/components/Avatar';
import { Column, Row } from '#/components/common/Stacks';
import { Screen } from '#/components/layout/Screen';
import { VirtualList } from '#/components/layout/VirtualList';
import { GivenButton, RewardCard } from '#/components/RewardCard';
import { useDispatch } from '#/hooks/useDispatch';
import { useT } from '#/hooks/useLanguage';
import { useFamily, useRecords } from '#/hooks/useStore';
import { formatRepeated } from '#/i18n/format';

function GroupRow({
  group: { child, icon, title, ids },
  owed,
}: {
  group: RewardGroup;
  owed: number;
}) {
  const t = useT();
  const dispatch = useDispatch();
  const allGiven = owed === 0;
  const several = ids.length > 1;

  function give(count: number) {
    // Once all are given, the same buttons take them back.
    if (allGiven)
      return dispatch({ type: 'rewards/setGiven', ids: ids.slice(-count), given: false });
    const toast = t('giving.marked', {
      title: formatRepeated(t, title, Math.min(count, owed)),
      name: child.name,
    });
    return dispatch(
      { type: 'rewards/give', ids, count },
      { toast, undoneToast: t('giving.undone') },
    );
  }

  return (
    <RewardCard
      icon={icon}
      title={formatRepeated(t, title, ids.length)}
      state={allGiven ? 'given' : 'unlocked'}
      detail={
        several ? t('giving.soFar', { given: ids.length - owed, total: ids.length }) : undefined
      }
    >
      <Row wrap gap="xs" style={styles.buttons}>
        <GivenButton
          label={t('giving.mark', { title })}
          text={t('rewardState.given')}
          given={allGiven}
          onPress={() => give(1)}
        />
        {several && (
          <GivenButton
            label={t('giving.markAll', { title, total: ids.length })}
            text={t('giving.all')}
            given={allGiven}
            onPress={() => give(ids.length)}
          />
        )}
      </Row>
    </RewardCard>
  );
}

/** The rewards that are won and still owed, by child and prize. */
export function RewardsToGiveScreen() {
  const t = useT();
  const current = selectRewardsToGive(useFamily());
  // A given row stays until the screen is left, so that no other slides under the parent's finger.
  const [atFirst] = useState(current);
  const wonIds = new Set(
    useRecords().rewards.flatMap((reward) => (rewardState(reward) === 'locked' ? [] : reward.id)),
  );
  const groups = atFirst
    .map((group) => ({ ...group, ids: group.ids.filter((id) => wonIds.has(id)) }))
    .filter(({ ids }) => ids.length > 0);
  const owedIds = new Set(current.flatMap(({ ids }) => ids));

  return (
    <Screen title={t('giving.title')} reserveToastRoom>
      {(scroll) => (
        <VirtualList
          {...scroll}
          data={groups}
          keyExtractor={({ ids }) => ids.join()}
          renderRow={(group) => (
            <Column>
              {groups.find(({ child }) => child === group.child) === group && (
                <ChildHeading child={group.child} />
              )}
              <GroupRow group={group} owed={group.ids.filter((id) => owedIds.has(id)).length} />
            </Column>
          )}
          estimatedRowHeight={60}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { flexShrink: 1, justifyContent: 'flex-end' } });

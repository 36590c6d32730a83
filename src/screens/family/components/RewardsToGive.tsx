import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Profile } from '#/application/selectors/family';
import {
  RECENT_REWARD_DAYS,
  selectRewardsToGive,
  type RewardToGive,
} from '#/application/selectors/rewardsToGive';
import { Button } from '#/components/common/Button';
import { Card } from '#/components/common/Card';
import { Emoji } from '#/components/common/Icon';
import { SectionHeading } from '#/components/common/SectionHeading';
import { Column, Row } from '#/components/common/Stacks';
import { FitText } from '#/components/common/Text';
import { GivenToggle } from '#/components/GivenToggle';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useDispatch } from '#/hooks/useDispatch';
import { useT } from '#/hooks/useLanguage';
import { useToday } from '#/hooks/useToday';
import { joinWithDots } from '#/i18n/format';
import { formatDay } from '#/i18n/formatDates';

const FIRST_PAGE = 3;
const NEXT_PAGE = 10;

/** The rewards that are won and still owed. */
export function RewardsToGive({ family }: { family: Profile[] }) {
  const t = useT();
  const today = useToday();
  const dispatch = useDispatch();
  const { width } = useBreakpoints();
  const [shown, setShown] = useState(FIRST_PAGE);
  const waiting = selectRewardsToGive(family, today);
  const old = waiting.filter((item) => item.old);
  if (waiting.length === 0) return null;

  function markGiven(items: RewardToGive[], text: string) {
    const ids = items.map(({ reward }) => reward.id);
    return dispatch(
      { type: 'rewards/give', ids, count: ids.length },
      { toast: text, undoneToast: t('giving.undone') },
    );
  }

  function renderRow(item: RewardToGive) {
    const { child, reward, since } = item;
    return (
      <Row key={reward.id} style={width === 'small' && styles.stacked}>
        <Row grow={width !== 'small'}>
          <Emoji symbol={reward.icon} size={28} />
          <Column gap="none" grow>
            <FitText variant="label">{reward.title}</FitText>
            <FitText variant="caption" color="quiet">
              {joinWithDots(child.name, t('giving.since', { when: formatDay(t, since, today) }))}
            </FitText>
          </Column>
        </Row>
        <GivenToggle
          reward={reward}
          onPress={() => markGiven([item], t('giving.marked', { title: reward.title }))}
        />
      </Row>
    );
  }

  return (
    <Column>
      <SectionHeading title={t('giving.title')} />
      <Card>
        {waiting.slice(0, shown).map(renderRow)}
        {waiting.length > shown && (
          <Button
            kind="link"
            label={t('giving.more', { number: waiting.length - shown })}
            onPress={() => setShown(shown + NEXT_PAGE)}
          />
        )}
        {old.length > 1 && (
          <Button
            kind="outline"
            label={t('giving.markOld', { number: old.length, days: RECENT_REWARD_DAYS })}
            onPress={() => markGiven(old, t('giving.markedOld', { number: old.length }))}
          />
        )}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({ stacked: { flexDirection: 'column', alignItems: 'stretch' } });

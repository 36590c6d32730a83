import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { REWARD_ICONS } from '#/application/catalogue';
import { rowField } from '#/application/fieldErrors';
import {
  BLANK_REWARD,
  editReward,
  givenTimeOf,
  withReward,
  type RewardIdea,
  type RewardRow,
} from '#/application/forms/rewardsForm';
import type { Reward } from '#/application/records';
import { excessRows } from '#/application/rules/plan';
import type { Profile } from '#/application/selectors/family';
import { selectRewardIdeas } from '#/application/selectors/suggestions';
import type { FieldLookup, FieldState } from '#/hooks/useForm';
import { useT } from '#/hooks/useLanguage';
import { usePlan, useUsage } from '#/hooks/usePlan';
import { useWithinLimit } from '#/hooks/usePremiumOffer';
import { useServices } from '#/hooks/useStore';
import { joinWithDots } from '#/i18n/format';
import { CONTROL_HEIGHT, space } from '#/theme/metrics';
import { BottomSheet } from './common/BottomSheet';
import { SectionHeading } from './common/Card';
import { Chip } from './common/Chip';
import { ErrorText, fieldBox, WrappingInput } from './common/Field';
import { Emoji, Icon } from './common/Icon';
import { IconButton } from './common/IconButton';
import { PressableBase } from './common/PressableBase';
import { Column, Row } from './common/Stacks';
import { Caption } from './common/Text';
import { PictureRadioGroup } from './PictureRadioGroup';

interface Props {
  profile: Profile;
  rows: RewardRow[];
  stored?: Reward[];
  onChange: (change: (rows: RewardRow[]) => RewardRow[]) => void;
  field: FieldLookup;
  /** Holds the one-tap ideas back until the list is changed. */
  compact?: boolean;
}

interface RowProps extends FieldState, Pick<Props, 'onChange'> {
  row: RewardRow;
  number: number;
  given: boolean;
}

function RewardRowFields({ row, number, given, error, focusSignal, onChange }: RowProps) {
  const t = useT();
  const [picking, setPicking] = useState(false);
  const { id } = row;

  const edit = (changes: Partial<RewardIdea>) => onChange(editReward(id, changes));

  function pickIcon() {
    Keyboard.dismiss();
    setPicking(true);
  }

  return (
    <Column gap="xs">
      <Row style={styles.row}>
        <PressableBase label={t('rewards.icon', { number })} onPress={pickIcon} style={styles.icon}>
          <Emoji symbol={row.icon} size={24} />
        </PressableBase>
        <WrappingInput
          error={error}
          focusSignal={focusSignal}
          label={t('rewards.title', { number })}
          placeholder={t('rewards.titleHint')}
          value={row.title}
          onChangeText={(title) => edit({ title })}
          autoFocus={row.title === ''}
          style={styles.title}
        />
        <IconButton
          kind="bare"
          icon="close"
          label={t('rewards.remove', { number })}
          onPress={() => onChange((all) => all.filter((other) => other.id !== id))}
        />
      </Row>
      {given && (
        <Row gap="xs" style={styles.given}>
          <Icon name="checkmark-circle" size={16} color="reached" />
          <Caption color="reached">{t('rewardState.given')}</Caption>
        </Row>
      )}
      <ErrorText>{error}</ErrorText>
      {picking && (
        <BottomSheet title={t('rewards.pickIcon')} onClose={() => setPicking(false)}>
          <PictureRadioGroup
            label={t('rewards.pickIcon')}
            options={REWARD_ICONS}
            value={row.icon}
            nameOf={(icon) => icon}
            draw={(icon) => <Emoji symbol={icon} size={32} />}
            onChange={(icon) => {
              edit({ icon });
              setPicking(false);
            }}
          />
        </BottomSheet>
      )}
    </Column>
  );
}

/** A chip for each of the child's recent rewards and each preset, and one that adds a blank row. */
function RewardChips({ profile, rows, stored = [], onChange, compact }: Omit<Props, 'field'>) {
  const t = useT();
  const { newId } = useServices();
  const withinLimit = useWithinLimit('rewards');
  const plan = usePlan();
  const [initialRows] = useState(rows);
  const ideas =
    compact && rows === initialRows
      ? []
      : selectRewardIdeas(profile, rows, stored, (id) => t(`rewardPreset.${id}`));

  function add(idea: RewardIdea) {
    const row = { id: newId(), ...idea };
    const change = (all: RewardRow[]) => withReward(all, row, stored, plan);
    void withinLimit(excessRows(plan, 'rewards', stored, change(rows)) === 0, () =>
      onChange(change),
    );
  }

  return (
    <Row wrap>
      {ideas.map((idea) => (
        <Chip
          key={idea.title}
          label={t('editor.addNamed', { name: idea.title })}
          text={`${idea.icon} ${idea.title}`}
          onPress={() => add(idea)}
        />
      ))}
      <Chip
        label={t('rewards.add')}
        text={`+ ${t('rewards.add')}`}
        onPress={() => add(BLANK_REWARD)}
      />
    </Row>
  );
}

/** The editable list of a challenge's rewards. */
export function RewardFields({ profile, rows, stored, onChange, field, compact }: Props) {
  const t = useT();
  const usage = useUsage('rewards', rows.length);
  return (
    <Column>
      <SectionHeading title={joinWithDots(t('rewards.list'), usage)} />
      {rows.map((row, index) => (
        <RewardRowFields
          key={row.id}
          {...field(rowField('reward', row.id))}
          row={row}
          number={index + 1}
          given={givenTimeOf(row, stored ?? []) !== undefined}
          onChange={onChange}
        />
      ))}
      <RewardChips
        profile={profile}
        rows={rows}
        stored={stored}
        onChange={onChange}
        compact={compact}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -12 },
  icon: {
    ...fieldBox,
    width: CONTROL_HEIGHT,
    paddingHorizontal: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  given: { marginLeft: CONTROL_HEIGHT + space.sm },
  title: { flex: 1, marginRight: -space.sm },
});

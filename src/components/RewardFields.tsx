import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { REWARD_ICONS } from '#/application/catalogue';
import { rowField } from '#/application/fieldErrors';
import { blankRewardRow, type RewardRow } from '#/application/forms/rewardsForm';
import type { FieldLookup } from '#/hooks/useForm';
import { useWithinLimit } from '#/hooks/usePremiumOffer';
import { useServices } from '#/hooks/useServices';
import { useUsage } from '#/hooks/useUsage';
import { joinWithDots } from '#/i18n/format';
import { colors } from '#/theme/colors';
import { CONTROL_HEIGHT, radius } from '#/theme/metrics';
import { BottomSheet } from './common/BottomSheet';
import { Button } from './common/Button';
import { ErrorText, Input } from './common/Field';
import { Emoji } from './common/Icon';
import { IconButton } from './common/IconButton';
import { PressableBase } from './common/PressableBase';
import { SectionHeading } from './common/SectionHeading';
import { Column, Row } from './common/Stacks';
import { PictureRadioGroup } from './PictureRadioGroup';

interface Props {
  rows: RewardRow[];
  onChange: (change: (rows: RewardRow[]) => RewardRow[]) => void;
  field: FieldLookup;
}

/** The editable list of a challenge's rewards. */
export function RewardFields({ rows, onChange, field }: Props) {
  const { t } = useTranslation();
  const { newId } = useServices();
  const usage = useUsage('rewards', rows.length);
  const withinLimit = useWithinLimit('rewards', rows.length);
  const [picking, setPicking] = useState<RewardRow>();
  const [addedId, setAddedId] = useState<string>();

  const edit = (id: string, changes: Partial<RewardRow>) =>
    onChange((all) => all.map((row) => (row.id === id ? { ...row, ...changes } : row)));

  function add() {
    const row = blankRewardRow(newId());
    setAddedId(row.id);
    onChange((all) => [...all, row]);
  }

  function pickIconFor(row: RewardRow) {
    Keyboard.dismiss();
    setPicking(row);
  }

  return (
    <Column>
      <SectionHeading title={joinWithDots(t('rewards.list'), usage)} />
      {rows.map((row, index) => {
        const number = index + 1;
        const state = field(rowField('reward', row.id));
        return (
          <Column key={row.id} gap="xs">
            <Row>
              <PressableBase
                label={t('rewards.icon', { number })}
                onPress={() => pickIconFor(row)}
                style={styles.icon}
              >
                <Emoji symbol={row.icon} size={24} />
              </PressableBase>
              <Input
                {...state}
                label={t('rewards.title', { number })}
                placeholder={t('rewards.titleHint')}
                value={row.title}
                onChangeText={(title) => edit(row.id, { title })}
                autoFocus={row.id === addedId}
                style={styles.title}
              />
              <IconButton
                kind="bare"
                icon="close"
                label={t('rewards.remove', { number })}
                onPress={() => onChange((all) => all.filter(({ id }) => id !== row.id))}
              />
            </Row>
            <ErrorText>{state.error}</ErrorText>
          </Column>
        );
      })}
      <Button kind="outline" icon="add" label={t('rewards.add')} onPress={() => withinLimit(add)} />
      {picking && (
        <BottomSheet title={t('rewards.pickIcon')} onClose={() => setPicking(undefined)}>
          <PictureRadioGroup
            label={t('rewards.pickIcon')}
            options={REWARD_ICONS}
            value={picking.icon}
            nameOf={(icon) => icon}
            draw={(icon) => <Emoji symbol={icon} size={32} />}
            onChange={(icon) => {
              edit(picking.id, { icon });
              setPicking(undefined);
            }}
          />
        </BottomSheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  title: { flex: 1 },
});

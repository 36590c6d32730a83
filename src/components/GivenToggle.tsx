import { StyleSheet } from 'react-native';
import type { Reward } from '#/application/records';
import { useT } from '#/hooks/useLanguage';
import { colors } from '#/theme/colors';
import { radius, space } from '#/theme/metrics';
import { Icon } from './common/Icon';
import { PressableBase } from './common/PressableBase';
import { FitText } from './common/Text';

/** The tick box that records a reward as handed over. */
export function GivenToggle({ reward, onPress }: { reward: Reward; onPress: () => void }) {
  const t = useT();
  const given = reward.givenAt !== undefined;
  const color = given ? 'onBrown' : 'brown';
  return (
    <PressableBase
      label={t('giving.mark', { title: reward.title })}
      selected={given}
      onPress={onPress}
      style={[styles.toggle, given && styles.given]}
    >
      <Icon name={given ? 'checkmark-circle' : 'ellipse-outline'} size={18} color={color} />
      <FitText variant="tag" color={color}>
        {t('giving.given')}
      </FitText>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  toggle: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.brown,
  },
  given: { backgroundColor: colors.reached, borderColor: colors.reached },
});

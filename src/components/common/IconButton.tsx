import { StyleSheet } from 'react-native';
import { colors } from '#/theme/colors';
import { radius, MIN_TOUCH_SIZE } from '#/theme/metrics';
import { Icon, type IconName } from './Icon';
import { PressableBase, type PressableBaseProps } from './PressableBase';

interface Props extends Omit<PressableBaseProps, 'children' | 'style'> {
  icon: IconName;
  kind?: 'disc' | 'bare' | 'onBrown' | 'solid';
}

export const IconButton = ({ icon, kind = 'disc', ...rest }: Props) => (
  <PressableBase {...rest} style={[styles.button, kind !== 'bare' && styles[kind]]}>
    <Icon name={icon} color={kind === 'disc' || kind === 'bare' ? 'brown' : 'onBrown'} size={22} />
  </PressableBase>
);

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  solid: { backgroundColor: colors.fieldBorder },
  disc: { backgroundColor: colors.wash },
  onBrown: { backgroundColor: colors.washOnBrown },
});

import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { radius, TARGET } from '../../theme/metrics';
import { Icon, type IconName } from './Glyph';
import { Tap, type TapProps } from './Tap';

interface Props extends Omit<TapProps, 'children' | 'style'> {
  icon: IconName;
  kind?: 'disc' | 'bare' | 'onBrown';
}

export const IconButton = ({ icon, kind = 'disc', ...rest }: Props) => (
  <Tap {...rest} style={[styles.button, kind !== 'bare' && styles[kind]]}>
    <Icon name={icon} color={kind === 'onBrown' ? 'onBrown' : 'brown'} size={22} />
  </Tap>
);

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disc: { backgroundColor: colors.wash },
  onBrown: { backgroundColor: colors.washOnBrown },
});

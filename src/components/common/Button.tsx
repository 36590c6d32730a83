import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { CONTROL_HEIGHT, radius, shadow, space } from '../../theme/metrics';
import { Icon, type IconName } from './Glyph';
import { Tap } from './Tap';
import { Text } from './Text';

const INKS = {
  primary: 'onBrown',
  floating: 'onBrown',
  outline: 'brown',
  danger: 'error',
  link: 'brown',
  onBrown: 'deepBrown',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof INKS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({ label, onPress, kind = 'primary', icon, disabled, busy }: Props) {
  const ink = INKS[kind];
  return (
    <Tap
      label={label}
      onPress={onPress}
      movesOn
      disabled={disabled}
      aria-busy={busy}
      style={[styles.button, styles[kind], disabled && styles.disabled]}
    >
      {busy && <ActivityIndicator aria-label={label} color={colors[ink]} />}
      {icon && <Icon name={icon} color={ink} />}
      <Text variant="label" color={ink} center>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.brown },
  floating: { backgroundColor: colors.brown, borderRadius: radius.pill, boxShadow: shadow.raised },
  outline: { borderWidth: 1, borderColor: colors.brown },
  danger: { borderWidth: 1, borderColor: colors.error },
  link: { paddingHorizontal: 0, paddingVertical: 0, flexShrink: 1 },
  onBrown: { backgroundColor: colors.gold },
  disabled: { opacity: 0.6 },
});

import { StyleSheet } from 'react-native';
import { colors } from '#/theme/colors';
import { CONTROL_HEIGHT, radius, shadow, space } from '#/theme/metrics';
import { Icon, Spinner, type IconName } from './Icon';
import { PressableBase } from './PressableBase';
import { Text } from './Text';

const TEXT_COLORS = {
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
  kind?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({ label, onPress, kind = 'primary', icon, disabled, busy }: Props) {
  const textColor = TEXT_COLORS[kind];
  return (
    <PressableBase
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[kind]]}
    >
      {busy && <Spinner color={textColor} />}
      {icon && <Icon name={icon} color={textColor} />}
      <Text variant={kind === 'floating' ? 'floating' : 'label'} color={textColor} center>
        {label}
      </Text>
    </PressableBase>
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
});

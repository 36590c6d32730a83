import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  /** Shares the width of a `ButtonRow`. */
  grow?: boolean;
}

export function Button({ label, onPress, kind = 'primary', icon, disabled, busy, grow }: Props) {
  const textColor = TEXT_COLORS[kind];
  return (
    <PressableBase
      label={label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[kind], grow && styles.grow]}
    >
      {busy && <Spinner color={textColor} />}
      {icon && <Icon name={icon} color={textColor} />}
      <Text variant={kind === 'floating' ? 'floating' : 'label'} color={textColor} center>
        {label}
      </Text>
    </PressableBase>
  );
}

/** Buttons side by side, which stack only when their words need it. */
export const ButtonRow = ({ children }: { children: ReactNode }) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  grow: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.sm },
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

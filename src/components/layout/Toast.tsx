import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '#/hooks/useAnnouncement';
import { colors } from '#/theme/colors';
import { radius, shadow, space, MAX_CONTENT_WIDTH } from '#/theme/metrics';
import { Icon } from '../common/Icon';
import { Row } from '../common/Stacks';
import { Text } from '../common/Text';

export interface ToastMessage {
  text: string;
  tone?: 'error';
}

/** Clears the tab bar or a footer's button, with the ad banner. */
const CLEARANCE = 148;

export function Toast({ text, tone }: ToastMessage) {
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(text);
  return (
    <View style={[styles.place, { bottom: bottom + CLEARANCE }]}>
      <Row role="alert" aria-live="polite" style={[styles.toast, tone && styles.error]}>
        <Icon name={tone ? 'alert-circle' : 'checkmark-circle'} color="onBrown" />
        <Text variant="label" color="onBrown">
          {text}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    boxShadow: shadow.raised,
  },
  error: { backgroundColor: colors.error },
});

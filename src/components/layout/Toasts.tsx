import { useIsFocused } from '@react-navigation/native';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '#/theme/colors';
import { radius, space } from '#/theme/metrics';
import { Icon, Spinner } from '../common/Icon';
import { PressableBase } from '../common/PressableBase';
import { pageColumn, Row } from '../common/Stacks';
import { FitText } from '../common/Text';

export interface ToastMessage {
  text: string;
  tone?: 'error';
  action?: { label: string; busy?: boolean; onPress: () => void };
}

export const ToastsContext = createContext<{ message?: ToastMessage; undo?: ToastMessage }>({});

/** A toast of two lines, with the space around it. */
const RESERVED_HEIGHT = 88;

const Toast = ({ text, tone, action }: ToastMessage) => (
  <View style={[styles.toast, tone && styles.error]}>
    <Row grow role="alert" style={styles.message}>
      <Icon name={tone ? 'alert-circle' : 'checkmark-circle'} color="onBrown" />
      <FitText variant="floating" color="onBrown">
        {text}
      </FitText>
    </Row>
    {action && (
      <PressableBase
        label={action.label}
        onPress={action.onPress}
        disabled={action.busy}
        style={styles.action}
      >
        {action.busy ? (
          <Spinner color="gold" />
        ) : (
          <FitText variant="floating" color="gold">
            {action.label}
          </FitText>
        )}
      </PressableBase>
    )}
  </View>
);

interface Props {
  /** The height of whatever lies over the screen's foot. */
  bottom: number;
  reserveRoom?: boolean;
}

function ToastStrip({ bottom, reserveRoom }: Props) {
  const { message, undo } = use(ToastsContext);
  const focused = useIsFocused();
  if (!focused && !reserveRoom) return null;
  return (
    <View
      style={[pageColumn, styles.strip, reserveRoom && styles.reserved, { marginBottom: bottom }]}
    >
      {focused && message && <Toast {...message} />}
      {focused && undo && <Toast {...undo} />}
    </View>
  );
}

/**
 * The toasts, on the screen in front. They take room below the content and cover none of it, so a
 * tap that misses Undo hits nothing, and a list scrolls to its end.
 */
export function Toasts(props: Props) {
  const { message, undo } = use(ToastsContext);
  return message || undo || props.reserveRoom ? <ToastStrip {...props} /> : null;
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'flex-end', gap: space.xs, paddingVertical: 10 },
  reserved: { minHeight: RESERVED_HEIGHT },
  toast: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.text },
  error: { backgroundColor: colors.error },
  message: { padding: 12 },
  action: { maxWidth: '45%', justifyContent: 'center', paddingHorizontal: space.md },
});

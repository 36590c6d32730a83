import { useIsFocused } from '@react-navigation/native';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { CurrentToastContext, type ToastMessage } from '#/hooks/useOverlays';
import { colors } from '#/theme/colors';
import { radius, shadow, space } from '#/theme/metrics';
import { Icon } from '../common/Icon';
import { PressableBase } from '../common/PressableBase';
import { Row } from '../common/Stacks';
import { FitText, Text } from '../common/Text';

/** The current toast, on the screen in front. Taps pass through all of it but its button. */
export function Toast() {
  const toast = use(CurrentToastContext);
  return toast && <ToastCard {...toast} />;
}

function ToastCard({ text, tone, action }: ToastMessage) {
  if (!useIsFocused()) return null;
  return (
    <View style={[styles.toast, tone && styles.error]}>
      <Row role="alert" style={styles.message}>
        <Icon name={tone ? 'alert-circle' : 'checkmark-circle'} color="onBrown" />
        <FitText variant="floating" color="onBrown">
          {text}
        </FitText>
      </Row>
      {action && (
        <PressableBase {...action} style={styles.action}>
          <Text variant="floating" color="gold">
            {action.label}
          </Text>
        </PressableBase>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.text,
    boxShadow: shadow.raised,
    pointerEvents: 'box-none',
  },
  error: { backgroundColor: colors.error },
  message: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: 12,
    pointerEvents: 'none',
  },
  action: {
    maxWidth: '100%',
    marginLeft: 'auto',
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
});

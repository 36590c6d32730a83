import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOpen } from '#/hooks/useKeyboard';
import { useT } from '#/hooks/useLanguage';
import { colors } from '#/theme/colors';
import { MAX_CONTENT_WIDTH, motion, radius, space } from '#/theme/metrics';
import { AnimatedView, useAnimatedTransform } from './animation';
import { Button } from './Button';
import { isDoubleTap } from './PressableBase';
import { ScrollArea } from './ScrollArea';
import { FitText } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  closeLabel?: string;
  /** From here on a field in the sheet can take focus. */
  onShow?: () => void;
  /** The main actions, which stay in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

const PRESENT_RETRY_MS = 1000;

function Panel({ shown, children }: { shown: boolean; children: ReactNode }) {
  const rise = useAnimatedTransform('rise', shown ? 0 : space.xl, motion.slideMs);
  return <AnimatedView style={[styles.sheet, rise]}>{children}</AnimatedView>;
}

/** A bottom sheet, open for as long as it is mounted. */
export function BottomSheet({ title, onClose, closeLabel, onShow, footer, children }: Props) {
  const t = useT();
  const insets = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  const [shown, setShown] = useState(false);

  // iOS silently refuses a modal while another, such as the file picker, is still leaving.
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    if (shown || Platform.OS !== 'ios') return;
    const timer = setTimeout(() => setAttempt(attempt + 1), PRESENT_RETRY_MS);
    return () => clearTimeout(timer);
  }, [attempt, shown]);

  return (
    <Modal
      key={attempt}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={() => {
        setShown(true);
        onShow?.();
      }}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => isDoubleTap(event) || onClose()}
          style={[styles.outside, { minHeight: insets.top + space.lg }]}
        />
        <Panel shown={shown}>
          <ScrollArea
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={styles.content}
          >
            <FitText variant="title" heading={1}>
              {title}
            </FitText>
            {children}
          </ScrollArea>
          <View
            style={[
              styles.footer,
              { paddingBottom: (keyboardOpen ? 0 : insets.bottom) + space.xs },
            ]}
          >
            {footer}
            <Button kind="link" label={closeLabel ?? t('common.cancel')} onPress={onClose} />
          </View>
        </Panel>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { padding: space.lg, paddingBottom: space.sm, gap: 12 },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm, gap: space.sm },
});

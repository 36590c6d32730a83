import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '#/theme/colors';
import { motion, radius, space, MAX_CONTENT_WIDTH } from '#/theme/metrics';
import { AnimatedView, useAnimatedTransform } from './animation';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  closeLabel?: string;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function BottomSheet({ title, onClose, closeLabel, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [shown, setShown] = useState(false);
  const rise = useAnimatedTransform('rise', shown ? 0 : space.xl, motion.slideMs);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onShow={() => setShown(true)}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[styles.outside, { minHeight: insets.top + space.lg }]}
        />
        <AnimatedView style={[styles.sheet, rise]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.sm }]}
          >
            <Text variant="title" heading={1}>
              {title}
            </Text>
            {children}
            <Button kind="link" label={closeLabel ?? t('common.cancel')} onPress={onClose} />
          </ScrollView>
        </AnimatedView>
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
  content: { padding: space.lg, gap: 12 },
});

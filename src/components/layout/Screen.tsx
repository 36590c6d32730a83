import { useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { showsAds } from '#/application/rules/plan';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { LEAVE_DELETED } from '#/hooks/useForm';
import { useKeyboardOpen } from '#/hooks/useKeyboard';
import { useT } from '#/hooks/useLanguage';
import { usePlan } from '#/hooks/usePlan';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { colors } from '#/theme/colors';
import { CARD_GAP, CONTROL_HEIGHT, space } from '#/theme/metrics';
import { Button } from '../common/Button';
import { ErrorText } from '../common/Field';
import { ScrollArea } from '../common/ScrollArea';
import { pageColumn } from '../common/Stacks';
import { AdBanner } from './AdBanner';
import { Header, type HeaderProps } from './Header';
import { Toasts } from './Toasts';

type ScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'tabIndex'
>;

interface Props extends HeaderProps {
  /** Stays in view above the content. */
  pinned?: ReactNode;
  /** Stays in view at the top of the footer's bar, and shares the body's height with the content. */
  pinnedBottom?: ReactNode;
  /** Stays in view below the body, and above the keyboard. */
  footer?: ReactNode;
  floating?: ReactNode;
  adFree?: boolean;
  /** Keeps a toast's room free, where Undo could otherwise appear under a tapped control. */
  reserveToastRoom?: boolean;
  /** Reports the height between the header and the footer, shared by the content and what is pinned. */
  onBodyLayout?: (height: number) => void;
  /** The content, or a function that makes a list to scroll in its place. */
  children: ReactNode | ((scroll: ScrollProps) => ReactNode);
}

/** A parent screen. It owns the insets, the scrolling, the keyboard, the toasts and the ad banner. */
export function Screen({
  pinned,
  pinnedBottom,
  footer,
  floating,
  adFree,
  reserveToastRoom,
  onBodyLayout,
  children,
  title,
  tab,
  action,
}: Props) {
  const insets = useSafeAreaInsets();
  const { bars } = useBreakpoints();
  const keyboardOpen = useKeyboardOpen();
  const adShown = showsAds(usePlan()) && !adFree && !keyboardOpen;

  const bottom = keyboardOpen ? 0 : insets.bottom + (tab ? bars.tabs : 0);
  const docked = adShown || Boolean(footer);
  const covered = docked ? 0 : bottom;
  const isList = typeof children === 'function';
  const scroll: ScrollProps = {
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
    contentContainerStyle: [
      pageColumn,
      styles.content,
      // A list leaves a gap out when it works out where its rows are, and then draws blanks.
      !isList && styles.spaced,
      { paddingBottom: covered + CARD_GAP + (floating ? CONTROL_HEIGHT + space.lg : 0) },
    ],
  };

  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.screen}>
      <Header title={title} tab={tab} action={action} />
      <View
        style={styles.body}
        onLayout={onBodyLayout && (({ nativeEvent }) => onBodyLayout(nativeEvent.layout.height))}
      >
        {pinned && <View style={[pageColumn, styles.pinned]}>{pinned}</View>}
        <View style={styles.body}>
          {isList ? children(scroll) : <ScrollArea {...scroll}>{children}</ScrollArea>}
          {floating && (
            <View style={[pageColumn, styles.floating, { bottom: covered + space.md }]}>
              {floating}
            </View>
          )}
        </View>
        {pinnedBottom && (
          <View style={styles.bar}>
            <View style={[pageColumn, { paddingTop: bars.footerGap }]}>{pinnedBottom}</View>
          </View>
        )}
      </View>
      <View style={Boolean(pinnedBottom) && styles.bar}>
        <Toasts bottom={covered} reserveRoom={reserveToastRoom} />
      </View>
      {docked && (
        <View style={[Boolean(footer) && !tab && styles.bar, { paddingBottom: bottom }]}>
          <View style={[pageColumn, { gap: bars.footerGap, paddingVertical: bars.footerGap }]}>
            {footer}
            {adShown && <AdBanner />}
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** Stands in for a screen whose record has been deleted, and leaves it. */
export function GoBackIfDeleted() {
  const navigation = useStackNavigation();
  useFocusEffect(() => navigation.dispatch(LEAVE_DELETED));
  return null;
}

interface SaveFooterProps {
  error?: string;
  saving: boolean;
  onSave: () => void;
}

export function SaveFooter({ error, saving, onSave }: SaveFooterProps) {
  const t = useT();
  return (
    <>
      <ErrorText>{error}</ErrorText>
      <Button label={t(saving ? 'common.saving' : 'common.save')} busy={saving} onPress={onSave} />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  bar: { backgroundColor: colors.bar },
  content: { paddingTop: CARD_GAP },
  pinned: { paddingTop: CARD_GAP, paddingBottom: 2 },
  spaced: { gap: CARD_GAP },
  floating: {
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
});

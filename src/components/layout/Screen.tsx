import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useKeyboardOpen } from '#/hooks/useKeyboard';
import { colors } from '#/theme/colors';
import { CONTROL_HEIGHT, space } from '#/theme/metrics';
import { ScrollArea } from '../common/ScrollArea';
import { pageColumn } from '../common/Stacks';
import { AdBanner, useAdShown } from './AdBanner';
import { Header, type HeaderProps } from './Header';
import { Toast } from './Toast';

export type ScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'tabIndex'
>;

interface Props extends HeaderProps {
  /** Stays in view above the content. */
  pinned?: ReactNode;
  /** Stays in view under the content, and shares the body's height with it. */
  pinnedBottom?: ReactNode;
  /** Stays in view below the body, and above the keyboard. */
  footer?: ReactNode;
  floating?: ReactNode;
  adFree?: boolean;
  /** Reports the height between the header and the footer, shared by the content and what is pinned. */
  onBodyLayout?: (height: number) => void;
  /** The content, or a function that makes a list to scroll in its place. */
  children: ReactNode | ((scroll: ScrollProps) => ReactNode);
}

/** A parent screen. It owns the insets, the scrolling, the keyboard and the ad banner. */
export function Screen({
  pinned,
  pinnedBottom,
  footer,
  floating,
  adFree,
  onBodyLayout,
  children,
  ...header
}: Props) {
  const insets = useSafeAreaInsets();
  const { bars } = useBreakpoints();
  const keyboardOpen = useKeyboardOpen();
  const adShown = useAdShown() && !adFree;

  const bottom = keyboardOpen ? 0 : insets.bottom + (header.tab ? bars.tabs : 0);
  const docked = adShown || Boolean(footer);
  const underContent = (docked ? 0 : bottom) + space.md;
  const underFloating = floating ? CONTROL_HEIGHT + space.lg : 0;
  const isList = typeof children === 'function';
  const scroll: ScrollProps = {
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
    contentContainerStyle: [
      pageColumn,
      styles.content,
      // A list leaves a gap out when it works out where its rows are, and then draws blanks.
      !isList && styles.spaced,
      { paddingBottom: underContent + underFloating },
    ],
  };

  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.screen}>
      <Header {...header} />
      <View
        style={styles.body}
        onLayout={onBodyLayout && (({ nativeEvent }) => onBodyLayout(nativeEvent.layout.height))}
      >
        {pinned && <View style={[pageColumn, styles.pinned]}>{pinned}</View>}
        <View style={styles.body}>
          {isList ? children(scroll) : <ScrollArea {...scroll}>{children}</ScrollArea>}
          <View style={[pageColumn, styles.overlay, { bottom: underContent }]}>
            <Toast />
            {floating && <View style={styles.floating}>{floating}</View>}
          </View>
        </View>
        {pinnedBottom && <View style={[pageColumn, styles.pinnedBottom]}>{pinnedBottom}</View>}
      </View>
      {docked && (
        <View
          style={[
            pageColumn,
            { gap: bars.footerGap, paddingVertical: bars.footerGap, marginBottom: bottom },
          ]}
        >
          {footer}
          {adShown && <AdBanner />}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  pinned: { paddingTop: space.sm, paddingBottom: space.xs },
  pinnedBottom: { paddingTop: space.xs },
  body: { flex: 1 },
  content: { paddingTop: space.md },
  spaced: { gap: space.md },
  overlay: { position: 'absolute', alignSelf: 'center', gap: space.sm, pointerEvents: 'box-none' },
  floating: { alignSelf: 'flex-end', maxWidth: '100%' },
});

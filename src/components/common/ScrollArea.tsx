import { createContext, useRef } from 'react';
import {
  ScrollView,
  type HostInstance,
  type NativeMethods,
  type ScrollViewProps,
} from 'react-native';
import { useRequiredContext } from '#/hooks/useStore';
import { space } from '#/theme/metrics';

export interface ScrollAreaControls {
  getOffset: () => number;
  /** Jumps, with no animation. */
  scrollTo: (offset: number) => void;
  /** The edges of the visible part, in window coordinates. */
  measureViewport: () => Promise<{ top: number; bottom: number }>;
  /** Scrolls a view into sight, and again whenever the area shrinks, until it is released. */
  keepInView: (view: NativeMethods) => () => void;
  /** Scrolls just enough to show the kept view, after it has grown. */
  reveal: () => void;
}

export const ScrollAreaContext = createContext<ScrollAreaControls | undefined>(undefined);

/** The scrolling body of the screen or sheet that this component is in. */
export const useScrollArea = () => useRequiredContext(ScrollAreaContext);

/** React Native's types leave this method out. */
type ScrollViewInstance = ScrollView & { getInnerViewRef: () => HostInstance };

/** Left below a field, so that an error can appear without moving it. */
const SPARE_ROOM = 64;

/** A ScrollView that its content can move, through `useScrollArea`. */
export function ScrollArea(props: Omit<ScrollViewProps, 'onScroll' | 'onLayout'>) {
  const scrollView = useRef<ScrollViewInstance>(null);
  const offset = useRef(0);
  const height = useRef(Infinity);
  const keptInView = useRef<NativeMethods>(undefined);

  const scrollTo = (y: number) => scrollView.current?.scrollTo({ y, animated: false });

  function reveal(spare = 0) {
    if (!scrollView.current) return;
    keptInView.current?.measureLayout(scrollView.current.getInnerViewRef(), (_x, top, _w, size) => {
      const below = Math.max(0, Math.min(spare, height.current - size));
      const above = Math.min(below, space.sm);
      // If it cannot all fit, its end wins: a field's box and error are there.
      const y = Math.max(
        Math.min(offset.current, top - above),
        top + size + below - height.current,
      );
      if (y !== offset.current) scrollTo(y);
    });
  }

  const controls: ScrollAreaControls = {
    getOffset: () => offset.current,
    scrollTo,
    measureViewport: () =>
      new Promise((resolve) =>
        scrollView.current
          ?.getNativeScrollRef()
          ?.measureInWindow((_x, top, _w, size) => resolve({ top, bottom: top + size })),
      ),
    reveal,
    keepInView(view) {
      keptInView.current = view;
      reveal(SPARE_ROOM);
      return () => {
        if (keptInView.current === view) keptInView.current = undefined;
      };
    },
  };

  return (
    <ScrollAreaContext value={controls}>
      <ScrollView
        {...props}
        ref={scrollView}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => {
          const lost = height.current - nativeEvent.layout.height;
          height.current = nativeEvent.layout.height;
          // A line that grows nearby uses the spare room up; the keyboard calls for new room.
          if (lost !== 0) reveal(lost > SPARE_ROOM ? SPARE_ROOM : 0);
        }}
      />
    </ScrollAreaContext>
  );
}

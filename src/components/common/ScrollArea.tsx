import { useRef } from 'react';
import {
  ScrollView,
  type HostInstance,
  type NativeMethods,
  type ScrollViewProps,
} from 'react-native';
import { ScrollAreaContext, type ScrollAreaControls } from '#/hooks/useScrollArea';
import { space } from '#/theme/metrics';

/** React Native's types leave this method out. */
type ScrollViewInstance = ScrollView & { getInnerViewRef: () => HostInstance };

/** A ScrollView that its content can move, through `useScrollArea`. */
export function ScrollArea(props: Omit<ScrollViewProps, 'onScroll' | 'onLayout'>) {
  const scrollView = useRef<ScrollViewInstance>(null);
  const offset = useRef(0);
  const height = useRef(0);
  const keptInView = useRef<NativeMethods>(undefined);

  const scrollTo = (y: number) => scrollView.current?.scrollTo({ y, animated: false });

  function reveal() {
    if (!scrollView.current || height.current === 0) return;
    keptInView.current?.measureLayout(scrollView.current.getInnerViewRef(), (_x, top, _w, size) => {
      const margin = Math.max(0, Math.min(space.sm, (height.current - size) / 2));
      // If it cannot all fit, its end wins: a field's box and error are there.
      const y = Math.max(
        Math.min(offset.current, top - margin),
        top + size + margin - height.current,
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
    keepInView(view) {
      keptInView.current = view;
      reveal();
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
          height.current = nativeEvent.layout.height;
          reveal();
        }}
      />
    </ScrollAreaContext>
  );
}

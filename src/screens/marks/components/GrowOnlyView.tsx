import { useState, type ReactNode } from 'react';
import { Column } from '#/components/common/Stacks';

/** Keeps its greatest height. A list scrolled to its end would otherwise slide as an error clears. */
export function GrowOnlyView({ children }: { children: ReactNode }) {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <Column
      gap="md"
      style={{ minHeight }}
      onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
    >
      {children}
    </Column>
  );
}

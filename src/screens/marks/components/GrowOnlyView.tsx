import { useState, type ReactNode } from 'react';
import { Column } from '#/components/common/Stacks';

const ROOM_FOR_AN_ERROR = 40;

/** Keeps its greatest height. A list scrolled to its end would otherwise slide as an error clears. */
export function GrowOnlyView({ children }: { children: ReactNode }) {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <Column
      gap="md"
      style={{ minHeight, paddingBottom: ROOM_FOR_AN_ERROR }}
      onLayout={({ nativeEvent }) => setMinHeight(Math.floor(nativeEvent.layout.height))}
    >
      {children}
    </Column>
  );
}

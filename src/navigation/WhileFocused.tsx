import { useNavigationState, useRoute } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';

/** Rests a tab that is not the chosen one: a save does not redraw it, and the keyboard cannot reach it. */
export function WhileFocused({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const chosen = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return <Activity mode={chosen ? 'visible' : 'hidden'}>{children}</Activity>;
}

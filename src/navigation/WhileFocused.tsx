import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Hides a tab that is not the chosen one. A browser would otherwise let the keyboard reach it. */
export function WhileFocused({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const chosen = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return <View style={chosen ? styles.shown : styles.hidden}>{children}</View>;
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });

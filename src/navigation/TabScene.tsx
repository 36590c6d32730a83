import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Hides an unselected tab from the keyboard and screen readers. It stays mounted with its effects
 * running, so it goes on following the store, the plan, the language and the keyboard.
 */
export function TabScene({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const selected = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return <View style={selected ? styles.shown : styles.hidden}>{children}</View>;
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });

import { useFocusEffect } from '@react-navigation/native';
import { useStack } from '../../hooks/useStack';

/** Stands in for a screen whose record has been deleted, and leaves it. */
export function Gone() {
  const navigation = useStack();
  useFocusEffect(() => navigation.goBack());
  return null;
}

import { useFocusEffect } from '@react-navigation/native';
import { useStackNavigation } from '#/hooks/useStackNavigation';

/** Stands in for a screen whose record has been deleted, and leaves it. */
export function GoBackIfDeleted() {
  const navigation = useStackNavigation();
  useFocusEffect(() => navigation.goBack());
  return null;
}

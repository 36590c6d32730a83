import { StyleSheet, type ViewStyle } from 'react-native';
import { space, WIDEST_COLUMN } from '../../theme/metrics';

/** The page's column: inside the gutters on a phone, and centred on a tablet. */
export const { column } = StyleSheet.create<{ column: ViewStyle }>({
  column: {
    width: '100%',
    maxWidth: WIDEST_COLUMN,
    marginHorizontal: 'auto',
    paddingHorizontal: space.lg,
  },
});

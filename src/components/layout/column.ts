import { StyleSheet, type ViewStyle } from 'react-native';
import { space, MAX_CONTENT_WIDTH } from '#/theme/metrics';

/** The page's column: inside the gutters on a phone, and centred on a tablet. */
export const { column } = StyleSheet.create<{ column: ViewStyle }>({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    marginHorizontal: 'auto',
    paddingHorizontal: space.lg,
  },
});

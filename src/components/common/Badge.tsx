import { StyleSheet, View } from 'react-native';
import { colors } from '#/theme/colors';
import { radius, space } from '#/theme/metrics';
import { Text } from './Text';

export const Badge = ({ text, reached }: { text: string; reached?: boolean }) => (
  <View style={[styles.pill, reached && styles.reached]}>
    <Text variant="tag" color={reached ? 'onBrown' : 'quiet'}>
      {text}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.wash,
  },
  reached: { backgroundColor: colors.reached },
});

import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { avatarImage } from '#/theme/avatars';
import { radius } from '#/theme/metrics';

/** An avatar on its pastel disc. The child's name is always beside it, so it is not spoken. */
export function Avatar({ avatarId, size }: { avatarId: string; size: number }) {
  const { picture, disc } = avatarImage(avatarId);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: disc }]}>
      <Image source={picture} accessibilityLabel="" style={styles.picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  picture: { width: '72%', height: '72%' },
});

import { Image } from 'expo-image';
import { avatarImage } from '#/theme/avatars';

/** An avatar on its pastel disc. The child's name is always beside it, so it is not spoken. */
export function Avatar({ avatarId, size }: { avatarId: string; size: number }) {
  const { picture, disc } = avatarImage(avatarId);
  return (
    <Image
      source={picture}
      accessibilityLabel=""
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: disc }}
    />
  );
}

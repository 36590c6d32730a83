import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Child } from '#/application/records';
import { avatarImage } from '#/theme/avatars';
import { Row } from './common/Stacks';
import { FitText } from './common/Text';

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

/** A child's picture and name. What stands at the far end moves down before the name has to break. */
export const ChildHeading = ({ child, children }: { child: Child; children?: ReactNode }) => (
  <Row spread style={styles.heading}>
    <Row style={styles.child}>
      <Avatar avatarId={child.avatarId} size={36} />
      <FitText variant="label" heading={2}>
        {child.name}
      </FitText>
    </Row>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  heading: { justifyContent: 'flex-end' },
  child: { flexGrow: 1, flexShrink: 1 },
});

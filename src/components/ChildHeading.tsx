import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Child } from '#/application/records';
import { Avatar } from './Avatar';
import { Row } from './common/Stacks';
import { FitText } from './common/Text';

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

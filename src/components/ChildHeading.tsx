import type { Child } from '#/application/records';
import { Avatar } from './Avatar';
import { Row } from './common/Stacks';
import { Text } from './common/Text';

export const ChildHeading = ({ child }: { child: Child }) => (
  <Row>
    <Avatar avatarId={child.avatarId} size={36} />
    <Text variant="label" heading={2} grow>
      {child.name}
    </Text>
  </Row>
);

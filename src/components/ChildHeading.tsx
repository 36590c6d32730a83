import type { Child } from '../application/records';
import { Row } from './common/Stacks';
import { Text } from './common/Text';
import { Portrait } from './Portrait';

export const ChildHeading = ({ child }: { child: Child }) => (
  <Row>
    <Portrait avatarId={child.avatarId} size={36} />
    <Text variant="label" heading={2} grow>
      {child.name}
    </Text>
  </Row>
);

import type { ReactNode } from 'react';
import { Row } from './Stacks';
import { Text } from './Text';

/** A section's heading, with anything that belongs at its far end. */
export const SectionHeading = ({ title, children }: { title: string; children?: ReactNode }) => (
  <Row spread>
    <Text variant="section" color="quiet" heading={2}>
      {title}
    </Text>
    {children}
  </Row>
);

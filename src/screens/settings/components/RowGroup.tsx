import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '#/components/common/Card';
import { SectionHeading } from '#/components/common/SectionHeading';
import { Column } from '#/components/common/Stacks';
import { space } from '#/theme/metrics';

export const RowGroup = ({
  title,
  after,
  children,
}: {
  title: string;
  after?: ReactNode;
  children: ReactNode;
}) => (
  <Column>
    <SectionHeading title={title} />
    <Card style={styles.group}>{children}</Card>
    {after}
  </Column>
);

const styles = StyleSheet.create({ group: { paddingVertical: space.sm, gap: space.xs } });

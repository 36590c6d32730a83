import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '#/components/common/Card';
import { SectionHeading } from '#/components/common/SectionHeading';
import { Column } from '#/components/common/Stacks';
import { Caption } from '#/components/common/Text';
import { space } from '#/theme/metrics';

interface Props {
  title: string;
  /** What the figures down the right are. */
  measure?: string;
  children: ReactNode;
}

export const BoardSection = ({ title, measure, children }: Props) => (
  <Column>
    <SectionHeading title={title}>
      {measure && <Caption style={styles.measure}>{measure}</Caption>}
    </SectionHeading>
    <Card style={styles.card}>{children}</Card>
  </Column>
);

const styles = StyleSheet.create({ card: { gap: 12 }, measure: { paddingRight: space.md } });

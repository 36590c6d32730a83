import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '#/theme/colors';
import { radius, space } from '#/theme/metrics';
import { Gradient } from './Gradient';
import { PressableBase, type PressableBaseProps } from './PressableBase';
import { Row } from './Stacks';
import { Text } from './Text';

/** A gold card holds a prize, or something that needs a look. */
export const Card = ({ gold, style, ...rest }: ViewProps & { gold?: boolean }) => (
  <View {...rest} style={[styles.card, gold && styles.gold, style]} />
);

export const CardButton = ({ style, ...rest }: PressableBaseProps) => (
  <PressableBase {...rest} style={[styles.card, style]} />
);

export const HeroCard = ({ style, ...rest }: ViewProps) => (
  <Gradient {...rest} tone="hero" style={[styles.hero, style]} />
);

/** A section's heading, with anything that belongs at its far end. */
export const SectionHeading = ({ title, children }: { title: string; children?: ReactNode }) => (
  <Row spread>
    <Text variant="section" color="quiet" heading={2}>
      {title}
    </Text>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: space.md,
    gap: space.sm,
  },
  gold: {
    backgroundColor: colors.paleGold,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineOffset: -1,
    outlineColor: colors.gold,
  },
  hero: { backgroundColor: colors.brown, borderRadius: radius.hero, padding: 20, gap: space.sm },
});

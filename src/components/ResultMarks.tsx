import { StyleSheet, View } from 'react-native';
import { useT } from '#/hooks/useLanguage';
import { colors } from '#/theme/colors';
import { radius } from '#/theme/metrics';
import { Icon } from './common/Icon';
import { Row } from './common/Stacks';
import { Caption, Text } from './common/Text';

/** Fits "▼100". */
export const CHANGE_WIDTH = 38;

interface ChangeProps {
  change: number | undefined;
  /** Keeps its room in a column of figures, even with no change to show. */
  width?: number;
}

/** A rise or a fall since last time, as "▲2". The row around it says the same in words. */
export const ChangeMark = ({ change, width }: ChangeProps) => (
  <Text
    aria-hidden
    variant="tag"
    color={!change ? 'quiet' : change > 0 ? 'reached' : 'error'}
    style={[styles.change, { width }]}
  >
    {change === undefined ? '' : change === 0 ? '=' : (change > 0 ? '▲' : '▼') + Math.abs(change)}
  </Text>
);

/** Marks a row whose result is dated after today. */
export function FutureDateFlag() {
  const t = useT();
  return (
    <Row gap="xs">
      <Icon name="alert-circle" size={16} color="error" />
      <Caption color="error">{t('figures.futureDate')}</Caption>
    </Row>
  );
}

/** The shape of a figure that the free plan does not show. */
export const LockedValue = () => <View style={styles.locked} />;

const styles = StyleSheet.create({
  locked: { width: 34, height: 14, borderRadius: radius.pill, backgroundColor: colors.wash },
  change: { flexShrink: 0, textAlign: 'right' },
});

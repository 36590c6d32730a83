import { StyleSheet, View } from 'react-native';
import { FREE_LIMITS } from '#/application/rules/plan';
import { Card } from '#/components/common/Card';
import { Row } from '#/components/common/Stacks';
import { Caption, Text } from '#/components/common/Text';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { THREE_COLUMNS_WIDTH } from '#/theme/metrics';

const LIMITED = ['children', 'challenges', 'subjects', 'rewards'] as const;

export function PlanTable() {
  const t = useT();
  const { cardWidth, wordZoom } = useBreakpoints();
  const stacked = cardWidth / wordZoom < THREE_COLUMNS_WIDTH;
  const rows = [
    ...LIMITED.map((limit) => ({
      feature: t(`premium.feature.${limit}`),
      free: String(FREE_LIMITS[limit]),
      premium: t('premium.unlimited'),
    })),
    { feature: t('premium.feature.boards'), free: t('premium.no'), premium: t('premium.yes') },
    { feature: t('premium.feature.reportCard'), free: t('premium.no'), premium: t('premium.yes') },
    { feature: t('premium.feature.ads'), free: t('premium.yes'), premium: t('premium.no') },
  ];

  const line = ({ feature, free, premium }: Record<'feature' | 'free' | 'premium', string>) => (
    <Row wrap={stacked} gap="xs">
      <Text variant="tag" style={stacked ? styles.wholeLine : styles.feature}>
        {feature}
      </Text>
      <Caption style={styles.free}>{free}</Caption>
      <Text variant="tag" color="brown" style={styles.premium}>
        {premium}
      </Text>
    </Row>
  );

  return (
    <Card>
      {line({ feature: '', free: t('premium.free'), premium: t('premium.title') })}
      {rows.map((row) => (
        <View key={row.feature} accessible role="group" aria-label={t('premium.compare', row)}>
          {line(row)}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  wholeLine: { width: '100%' },
  feature: { flex: 9, paddingRight: 6 },
  free: { flex: 4 },
  premium: { flex: 6 },
});

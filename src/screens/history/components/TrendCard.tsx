import { StyleSheet, View } from 'react-native';
import type { Trend } from '#/application/rules/trend';
import { Card } from '#/components/common/Card';
import { SectionHeading } from '#/components/common/SectionHeading';
import { Row } from '#/components/common/Stacks';
import { Caption, Text } from '#/components/common/Text';
import { LineChart } from '#/components/LineChart';
import { useT } from '#/hooks/useLanguage';
import { formatChange, formatPercent } from '#/i18n/format';

const Figure = ({ label, value }: { label: string; value: string }) => (
  <View accessible style={styles.figure}>
    <Caption>{label}</Caption>
    <Text variant="title">{value}</Text>
  </View>
);

/** The chart under its three key figures. `name` is "Average" or a subject's. */
export function TrendCard({ name, trend }: { name: string; trend: Trend }) {
  const t = useT();
  return (
    <Card>
      <SectionHeading title={t('history.overTime', { name })} />
      <Row spread>
        <Figure label={t('boards.best')} value={formatPercent(t, trend.best)} />
        <Figure label={t('boards.latest')} value={formatPercent(t, trend.latest.value)} />
        {trend.sinceLast && (
          <Figure label={t('history.change')} value={formatChange(t, trend.sinceLast.value)} />
        )}
      </Row>
      <LineChart name={name} trend={trend} />
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { maxWidth: '100%' } });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Child } from '#/application/records';
import { isFutureDated, type ChallengeSummary } from '#/application/rules/summary';
import type { Place } from '#/application/selectors/boards';
import { Avatar } from '#/components/Avatar';
import { Card, SectionHeading } from '#/components/common/Card';
import { PressableBase } from '#/components/common/PressableBase';
import { Column, Row } from '#/components/common/Stacks';
import { FitText, Text } from '#/components/common/Text';
import { FutureDateFlag } from '#/components/ResultMarks';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useT } from '#/hooks/useLanguage';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { joinWithCommas } from '#/i18n/format';
import { space } from '#/theme/metrics';

export const CROWN = '👑';

interface SectionProps {
  title: string;
  /** What the figures down the right are. */
  measure?: ReactNode;
  children: ReactNode;
}

export const BoardSection = ({ title, measure, children }: SectionProps) => (
  <Column gap="xs">
    <SectionHeading title={title}>
      <View style={styles.measure}>{measure}</View>
    </SectionHeading>
    <Card style={styles.card}>{children}</Card>
  </Column>
);

/** A child's place and picture, at the start of their row. */
export function PlaceAndAvatar({ child, place }: { child: Child; place?: Place }) {
  const { width } = useBreakpoints();
  return (
    <>
      <Text variant="label" center aria-hidden style={styles.place}>
        {place?.crowned ? CROWN : place?.rank}
      </Text>
      {width === 'large' && <Avatar avatarId={child.avatarId} size={36} />}
    </>
  );
}

interface Props {
  title: string;
  figure?: string;
  /** A line each, below the title. */
  details?: string[];
  /** The child and their place, on a board that ranks. */
  child?: Child;
  place?: Place;
  /** The challenge behind the figure, which a tap opens. Without it the row only explains itself. */
  summary: ChallengeSummary | undefined;
  today: number;
}

export function BoardRow({ title, figure, details = [], child, place, summary, today }: Props) {
  const t = useT();
  const navigation = useStackNavigation();
  const misdated = summary && isFutureDated(summary, today);

  const content = (
    <>
      {child && <PlaceAndAvatar child={child} place={place} />}
      <Column gap="none" grow>
        <Row spread>
          <FitText variant="label">{title}</FitText>
          {figure && (
            <Text variant="title" style={styles.figure}>
              {figure}
            </Text>
          )}
        </Row>
        {details.map((line) => (
          <FitText key={line} variant="caption" color="quiet">
            {line}
          </FitText>
        ))}
        {misdated && <FutureDateFlag />}
      </Column>
    </>
  );
  if (!summary) return <View style={styles.row}>{content}</View>;

  const label = joinWithCommas(
    place && t('boards.rank', { rank: place.rank }),
    title,
    figure,
    ...details,
    misdated && t('figures.futureDate'),
  );
  return (
    <PressableBase
      label={label}
      onPress={() => navigation.navigate('ChallengeDetail', { id: summary.challenge.id })}
      style={styles.row}
    >
      {content}
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.sm },
  measure: { flexDirection: 'row', flexShrink: 1, marginLeft: 'auto', paddingRight: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: 6 },
  figure: { marginLeft: 'auto' },
  place: { minWidth: 20, flexShrink: 0 },
});

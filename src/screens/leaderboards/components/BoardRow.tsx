import type { TFunction } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { Place } from '#/application/rules/ranking';
import { Avatar } from '#/components/Avatar';
import { PressableBase } from '#/components/common/PressableBase';
import { Column, Row } from '#/components/common/Stacks';
import { Caption, FitText, Text } from '#/components/common/Text';
import { FutureDateFlag } from '#/components/FutureDateFlag';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { joinWithCommas } from '#/i18n/format';
import { space } from '#/theme/metrics';

export const CROWN = '👑';

export interface BoardRowProps {
  t: TFunction;
  title: string;
  figure?: string;
  /** A line each, below the title. */
  details?: string[];
  /** A change that stands out below the details, in green if it is a rise. */
  highlight?: { text: string; isRise: boolean };
  /** The child's picture and place, on a board that ranks. */
  avatarId?: string;
  place?: Place;
  misdated?: boolean;
  /** What a screen reader is told last, where the row's own text leaves it to the heading. */
  hint?: string;
  /** Without it the row only explains itself. */
  onPress?: () => void;
}

export function BoardRow({
  t,
  title,
  figure,
  details = [],
  highlight,
  avatarId,
  place,
  misdated,
  hint,
  onPress,
}: BoardRowProps) {
  const { width } = useBreakpoints();

  const content = (
    <>
      {avatarId && (
        <Text variant="label" center aria-hidden style={styles.place}>
          {place?.crowned ? CROWN : place?.rank}
        </Text>
      )}
      {avatarId && width !== 'small' && <Avatar avatarId={avatarId} size={36} />}
      <Column gap="none" grow>
        <Row spread>
          <FitText variant="label">{title}</FitText>
          {figure && (
            <Text variant="title" style={styles.figure}>
              {figure}
            </Text>
          )}
        </Row>
        {details.length > 0 && <Caption>{details.join('\n')}</Caption>}
        {highlight && (
          <Text variant="tag" color={highlight.isRise ? 'reached' : 'brown'}>
            {highlight.text}
          </Text>
        )}
        {misdated && <FutureDateFlag />}
      </Column>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  const label = joinWithCommas(
    place && t('boards.rank', { rank: place.rank }),
    title,
    figure,
    ...details,
    highlight?.text,
    misdated && t('figures.futureDate'),
    hint,
  );
  return (
    <PressableBase label={label} onPress={onPress} style={styles.row}>
      {content}
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  figure: { marginLeft: 'auto' },
  place: { minWidth: 20, flexShrink: 0 },
});

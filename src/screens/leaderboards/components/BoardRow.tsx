import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChallengeSummary } from '#/application/rules/summary';
import { Avatar } from '#/components/Avatar';
import { Caption } from '#/components/common/Caption';
import { Emoji } from '#/components/common/Icon';
import { PressableBase } from '#/components/common/PressableBase';
import { Column, Row } from '#/components/common/Stacks';
import { Text } from '#/components/common/Text';
import { useBreakpoints } from '#/hooks/useBreakpoints';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { joinWithCommas } from '#/i18n/format';

interface Props {
  title: string;
  source: string;
  /** The number, and the challenge that the row opens. A row without one only explains itself. */
  result?: { figure: string; summary: ChallengeSummary };
  /** The child and their place, on a board that ranks. */
  avatarId?: string;
  place?: { rank: number; crowned: boolean };
}

export function BoardRow({ title, source, result, avatarId, place }: Props) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { narrow, cramped } = useBreakpoints();

  const content = (
    <Column gap="none">
      <Row>
        {avatarId && (
          <View style={styles.place}>
            {place?.crowned ? (
              <Emoji symbol="👑" size={18} />
            ) : (
              <Text variant="label">{place?.rank}</Text>
            )}
          </View>
        )}
        {avatarId && !cramped && <Avatar avatarId={avatarId} size={40} />}
        <Column gap="none" grow>
          <Text variant="label">{title}</Text>
          {!narrow && <Caption>{source}</Caption>}
        </Column>
        {result && (
          <Text variant="title" style={styles.figure}>
            {result.figure}
          </Text>
        )}
      </Row>
      {narrow && <Caption>{source}</Caption>}
    </Column>
  );
  if (!result) return content;
  const inReadingOrder = narrow ? [result.figure, source] : [source, result.figure];

  return (
    <PressableBase
      label={joinWithCommas(
        place && t('boards.rank', { rank: place.rank }),
        title,
        ...inReadingOrder,
      )}
      onPress={() => navigation.navigate('ChallengeDetail', { id: result.summary.challenge.id })}
    >
      {content}
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  place: { minWidth: 24, alignItems: 'center' },
  figure: { flexShrink: 0 },
});

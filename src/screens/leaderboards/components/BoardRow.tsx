import { StyleSheet, View } from 'react-native';
import type { Standing } from '../../../application/rules/standing';
import { Emoji } from '../../../components/common/Glyph';
import { Note } from '../../../components/common/Note';
import { Column, Row } from '../../../components/common/Stacks';
import { Tap } from '../../../components/common/Tap';
import { Text } from '../../../components/common/Text';
import { Portrait } from '../../../components/Portrait';
import { useRoom } from '../../../hooks/useRoom';
import { useStack } from '../../../hooks/useStack';
import { useWords } from '../../../hooks/useWords';
import { spoken } from '../../../i18n/phrases';

interface Props {
  title: string;
  source: string;
  /** The number, and the challenge that the row opens. A row without one only explains itself. */
  result?: { figure: string; standing: Standing };
  /** The child and their place, on a board that ranks. */
  avatarId?: string;
  place?: { rank: number; crowned: boolean };
}

export function BoardRow({ title, source, result, avatarId, place }: Props) {
  const t = useWords();
  const navigation = useStack();
  const { narrow, cramped } = useRoom();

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
        {avatarId && !cramped && <Portrait avatarId={avatarId} size={40} />}
        <Column gap="none" grow>
          <Text variant="label">{title}</Text>
          {!narrow && <Note>{source}</Note>}
        </Column>
        {result && (
          <Text variant="title" style={styles.figure}>
            {result.figure}
          </Text>
        )}
      </Row>
      {narrow && <Note>{source}</Note>}
    </Column>
  );
  if (!result) return content;
  const inReadingOrder = narrow ? [result.figure, source] : [source, result.figure];

  return (
    <Tap
      label={spoken(place && t('boards.rank', { rank: place.rank }), title, ...inReadingOrder)}
      onPress={() => navigation.navigate('ChallengeDetail', { id: result.standing.challenge.id })}
    >
      {content}
    </Tap>
  );
}

const styles = StyleSheet.create({
  place: { minWidth: 24, alignItems: 'center' },
  figure: { flexShrink: 0 },
});

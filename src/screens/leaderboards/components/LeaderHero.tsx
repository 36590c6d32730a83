import { StyleSheet, View } from 'react-native';
import type { Headline } from '#/application/selectors/boards';
import { Avatar } from '#/components/Avatar';
import { HeroCard } from '#/components/common/Card';
import { Emoji } from '#/components/common/Icon';
import { Column, Row } from '#/components/common/Stacks';
import { Caption, FitText, Text } from '#/components/common/Text';
import { useT } from '#/hooks/useLanguage';
import { formatChange, formatPercent } from '#/i18n/format';
import { formatSource } from '../formatBoards';
import { CROWN } from './BoardRow';

/** The family's leader, or its latest result while no one is crowned. */
export function LeaderHero({
  headline: { kind, entry, tiedWith },
  today,
}: {
  headline: Headline;
  today: number;
}) {
  const t = useT();
  const leaders = [entry.child, ...tiedWith];
  const improved = kind === 'mostImproved';
  return (
    <HeroCard>
      <Row spread>
        <Row wrap style={styles.avatars}>
          {leaders.map(({ id, avatarId }) => (
            <View key={id}>
              <Avatar avatarId={avatarId} size={60} />
              {kind !== 'latest' && (
                <View style={styles.crown}>
                  <Emoji symbol={CROWN} size={22} />
                </View>
              )}
            </View>
          ))}
        </Row>
        <View accessible style={styles.figure}>
          <Text variant="display" color="onBrown">
            {(improved ? formatChange : formatPercent)(t, entry.value)}
          </Text>
          <Caption color="onBrown">{t(improved ? 'boards.sinceLast' : 'figures.average')}</Caption>
        </View>
      </Row>
      <Column gap="none">
        {leaders.map(({ id, name }) => (
          <FitText key={id} variant="title" color="onBrown">
            {name}
          </FitText>
        ))}
        <Text variant="label" color="gold">
          {t(`boards.headline.${kind}`)}
        </Text>
        <Caption color="onBrown">
          {tiedWith.length > 0 ? t('boards.tied') : formatSource(t, entry.summary, today)}
        </Caption>
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  avatars: { flexShrink: 1 },
  crown: { position: 'absolute', top: -15, left: -5, transform: [{ rotate: '-25deg' }] },
  figure: { alignItems: 'flex-end', maxWidth: '100%' },
});

import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Child } from '#/application/records';
import { subjectNameIn } from '#/application/rules/subjectNames';
import type { Profile } from '#/application/selectors/family';
import { selectSubjectPreviews } from '#/application/selectors/subjectBoards';
import { HeroCard } from '#/components/common/Card';
import { Icon } from '#/components/common/Icon';
import { Row } from '#/components/common/Stacks';
import { Caption, FitText, Text } from '#/components/common/Text';
import { LockedValue } from '#/components/ResultMarks';
import { useLanguage, useT } from '#/hooks/useLanguage';
import { space } from '#/theme/metrics';
import { BoardSection } from './BoardRow';

// The Premium boards' shape on the free plan. They are given names only, so they have no value to leak.

type PremiumBoard = 'family' | 'subjects';

/** What a Premium board answers. */
function BoardOffer({ board }: { board: PremiumBoard }) {
  const t = useT();
  return (
    <HeroCard>
      <Text variant="title" color="onBrown" heading={2}>
        {t(`boards.${board}`)}
      </Text>
      <Caption color="onBrown">{t(`boards.${board}Offer`)}</Caption>
    </HeroCard>
  );
}

interface Props {
  title: string;
  names: string[];
  /** Which of the two is a subject's name, to be shown in the app's language. */
  subjectIn?: 'title' | 'names';
}

function LockedBoard({ title, names, subjectIn }: Props) {
  const t = useT();
  const language = useLanguage();
  return (
    <BoardSection
      title={subjectIn === 'title' ? subjectNameIn(language, title) : title}
      measure={<Caption>{t('rewardState.locked')}</Caption>}
    >
      {names.map((name, index) => (
        <Row key={index} style={styles.row}>
          <Icon name="lock-closed" size={16} color="quiet" />
          <FitText variant="label" grow>
            {subjectIn === 'names' ? subjectNameIn(language, name) : name}
          </FitText>
          <LockedValue />
        </Row>
      ))}
    </BoardSection>
  );
}

export function lockedBlocks(t: TFunction, board: PremiumBoard, family: Profile[]): ReactElement[] {
  const namesOf = (rows: { child: Child }[]) => rows.map(({ child }) => child.name);
  const offer = <BoardOffer key="offer" board={board} />;
  if (board === 'family') {
    const sections = ['topScorer', 'mostImproved'] as const;
    return [
      offer,
      ...sections.map((key) => (
        <LockedBoard key={key} title={t(`boards.${key}`)} names={namesOf(family)} />
      )),
    ];
  }
  const { shared, own } = selectSubjectPreviews(family);
  return [
    offer,
    ...shared.map(({ name, rows }) => (
      <LockedBoard key={`locked:${name}`} title={name} names={namesOf(rows)} subjectIn="title" />
    )),
    ...own.map(({ child, rows, sharesAny }) => (
      <LockedBoard
        key={`lockedChild:${child.id}`}
        title={t(sharesAny ? 'boards.otherSubjects' : 'boards.ownSubjects', { name: child.name })}
        names={rows.map(({ name }) => name)}
        subjectIn="names"
      />
    )),
  ];
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });

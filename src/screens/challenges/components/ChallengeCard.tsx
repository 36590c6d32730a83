import { memo } from 'react';
import type { Standing } from '../../../application/rules/standing';
import { useStack } from '../../../hooks/useStack';
import { useWords } from '../../../hooks/useWords';
import { dotted, sayDate, sayMarked, sayPercent, sayPoints, spoken } from '../../../i18n/phrases';
import { Bar } from '../../../components/common/Bar';
import { CardButton } from '../../../components/common/Card';
import { Note } from '../../../components/common/Note';
import { Pill } from '../../../components/common/Pill';
import { Column, Row } from '../../../components/common/Stacks';
import { Text } from '../../../components/common/Text';

export const ChallengeCard = memo(function ChallengeCard({ standing }: { standing: Standing }) {
  const t = useWords();
  const navigation = useStack();
  const { id, title, category, status } = standing.challenge;
  const about = dotted(
    t(`category.${category}`),
    status === 'finished' ? sayDate(t, standing.date) : sayMarked(t, standing),
  );
  const points = sayPoints(t, standing);
  const percent = sayPercent(t, standing.progress);

  return (
    <CardButton
      label={spoken(title, t(`status.${status}`), about, points, percent)}
      onPress={() =>
        navigation.navigate(status === 'draft' ? 'ChallengeEditor' : 'ChallengeDetail', { id })
      }
    >
      <Column gap="none">
        <Row spread>
          <Text variant="label">{title}</Text>
          <Pill text={t(`status.${status}`)} reached={status === 'goal_reached'} />
        </Row>
        <Note>{about}</Note>
      </Column>
      <Bar percent={standing.progress} tone={standing.reached ? 'reached' : 'brown'} />
      <Row spread>
        <Note>{points}</Note>
        <Note>{percent}</Note>
      </Row>
    </CardButton>
  );
});

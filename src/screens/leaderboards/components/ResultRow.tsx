import { isFutureDated, type ChallengeSummary } from '#/application/rules/summary';
import { useStackNavigation } from '#/hooks/useStackNavigation';
import { BoardRow, type BoardRowProps } from './BoardRow';

interface Props extends Omit<BoardRowProps, 'misdated' | 'onPress'> {
  summary: ChallengeSummary | undefined;
  today: number;
}

/** A board's row that opens the challenge behind its figure, if there is one. */
export function ResultRow({ summary, today, ...row }: Props) {
  const navigation = useStackNavigation();
  return (
    <BoardRow
      {...row}
      misdated={summary && isFutureDated(summary, today)}
      onPress={
        summary && (() => navigation.navigate('ChallengeDetail', { id: summary.challenge.id }))
      }
    />
  );
}

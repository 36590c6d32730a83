import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import type { ChallengeList } from '#/application/selectors/challengeList';
import { selectRunning, type Profile } from '#/application/selectors/family';

type ChallengesRoute = RouteProp<{ Challenges: { list: ChallengeList } | undefined }>;

const runningIds = (family: Profile[]) =>
  selectRunning(family).map(({ summary }) => summary.challenge.id);

/**
 * The list on show. Besides the chips, another screen may name it in the route, and a challenge that
 * starts running, from wherever, brings Active up so that it can be seen.
 */
export function useChallengeList(family: Profile[]) {
  const { params } = useRoute<ChallengesRoute>();
  const [list, setList] = useState(params?.list ?? 'active');
  const [seen, setSeen] = useState({ params, family });

  if (seen.params !== params || seen.family !== family) {
    setSeen({ params, family });
    const known = new Set(runningIds(seen.family));
    if (params && params !== seen.params) setList(params.list);
    else if (runningIds(family).some((id) => !known.has(id))) setList('active');
  }
  return [list, setList] as const;
}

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
  const [redirects, setRedirects] = useState(0);

  function redirectTo(next: ChallengeList) {
    if (next === list) return;
    setList(next);
    setRedirects(redirects + 1);
  }

  if (seen.params !== params || seen.family !== family) {
    setSeen({ params, family });
    const known = new Set(runningIds(seen.family));
    if (params && params !== seen.params) redirectTo(params.list);
    else if (runningIds(family).some((id) => !known.has(id))) redirectTo('active');
  }
  // The chips are at the top already. As a key, the count starts any other switch there too.
  return { list, setList, listKey: redirects };
}

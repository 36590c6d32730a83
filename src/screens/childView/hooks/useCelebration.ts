import { useEffect, useState } from 'react';
import { selectUncelebrated } from '#/application/selectors/childView';
import type { Profile } from '#/application/selectors/family';
import { useServices } from '#/hooks/useStore';

/** By now the child has seen the confetti. If the app is closed sooner, it plays again. */
const SEEN_AFTER_MS = 1500;

/** The goals that this visit celebrates. They are stored as celebrated once seen, or on leaving. */
export function useCelebration(profile: Profile) {
  const { store } = useServices();
  const [goals] = useState(() => selectUncelebrated(profile));

  useEffect(() => {
    let challengeIds = goals.map((goal) => goal.challenge.id);
    function markSeen() {
      if (challengeIds.length > 0)
        void store.dispatch({ type: 'childView/celebrate', challengeIds });
      challengeIds = [];
    }
    const timer = setTimeout(markSeen, SEEN_AFTER_MS);
    return () => {
      clearTimeout(timer);
      markSeen();
    };
  }, [goals, store]);

  return goals;
}

import { useEffect, useState } from 'react';
import { selectUncelebrated } from '#/application/selectors/childView';
import type { Profile } from '#/application/selectors/family';
import { useServices } from '#/hooks/useServices';

/** The goals that this visit celebrates. They are stored as celebrated at once, so it happens once. */
export function useCelebration(profile: Profile) {
  const { store } = useServices();
  const [goals] = useState(() => selectUncelebrated(profile).map(({ challenge }) => challenge));

  useEffect(() => {
    if (goals.length === 0) return;
    const timer = setTimeout(() =>
      store.dispatch({ type: 'childView/celebrate', challengeIds: goals.map((goal) => goal.id) }),
    );
    return () => clearTimeout(timer);
  }, [goals, store]);

  return goals;
}

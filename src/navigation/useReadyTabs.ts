import { useEffect } from 'react';
import { fetchTheRest } from './later';
import { TAB_ICONS } from './routes';

const AFTER_FIRST_SCREEN_MS = 100;

/** Once Family is on screen, has the other tabs drawn out of sight, in React's idle time. */
export function useReadyTabs(preload: (name: string) => void) {
  useEffect(() => {
    let mounted = true;
    const timer = setTimeout(async () => {
      await fetchTheRest();
      if (mounted) Object.keys(TAB_ICONS).forEach((name) => preload(name));
    }, AFTER_FIRST_SCREEN_MS);
    return () => {
      mounted = false;
      clearTimeout(timer);
    };
  }, [preload]);
}

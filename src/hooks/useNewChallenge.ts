import { familyUsage } from '#/application/rules/plan';
import { useWithinLimit } from './usePremiumOffer';
import { useStackNavigation } from './useStackNavigation';
import { useRecords } from './useStore';

/** Opens the editor on a new challenge, blank or filled from another. */
export function useNewChallenge() {
  const navigation = useStackNavigation();
  const withinLimit = useWithinLimit('challenges', familyUsage(useRecords()).challenges);
  return (params: { repeatId?: string } = {}) =>
    withinLimit(() => navigation.navigate('ChallengeEditor', params));
}

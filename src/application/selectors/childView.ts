import type { State } from '../records';
import { selectProfile, type Profile } from './family';

/** The child whose view is open. While there is one, no parent screen can be reached. */
export const selectViewingChild = ({ records, settings }: State) =>
  selectProfile(records, settings.childViewChildId);

/** The rewards of running challenges, then those earned in finished ones. */
export const selectGallery = ({ running, finished }: Profile) => [
  ...running.flatMap(({ rewards }) => rewards),
  ...finished.flatMap(({ rewards }) => rewards.filter((reward) => reward.unlockedAt)),
];

/** Goals that were reached and have had no confetti yet. */
export const selectUncelebrated = ({ running, finished }: Profile) =>
  [...running, ...finished].filter(({ reached, challenge }) => reached && !challenge.confettiShown);

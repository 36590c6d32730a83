import { isHabit } from '../catalogue';
import { daysBetween } from './dates';
import type { ChallengeSummary } from './summary';

const MIN_DAYS_BETWEEN_PAPERS = 3;

/** Whether changed marks could be the next paper's: every mark is in, and none is recent. */
export const mayBeNextPaper = ({ challenge, lines }: ChallengeSummary, today: number) =>
  !isHabit(challenge.category) &&
  lines.every(
    ({ entry }) => entry && daysBetween(entry.enteredAt, today) >= MIN_DAYS_BETWEEN_PAPERS,
  );

import { isHabit } from '../catalogue';
import { daysBetween } from './dates';
import { lastEntryTime, type ChallengeSummary } from './summary';

const MIN_DAYS_BETWEEN_PAPERS = 3;

const isOldPaper = (summary: ChallengeSummary, today: number) =>
  !isHabit(summary.challenge.category) &&
  daysBetween(lastEntryTime(summary), today) >= MIN_DAYS_BETWEEN_PAPERS;

/** Whether any changed mark could be the next paper's: every mark is in, and none is recent. */
export const mayBeNextPaper = (summary: ChallengeSummary, today: number) =>
  !summary.partial && isOldPaper(summary, today);

/** With an absence a paper is never fully marked, so there it takes a change of all its marks. */
export const looksLikeNextPaper = (
  before: ChallengeSummary,
  after: ChallengeSummary,
  today: number,
) =>
  isOldPaper(before, today) &&
  (!before.partial ||
    (before.marked > 1 &&
      before.lines.every(
        ({ entry }, index) => !entry || entry.mark !== after.lines[index]?.entry?.mark,
      )));

/** A challenge that was finished and opened again, which a parent does to correct it. */
export const wasReopened = ({ challenge }: ChallengeSummary) => challenge.finishedAt !== undefined;

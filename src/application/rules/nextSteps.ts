import { isHabit } from '../catalogue';
import { isOutOfReach } from './need';
import { isRunning, type ChallengeSummary } from './summary';

export type Step = 'enterMarks' | 'showToChild' | 'finish' | 'changeGoal' | 'repeat' | 'reopen';

function mainSteps({ challenge, reached, partial }: ChallengeSummary): Step[] {
  const first = reached ? 'showToChild' : 'enterMarks';
  if (partial) return [first];
  // A count can still grow, while a missed exam only waits to be finished.
  return reached || isHabit(challenge.category) ? [first, 'finish'] : ['finish'];
}

/** What a parent can do with a challenge: the likely next steps, the likeliest first, and the rest. */
export function nextSteps(summary: ChallengeSummary): { main: Step[]; other: Step[] } {
  if (!isRunning(summary.challenge)) return { main: ['repeat'], other: ['reopen'] };
  const main = mainSteps(summary);
  const all: Step[] = [
    'enterMarks',
    ...(isOutOfReach(summary) ? (['changeGoal'] as const) : []),
    'finish',
    'repeat',
  ];
  return { main, other: all.filter((step) => !main.includes(step)) };
}

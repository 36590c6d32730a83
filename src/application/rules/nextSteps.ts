import { isOutOfReach } from './need';
import { awaitsCelebration, isRunning, isWhole, type ChallengeSummary } from './summary';

export type Step =
  | 'enterMarks'
  | 'correctMarks'
  | 'showToChild'
  | 'finish'
  | 'changeGoal'
  | 'changeDate'
  | 'edit'
  | 'repeat'
  | 'reopen'
  | 'remove';

function mainSteps(summary: ChallengeSummary, today: number): Step[] {
  const { challenge, reached } = summary;
  if (!isRunning(challenge))
    return awaitsCelebration(summary, today) ? ['showToChild', 'correctMarks'] : ['correctMarks'];
  if (isWhole(summary)) return reached ? ['showToChild', 'finish'] : ['finish', 'enterMarks'];
  return reached ? ['showToChild', 'enterMarks'] : ['enterMarks', 'finish'];
}

/** What a parent can do with a challenge: at most two next steps, the likelier first, and the rest. */
export function nextSteps(summary: ChallengeSummary, today: number) {
  const main = mainSteps(summary, today);
  const changeGoal: Step[] = isOutOfReach(summary) ? ['changeGoal'] : [];
  const all: Step[] = isRunning(summary.challenge)
    ? ['enterMarks', 'finish', ...changeGoal, 'edit', 'repeat', 'remove']
    : ['repeat', 'changeDate', 'reopen', 'remove'];
  return { main, more: all.filter((step) => !main.includes(step)) };
}

import { removesChildren, type Action, type Context, type Outcome } from './actions';
import { deleteChallenge, reopenChallenge, saveChallenge } from './handlers/challenges';
import { deleteChild, saveChild } from './handlers/children';
import { answerGate, celebrate, openChildView, unlockGate } from './handlers/childView';
import { finishChallenge, setResultDate } from './handlers/finish';
import { saveMarks, saveMarksAsNext } from './handlers/marks';
import { giveRewards, saveRewards, setRewardsGiven } from './handlers/rewards';
import {
  chooseLanguage,
  putOffBackup,
  recordBackup,
  recordPlan,
  replaceRecords,
} from './handlers/settings';
import type { State } from './records';
import { fail } from './result';
import { isChildViewing } from './rules/gate';

export function reduce(state: State, action: Action, context: Context): Outcome {
  // One that was waiting behind a slow write could take the viewing child, and the gate, away.
  if (removesChildren(action) && isChildViewing(state)) return fail({ kind: 'childViewing' });

  switch (action.type) {
    case 'child/save':
      return saveChild(state, action, context);
    case 'child/delete':
      return deleteChild(state, action, context);
    case 'challenge/save':
      return saveChallenge(state, action, context);
    case 'challenge/finish':
      return finishChallenge(state, action, context);
    case 'challenge/setDate':
      return setResultDate(state, action, context);
    case 'challenge/reopen':
      return reopenChallenge(state, action, context);
    case 'challenge/delete':
      return deleteChallenge(state, action, context);
    case 'marks/save':
      return saveMarks(state, action, context);
    case 'marks/saveAsNext':
      return saveMarksAsNext(state, action, context);
    case 'rewards/setGiven':
      return setRewardsGiven(state, action, context);
    case 'rewards/give':
      return giveRewards(state, action, context);
    case 'rewards/save':
      return saveRewards(state, action, context);
    case 'childView/open':
      return openChildView(state, action, context);
    case 'childView/celebrate':
      return celebrate(state, action, context);
    case 'childView/answer':
      return answerGate(state, action, context);
    case 'childView/unlock':
      return unlockGate(state, action, context);
    case 'plan/record':
      return recordPlan(state, action, context);
    case 'language/choose':
      return chooseLanguage(state, action, context);
    case 'backup/record':
      return recordBackup(state, action, context);
    case 'backup/putOff':
      return putOffBackup(state, action, context);
    case 'records/replace':
      return replaceRecords(state, action, context);
  }
}

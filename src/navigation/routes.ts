import type { NavigatorScreenParams } from '@react-navigation/native';
import type { CategoryFilter } from '#/application/rules/categoryFilter';
import type { ChallengeList } from '#/application/selectors/challengeList';
import type { TabId } from '#/components/layout/Header';
import type { PremiumParams } from '#/hooks/usePremiumOffer';

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ChildForm: { id?: string };
  /** With `id` it edits that challenge; with `repeatId` it starts a new one filled from that one. */
  ChallengeEditor: { id?: string; repeatId?: string; focus?: 'goalPoint' };
  /** `moment` is a save that reached the goal, and the progress from which the bar then fills. */
  ChallengeDetail: { id: string; moment?: { savedAt: number; from: number } };
  EnterMarks: { id: string };
  EditRewards: { id: string };
  /** With `subject` it is the child's line in that subject. `filter` is the chosen chip. */
  History: { childId: string; subject?: string; filter?: CategoryFilter };
  Premium: PremiumParams;
  ChildView: undefined;
};

export type TabRoutes = Record<Exclude<TabId, 'Challenges'>, undefined> & {
  Challenges: { list: ChallengeList } | undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

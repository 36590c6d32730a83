import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Limit } from '#/application/rules/plan';
import type { TabId } from '#/theme/tabIcons';

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ChildForm: { id?: string };
  /** With `id` it edits that challenge; with `repeatId` it starts a new one filled from that one. */
  ChallengeEditor: { id?: string; repeatId?: string; focus?: 'goalPoint' };
  /** `moment` is a save that reached the goal, and the progress from which the bar then fills. */
  ChallengeDetail: { id: string; moment?: { savedAt: number; from: number } };
  EnterMarks: { id: string };
  EditRewards: { id: string };
  History: { childId: string };
  Premium: { reason?: Limit | 'boards' };
  ChildView: undefined;
};

export type TabRoutes = Record<Exclude<TabId, 'Challenges'>, undefined> & {
  Challenges: { list: 'active' | 'past' } | undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

import type { Limit } from '../application/rules/plan';

export type StackRoutes = {
  Tabs: undefined;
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

export const TAB_ICONS = {
  Family: 'people',
  Challenges: 'flag',
  Leaderboards: 'trophy',
  Settings: 'settings',
} as const;

export type TabRoutes = Record<keyof typeof TAB_ICONS, undefined>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

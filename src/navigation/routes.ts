import type { Limit } from '../application/rules/plan';

export type StackRoutes = {
  Tabs: undefined;
  ChildForm: { id?: string };
  /** With `id` it edits that challenge; with `repeatId` it starts a new one filled from that one. */
  ChallengeEditor: { id?: string; repeatId?: string; focus?: 'goalPoint' };
  /** `fillFrom` is the progress from which the bar fills, for a goal that was reached just now. */
  ChallengeDetail: { id: string; fillFrom?: number };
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

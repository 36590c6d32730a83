import type { Category } from '#/application/catalogue';
import type { ChallengeDraft } from '#/application/forms/challengeDraft';
import type { MarksDraft } from '#/application/forms/marksForm';
import type { TabId } from '#/components/layout/Header';
import type { PremiumParams } from '#/hooks/usePremiumOffer';

export type StackRoutes = {
  Tabs: undefined;
  ChildForm: { id?: string };
  /** With `id` it edits that challenge; with `repeatId` it starts a new one filled from that one. */
  ChallengeEditor: { id?: string; repeatId?: string; focus?: 'goalPoint'; draft?: ChallengeDraft };
  /** `justReached` is a save that reached the goal, and the progress from which the bar then fills. */
  ChallengeDetail: { id: string; justReached?: { savedAt: number; from: number } };
  /** `focusId` is the subject to start at. A form's `draft` is what it held when the app was ended. */
  EnterMarks: { id: string; focusId?: string; draft?: MarksDraft };
  EditRewards: { id: string };
  /** With `subject` it is the child's line in that subject. */
  History: { childId: string; subject?: string; category?: Category };
  RewardsToGive: undefined;
  Premium: PremiumParams;
  ChildView: undefined;
};

export type TabRoutes = Record<TabId, undefined>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

// Every screen but the first. A browser fetches these as one chunk, after Family is drawn.
export { ChallengesScreen } from '#/screens/challenges/ChallengesScreen';
export { ChildFormScreen } from '#/screens/childForm/ChildFormScreen';
export { ChildViewScreen } from '#/screens/childView/ChildViewScreen';
export { ChallengeDetailScreen } from '#/screens/detail/ChallengeDetailScreen';
export { ChallengeEditorScreen } from '#/screens/editor/ChallengeEditorScreen';
export { HistoryScreen } from '#/screens/history/HistoryScreen';
export { LeaderboardsScreen } from '#/screens/leaderboards/LeaderboardsScreen';
export { EnterMarksScreen } from '#/screens/marks/EnterMarksScreen';
export { PremiumScreen } from '#/screens/premium/PremiumScreen';
export { EditRewardsScreen } from '#/screens/rewards/EditRewardsScreen';
export { RewardsToGiveScreen } from '#/screens/rewards/RewardsToGiveScreen';
export { SettingsScreen } from '#/screens/settings/SettingsScreen';

export const TAB_ICONS = {
  Family: 'people',
  Challenges: 'flag',
  Leaderboards: 'trophy',
  Settings: 'settings',
} as const;

export type TabId = keyof typeof TAB_ICONS;

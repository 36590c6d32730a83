export const CATEGORIES = [
  'term_test',
  'scholarship',
  'ol',
  'al',
  'reading',
  'chores',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

/** Reading and chores are tallied day by day, where an exam's mark arrives once. */
export const isHabit = (category: Category) => category === 'reading' || category === 'chores';

export const LANGUAGES = ['en', 'si', 'ta'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_AVATAR = 'avatar-01';
export const AVATAR_IDS = Array.from(
  { length: 24 },
  (_, index) => `avatar-${String(index + 1).padStart(2, '0')}`,
);

export const DEFAULT_REWARD_ICON = '🎁';
// prettier-ignore
export const REWARD_ICONS = [
  DEFAULT_REWARD_ICON, '🚲', '🍦', '🍕', '🍫', '🎂', '🏖️', '🚂', '🐘', '🎡', '🎬', '🎮',
  '📚', '🎨', '🎸', '🏏', '⚽', '🏊', '🧸', '🧩', '👟', '👗', '⌚', '💰',
];

/** Rewards offered in one tap. Their titles are in the locale files. */
export const REWARD_PRESETS = [
  { id: 'iceCream', icon: '🍦' },
  { id: 'storyBook', icon: '📚' },
  { id: 'beachDay', icon: '🏖️' },
  { id: 'bicycle', icon: '🚲' },
  { id: 'pocketMoney', icon: '💰' },
] as const;

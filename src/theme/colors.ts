export const colors = {
  page: '#DDD0C2',
  bar: '#E9DFD4',
  frostedBar: 'rgba(233, 223, 212, 0.92)',
  card: '#F4ECE3',
  field: '#FBF7F2',
  fieldBorder: '#80624B',
  text: '#1E130E',
  quiet: '#5A493C',
  brown: '#6B3F22',
  deepBrown: '#432617',
  onBrown: '#F4ECE3',
  gold: '#E9B44C',
  star: '#C77D00',
  paleGold: '#FBEBC8',
  reached: '#1F6135',
  error: '#8F2A1E',
  wash: 'rgba(30, 19, 14, 0.1)',
  washOnBrown: 'rgba(244, 236, 227, 0.22)',
  scrim: 'rgba(30, 19, 14, 0.55)',
} as const;

export const gradients = {
  hero: [colors.brown, colors.deepBrown],
  brown: ['#9A5B0B', colors.brown],
  gold: [colors.gold, '#F6D488'],
  reached: ['#2E8048', colors.reached],
} as const;

export const avatarDiscs = ['#D8F3D0', '#FFE3B3', '#CFE8FA', '#FBD9E3', '#E4DBFA'];

/** The ring around a child's avatar, level by level. */
export const levelColors = [
  '#F4ECE3',
  '#2FB45A',
  '#22C7D6',
  '#3B82F6',
  '#B07CFF',
  '#FF6FA5',
  '#FF7A2E',
  '#FFD23F',
];

export const confettiColors = ['#E9B44C', '#E8590C', '#E03177', '#2FB45A', '#3B82F6', '#9B5CF6'];

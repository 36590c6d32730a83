import type { FontSource } from 'expo-font';

/** What the first screen needs in any language. */
export const LATIN_FONTS = {
  'Inter-400': require('../../assets/fonts/Inter_400Regular.ttf'),
  'Inter-500': require('../../assets/fonts/Inter_500Medium.ttf'),
  'Inter-600': require('../../assets/fonts/Inter_600SemiBold.ttf'),
  'Inter-700': require('../../assets/fonts/Inter_700Bold.ttf'),
  Ionicons: require('../../assets/fonts/Ionicons.ttf'),
} satisfies Record<string, FontSource>;

export const INDIC_FONTS = {
  'Sinhala-400': require('../../assets/fonts/NotoSansSinhala_400Regular.ttf'),
  'Sinhala-600': require('../../assets/fonts/NotoSansSinhala_600SemiBold.ttf'),
  'Tamil-400': require('../../assets/fonts/NotoSansTamil_400Regular.ttf'),
  'Tamil-600': require('../../assets/fonts/NotoSansTamil_600SemiBold.ttf'),
} satisfies Record<string, FontSource>;

export type Weight = 400 | 500 | 600 | 700;

/** Each language's font for a weight. Android needs one family name a weight. */
export function familiesFor(weight: Weight) {
  const nearest = weight < 600 ? 400 : 600;
  return { en: `Inter-${weight}`, si: `Sinhala-${nearest}`, ta: `Tamil-${nearest}` };
}

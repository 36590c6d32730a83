import { isHabit, type Category, type Language } from './catalogue';

export interface KnownSubject extends Record<Language, string> {
  aliases?: string[];
  /** A task's usual target, where the general one would not suit it. */
  target?: number;
  /** A task's emoji, for a child who cannot read yet. */
  picture?: string;
}

/** The subjects and tasks that the editor offers, as each language's schools and homes name them. */
export const KNOWN_SUBJECTS = {
  maths: { en: 'Maths', si: 'ගණිතය', ta: 'கணிதம்', aliases: ['Math', 'Mathematics'] },
  english: { en: 'English', si: 'ඉංග්‍රීසි', ta: 'ஆங்கிலம்' },
  science: { en: 'Science', si: 'විද්‍යාව', ta: 'விஞ்ஞானம்', aliases: ['அறிவியல்'] },
  sinhala: { en: 'Sinhala', si: 'සිංහල', ta: 'சிங்களம்', aliases: ['Sinhalese'] },
  tamil: { en: 'Tamil', si: 'දෙමළ', ta: 'தமிழ்', aliases: ['දෙමල'] },
  history: { en: 'History', si: 'ඉතිහාසය', ta: 'வரலாறு' },
  ict: { en: 'ICT', si: 'තොරතුරු තාක්ෂණය', ta: 'தகவல் தொழில்நுட்பம்', aliases: ['I.C.T', 'I.C.T.'] },
  religion: { en: 'Religion', si: 'ආගම', ta: 'சமயம்' },
  geography: { en: 'Geography', si: 'භූගෝල විද්‍යාව', ta: 'புவியியல்' },
  art: { en: 'Art', si: 'චිත්‍ර', ta: 'சித்திரம்' },
  commerce: { en: 'Commerce', si: 'වාණිජ්‍යය', ta: 'வர்த்தகம்' },
  civics: { en: 'Civics', si: 'පුරවැසි අධ්‍යාපනය', ta: 'குடியியல்' },
  music: { en: 'Music', si: 'සංගීතය', ta: 'சங்கீதம்' },
  dancing: { en: 'Dancing', si: 'නර්තනය', ta: 'நடனம்' },
  health: { en: 'Health', si: 'සෞඛ්‍යය', ta: 'சுகாதாரம்' },
  paperOne: { en: 'Paper I', si: 'I පත්‍රය', ta: 'வினாத்தாள் I' },
  paperTwo: { en: 'Paper II', si: 'II පත්‍රය', ta: 'வினாத்தாள் II' },
  combinedMaths: { en: 'Combined Maths', si: 'සංයුක්ත ගණිතය', ta: 'இணைந்த கணிதம்' },
  physics: { en: 'Physics', si: 'භෞතික විද්‍යාව', ta: 'பௌதிகவியல்' },
  chemistry: { en: 'Chemistry', si: 'රසායන විද්‍යාව', ta: 'இரசாயனவியல்' },
  biology: { en: 'Biology', si: 'ජීව විද්‍යාව', ta: 'உயிரியல்' },
  accounting: { en: 'Accounting', si: 'ගිණුම්කරණය', ta: 'கணக்கீடு' },
  business: { en: 'Business Studies', si: 'ව්‍යාපාර අධ්‍යයනය', ta: 'வணிகக் கல்வி' },
  economics: { en: 'Economics', si: 'ආර්ථික විද්‍යාව', ta: 'பொருளியல்' },
  pages: { en: 'Pages', si: 'පිටු', ta: 'பக்கங்கள்', target: 100, picture: '📖' },
  books: { en: 'Books', si: 'පොත්', ta: 'புத்தகங்கள்', target: 3, picture: '📚' },
  readAloud: { en: 'Read aloud', si: 'හඬ නඟා කියවීම', ta: 'உரத்து வாசித்தல்', picture: '🗣️' },
  makeBed: { en: 'Make bed', si: 'ඇඳ සකස් කිරීම', ta: 'படுக்கை மடித்தல்', picture: '🛏️' },
  washDishes: { en: 'Wash dishes', si: 'පිඟන් සේදීම', ta: 'பாத்திரம் கழுவுதல்', picture: '🍽️' },
  sweep: { en: 'Sweep', si: 'අතුගෑම', ta: 'வீடு கூட்டுதல்', picture: '🧹' },
  waterPlants: {
    en: 'Water plants',
    si: 'පැළවලට වතුර දැමීම',
    ta: 'செடிக்கு நீர் ஊற்றுதல்',
    picture: '🌱',
  },
} satisfies Record<string, KnownSubject>;

type SubjectId = keyof typeof KNOWN_SUBJECTS | 'firstLanguage';

// prettier-ignore
const QUICK_ADD: SubjectId[] = ['maths', 'english', 'science', 'sinhala', 'tamil', 'history', 'ict'];

const OL_CHOICES: SubjectId[] = ['commerce', 'civics', 'music', 'dancing', 'health'];

const CORE: SubjectId[] = ['maths', 'english', 'science', 'firstLanguage', 'history', 'religion'];

/** O/L adds one subject from each of its three baskets, and A/L has a set for each stream. */
const USUAL_SETS = [
  { id: 'term', category: 'term_test', subjects: CORE },
  { id: 'scholarship', category: 'scholarship', subjects: ['paperOne', 'paperTwo'] },
  { id: 'ol', category: 'ol', subjects: [...CORE, 'geography', 'art', 'ict'] },
  { id: 'physical', category: 'al', subjects: ['combinedMaths', 'physics', 'chemistry'] },
  { id: 'biological', category: 'al', subjects: ['biology', 'physics', 'chemistry'] },
  { id: 'commerce', category: 'al', subjects: ['accounting', 'business', 'economics'] },
  { id: 'reading', category: 'reading', subjects: ['pages', 'books', 'readAloud'] },
  { id: 'chores', category: 'chores', subjects: ['makeBed', 'washDishes', 'sweep', 'waterPlants'] },
] as const;

export interface SubjectSet {
  id: (typeof USUAL_SETS)[number]['id'] | 'own';
  /** The title of the child's own challenge that it comes from. */
  title?: string;
  rows: { name: string; maxMark?: string }[];
}

function namesIn(language: Language, ids: readonly SubjectId[]): string[] {
  const firstLanguage = language === 'ta' ? 'tamil' : 'sinhala';
  return ids.map((id) => KNOWN_SUBJECTS[id === 'firstLanguage' ? firstLanguage : id][language]);
}

export function quickAddNames(category: Category, language: Language): string[] {
  if (isHabit(category)) return [];
  return namesIn(language, category === 'ol' ? [...QUICK_ADD, ...OL_CHOICES] : QUICK_ADD);
}

export const usualSets = (category: Category, language: Language): SubjectSet[] =>
  USUAL_SETS.filter((set) => set.category === category).map(({ id, subjects }) => ({
    id,
    rows: namesIn(language, subjects).map((name) => ({ name })),
  }));

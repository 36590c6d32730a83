import type { Language } from '../catalogue';

/** The quick-add subjects, as each language's schools name them. */
export const STANDARD_SUBJECTS = [
  { en: 'Maths', si: 'ගණිතය', ta: 'கணிதம்', aliases: ['Math', 'Mathematics'] },
  { en: 'English', si: 'ඉංග්‍රීසි', ta: 'ஆங்கிலம்', aliases: [] },
  { en: 'Science', si: 'විද්‍යාව', ta: 'விஞ்ஞானம்', aliases: ['அறிவியல்'] },
  { en: 'Sinhala', si: 'සිංහල', ta: 'சிங்களம்', aliases: ['Sinhalese'] },
  { en: 'Tamil', si: 'දෙමළ', ta: 'தமிழ்', aliases: ['දෙමල'] },
  { en: 'History', si: 'ඉතිහාසය', ta: 'வரலாறு', aliases: [] },
  { en: 'ICT', si: 'තොරතුරු තාක්ෂණය', ta: 'தகவல் தொழில்நுட்பம்', aliases: ['I.C.T', 'I.C.T.'] },
];

/** Sinhala keyboards differ in whether they type the joiner, so matching ignores it. */
const fold = (name: string) =>
  name
    .normalize('NFKC')
    .replace(/[\u200b-\u200d]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase()
    .toLowerCase();

const standardByName = new Map(
  STANDARD_SUBJECTS.flatMap((subject) =>
    [subject.en, subject.si, subject.ta, ...subject.aliases].map((name) => [fold(name), subject]),
  ),
);

const keys = new Map<string, string>();

/** Equal for all the names of one subject. */
export function subjectKey(name: string): string {
  const known = keys.get(name);
  if (known !== undefined) return known;
  const folded = fold(name);
  const key = standardByName.get(folded)?.en ?? folded;
  keys.set(name, key);
  return key;
}

/** A quick-add subject's name in this language; any other name as it was typed. */
export const subjectNameIn = (language: Language, name: string) =>
  standardByName.get(fold(name))?.[language] ?? name;

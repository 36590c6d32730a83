import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { Language } from '../catalogue';
import { KNOWN_SUBJECTS, type KnownSubject } from '../subjectCatalogue';
import { foldName } from './text';

const knownByName = new Map(
  Object.values<KnownSubject>(KNOWN_SUBJECTS).flatMap((subject) => {
    const { en, si, ta, aliases = [] } = subject;
    return [en, si, ta, ...aliases].map((name) => [foldName(name), subject]);
  }),
);

export const findKnownSubject = (name: string) => knownByName.get(foldName(name));

/** Thousands of subjects share a few spellings, and each spelling is normalised once. */
const keyCache = new Map<string, string>();

/** Equal for all the names of one subject. */
export function subjectKey(name: string): string {
  const key = keyCache.get(name) ?? findKnownSubject(name)?.en ?? foldName(name);
  keyCache.set(name, key);
  return key;
}

/** A known subject's name in this language; any other name as it was typed. */
export const subjectNameIn = (language: Language, name: string) =>
  findKnownSubject(name)?.[language] ?? name;

const PLAIN_TASK_PICTURE = '📌';
const EMOJI = /^[\p{Extended_Pictographic}\p{Regional_Indicator}]/u;

/** A task's picture and words: a usual task has its own, and a parent's may start with an emoji. */
export function taskLook(name: string) {
  const [first = ''] = splitGraphemes(name);
  if (EMOJI.test(first)) return { picture: first, words: name.slice(first.length).trim() };
  return { picture: findKnownSubject(name)?.picture ?? PLAIN_TASK_PICTURE, words: name };
}

/** The names that the rows do not hold yet, under any spelling. */
export function withoutTaken(names: string[], rows: { name: string }[]): string[] {
  const taken = new Set(rows.map((row) => subjectKey(row.name)));
  return names.filter((name) => !taken.has(subjectKey(name)));
}

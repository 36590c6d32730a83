/** The length of the longest word in these texts: a rough guide to the column that they need. */
export const longestWord = (texts: string[]) =>
  texts.flatMap((text) => text.split(' ')).reduce((most, word) => Math.max(most, word.length), 0);

/** A locale's strings as pairs of a dotted key and its text. */
export const flatten = (messages, path = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

/** The key that the code asks for, without a plural's ending. */
export const baseKey = (key) => key.replace(/_(one|other)$/, '');

/** Whether a text takes more than this many bytes of UTF-8, at one to three bytes a code unit. */
export const isLargerThan = (text: string, bytes: number) =>
  text.length > bytes || (text.length * 3 > bytes && new TextEncoder().encode(text).length > bytes);

/** Whether JSON text opens more than this many lists and objects, found without parsing it. */
export function hasMoreObjectsThan(json: string, limit: number): boolean {
  // A real backup has few brackets even with those in its names, and is spared the slow scan.
  if (json.split('{', limit + 1).length + json.split('[', limit + 1).length <= limit) return false;

  let count = 0;
  let inString = false;
  for (let index = 0; index < json.length && count <= limit; index += 1) {
    const character = json[index];
    if (character === '\\') index += 1;
    else if (character === '"') inString = !inString;
    else if (!inString && (character === '[' || character === '{')) count += 1;
  }
  return count > limit;
}

/** Whether a text takes more than this many bytes of UTF-8, at one to three bytes a code unit. */
export const isLargerThan = (text: string, bytes: number) =>
  text.length > bytes || (text.length * 3 > bytes && new TextEncoder().encode(text).length > bytes);

/** Whether JSON text opens more than this many lists and objects, found without parsing it. */
export function hasMoreObjectsThan(json: string, limit: number): boolean {
  const outsideStrings = json.replace(/\\./g, '').replace(/"[^"]*"/g, '');
  const opening = /[[{]/g;
  let count = 0;
  while (count <= limit && opening.test(outsideStrings)) count += 1;
  return count > limit;
}

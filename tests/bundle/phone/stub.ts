function doNothing() {}

/**
 * Makes a native module of these members, where every other name is a function that does nothing,
 * and can also be extended as a class. Names that mark a promise or an ES module stay undefined.
 */
export function stub(members = {}, other = doNothing) {
  const get = (_, name) => (/^(then$|__|Symbol)/.test(String(name)) ? undefined : other);
  return Object.setPrototypeOf({ ...members }, new Proxy({}, { get }));
}

export const stubEach = (modules) =>
  Object.fromEntries(Object.entries(modules).map(([name, members]) => [name, stub(members)]));

import { describe, expect, it } from 'vitest';
import { withLargeValues } from '#/services/storage/largeValues';
import { countingIds } from '../support/memoryStorage';

const MB = 1024 * 1024;
const VALUES = {
  small: 'a'.repeat(1000),
  large: 'b'.repeat(3 * MB),
  sinhala: 'ක'.repeat(0.8 * MB),
};
const nameOf = (value) => Object.keys(VALUES).find((name) => VALUES[name] === value);

/** Like Android, it accepts a value over 2 MB and then cannot read it. From step `failAt` on, every step fails. */
function phone() {
  const device = { values: new Map(), files: new Map(), steps: 0, failAt: Infinity };
  const step =
    (act, halfDone) =>
    async (...args) => {
      device.steps += 1;
      if (device.steps < device.failAt) return act(...args);
      halfDone?.(...args);
      throw new Error('the phone died');
    };
  const inline = {
    get: step((key) => {
      const value = device.values.get(key) ?? null;
      if (Buffer.byteLength(value ?? '') > 2 * MB)
        throw new Error('Row too big to fit into CursorWindow');
      return value;
    }),
    set: step((key, value) => void device.values.set(key, value)),
    remove: step((key) => void device.values.delete(key)),
  };
  const files = {
    list: step(() => [...device.files.keys()]),
    read: step((name) => device.files.get(name)),
    write: step(
      (name, text) => void device.files.set(name, text),
      (name, text) => device.files.set(name, text.slice(0, 99)),
    ),
    remove: step((name) => void device.files.delete(name)),
  };
  return Object.assign(device, {
    inline,
    launch: () => withLargeValues(inline, files, countingIds),
  });
}

it('is needed: the bare store loses a value of 0.8 million Sinhala letters', async () => {
  const { inline } = phone();
  await inline.set('key', VALUES.sinhala);
  await expect(inline.get('key')).rejects.toThrow('Row too big');
});

describe.each([
  ['small', 'large'],
  ['large', 'sinhala'],
  ['sinhala', 'small'],
])('from %s to %s', (older, newer) => {
  it.each([1, 2, 3, 4, 5])('a failure at step %d leaves one of them whole', async (failingStep) => {
    const device = phone();
    await device.launch().set('key', VALUES[older]);
    device.failAt = device.steps + failingStep;
    const saved = await device
      .launch()
      .set('key', VALUES[newer])
      .then(
        () => true,
        () => false,
      );
    device.failAt = Infinity;
    expect(nameOf(await device.launch().get('key'))).toBe(saved ? newer : older);

    await device.launch().set('key', VALUES.large);
    expect(device.files.size).toBe(1);
  });
});

it('keeps each key’s file to itself, and removes it with the key', async () => {
  const device = phone();
  const storage = device.launch();
  await storage.set('key-aside', VALUES.sinhala);
  await storage.set('key', VALUES.large);
  await storage.remove('key');
  expect([
    await storage.get('key'),
    nameOf(await storage.get('key-aside')),
    device.files.size,
  ]).toEqual([null, 'sinhala', 1]);
});

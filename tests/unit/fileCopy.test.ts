import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { ON_DISK_AFTER_MS, withFileCopy } from '#/services/storage/fileCopy';

const MB = 1024 * 1024;
const VALUES = {
  small: `${'a'.repeat(1000)}.`,
  tiny: `${'c'.repeat(200)}.`,
  large: `${'b'.repeat(3 * MB)}.`,
  larger: `${'d'.repeat(3 * MB + 1)}.`,
  sinhala: `${'ක'.repeat(0.8 * MB)}.`,
};
const isWhole = (text) => text.endsWith('.');
const nameOf = (value) => Object.keys(VALUES).find((name) => VALUES[name] === value);
const VERSION_1_FILE = 'key_9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d';

/** How long Linux may keep a new file in memory only. */
const WRITE_BACK_MS = 35_000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Like Android, it accepts a value over 2 MB and then cannot read it. `fails` picks the steps that throw. */
function phone() {
  const device = { values: new Map(), files: new Map(), log: [], fails: () => false };
  const writtenAt = new Map();
  const step =
    (name, act, halfDone) =>
    async (...args) => {
      device.log.push(name);
      if (!device.fails(name)) return act(...args);
      halfDone?.(...args);
      throw new Error(`${name} failed`);
    };
  const existing = (name) => {
    if (!device.files.has(name)) throw new Error('no such file');
    return device.files.get(name);
  };
  const inline = {
    get: step('get', (key) => {
      const value = device.values.get(key) ?? null;
      if (Buffer.byteLength(value ?? '') > 2 * MB)
        throw new Error('Row too big to fit into CursorWindow');
      return value;
    }),
    set: step('set', (key, value) => void device.values.set(key, value)),
    remove: step('unset', (key) => void device.values.delete(key)),
    keys: step('keys', () => [...device.values.keys()]),
  };
  const files = {
    list: step('list', () => [...device.files.keys()].sort()),
    read: step('read', existing),
    write: step(
      'write',
      (name, text) => void device.files.set(name, text),
      (name, text) => device.files.set(name, text.slice(0, 99)),
    ),
    rename: step('rename', (name, newName) => {
      device.files.set(newName, existing(name)).delete(name);
      writtenAt.set(newName, Date.now());
    }),
    remove: step('remove', (name) => void (existing(name), device.files.delete(name))),
  };
  let running;
  function launch() {
    // The last run's timers end with it, and the clock goes on.
    const now = Date.now();
    vi.clearAllTimers().setSystemTime(now);
    return (running = withFileCopy(inline, files, isWhole));
  }
  launch();
  return Object.assign(device, {
    inline,
    launch,
    save: (name) => running.set('key', VALUES[name]),
    held: () => [...device.files.values()].map(nameOf),
    /** The database is synced, but the new files keep only their first characters. */
    cutPower(length = 0) {
      for (const [name, text] of device.files)
        if (Date.now() - writtenAt.get(name) < WRITE_BACK_MS)
          device.files.set(name, text.slice(0, length));
    },
    open: async () => nameOf(await launch().get('key')),
    openAfterWipe() {
      device.values.clear();
      return device.open();
    },
  });
}

it('is needed: the bare store loses a value of 0.8 million Sinhala letters', async () => {
  const { inline } = phone();
  await inline.set('key', VALUES.sinhala);
  await expect(inline.get('key')).rejects.toThrow('Row too big');
});

it('keeps up to 1.5 MB under the key, and past that only a pointer', async () => {
  const device = phone();
  await device.launch().set('key', 'x'.repeat(1.5 * MB));
  expect(device.values.get('key')).toHaveLength(1.5 * MB);
  await device.launch().set('key', 'x'.repeat(1.5 * MB + 1));
  expect(device.values.get('key')).toBe('file:key_2');
});

it('finds nothing on a fresh install, and does not take a folder that fails for one', async () => {
  const device = phone();
  expect([await device.launch().get('key'), device.files.size]).toEqual([null, 0]);
  device.fails = (step) => step === 'list';
  await expect(device.launch().get('key')).rejects.toThrow('list failed');
});

describe.each([
  ['small', 'tiny'],
  ['small', 'large'],
  ['large', 'sinhala'],
  ['sinhala', 'small'],
])('from %s to %s', (older, newer) => {
  const isLarge = VALUES[newer].length > 0.5 * MB;
  const STEPS = ['list', 'write', 'rename', 'set', ...(isLarge ? [] : ['remove'])];

  async function saveWith(fails) {
    const device = phone();
    await device.save(older);
    Object.assign(device, { log: [], fails: (step) => fails(step, device.log) });
    const [{ status }] = await Promise.allSettled([device.save(newer)]);
    device.fails = () => false;
    return { device, saved: status === 'fulfilled' };
  }

  it('a write takes these steps, and outlasts an emptied database', async () => {
    const { device, saved } = await saveWith(() => false);
    expect([saved, device.log]).toEqual([true, STEPS]);
    expect(device.held()).toEqual(isLarge ? [older, newer] : [newer]);
    expect([await device.open(), await device.openAfterWipe()]).toEqual([newer, newer]);
  });

  it.each(STEPS)('a failure of %s leaves the value that the save reported', async (failing) => {
    const { device, saved } = await saveWith((step) => step === failing);
    expect(device.log).toContain(failing);
    expect(saved).toBe(failing === 'remove');
    const kept = saved ? newer : older;
    expect([await device.open(), await device.openAfterWipe()]).toEqual([kept, kept]);

    await device.save('tiny');
    expect(device.held()).toEqual(['tiny']);
  });

  it.each(
    [
      ['list', older, older],
      ['write', older, older],
      ['rename', older, older],
      ['set', older, newer],
      ['remove', newer, newer],
    ].slice(0, STEPS.length),
  )('a phone that dies at %s keeps a whole value', async (failing, opened, afterWipe) => {
    const { device } = await saveWith((_, log) => log.includes(failing));
    expect([await device.open(), await device.openAfterWipe()]).toEqual([opened, afterWipe]);
  });
});

describe('a failed read of the key', () => {
  it.each(['small', 'large'])('opens the file of a %s value', async (name) => {
    const device = phone();
    await device.save('tiny');
    await device.save(name);
    device.fails = (step) => step === 'get';
    expect(await device.open()).toBe(name);
  });

  it('is no fresh install when there is no file, and nor is a pointer to none', async () => {
    const device = phone();
    device.values.set('key', 'file:key_1');
    await expect(device.open()).rejects.toThrow('cannot be read');
    device.fails = (step) => step === 'get';
    await expect(device.open()).rejects.toThrow('cannot be read');
  });

  it('does not let a refused save turn up later', async () => {
    const device = phone();
    await device.save('small');
    device.fails = (step) => step === 'get' || step === 'set';
    await expect(device.save('tiny')).rejects.toThrow('set failed');
    expect(await device.open()).toBe('small');
  });
});

describe('past 1.5 MB', () => {
  async function settled() {
    const device = phone();
    await device.save('large');
    await vi.advanceTimersByTimeAsync(ON_DISK_AFTER_MS);
    return device;
  }

  it.each([0, 4096])(
    'a power cut that leaves %d characters costs only the newest save',
    async (length) => {
      const device = await settled();
      await device.save('sinhala');
      await vi.advanceTimersByTimeAsync(WRITE_BACK_MS - 1);
      device.cutPower(length);
      expect([await device.open(), await device.openAfterWipe()]).toEqual(['large', 'large']);
    },
  );

  it('three minutes of quick saves keep three files, and a power cut costs only the last few', async () => {
    const device = await settled();
    const storage = device.launch();
    for (let second = 10; second <= 180; second += 10) {
      await vi.advanceTimersByTimeAsync(10_000);
      await storage.set('key', second + VALUES.large);
      expect(device.files.size).toBeLessThanOrEqual(3);
    }
    device.cutPower();
    const secondsLost = 180 - parseInt(`0${await device.launch().get('key')}`, 10);
    expect(secondsLost).toBeLessThanOrEqual((2 * ON_DISK_AFTER_MS) / 1000);
  });

  it('a second power cut does not lose the file that the first one left', async () => {
    const device = await settled();
    for (const name of ['sinhala', 'larger']) {
      await device.save(name);
      device.cutPower();
      expect(await device.open()).toBe('large');
    }
  });

  it('a damaged file with none behind it shows as damaged, not as a fresh install', async () => {
    const device = phone();
    await device.save('large');
    device.cutPower(3);
    expect(await device.launch().get('key')).toBe('bbb');
  });

  it.each([
    ['once the new one is on the disk', () => vi.advanceTimersByTimeAsync(ON_DISK_AFTER_MS)],
    ['at the next launch, if the app was closed before that', (device) => device.open()],
  ])('the file that holds a deleted child goes %s', async (_, next) => {
    const device = await settled();
    await device.save('larger');
    await device.save('sinhala');
    await next(device);
    expect(device.held()).toEqual(['sinhala']);
  });
});

it('keeps the file of a key that changed although its write reported a failure', async () => {
  const device = phone();
  const { set } = device.inline;
  device.inline.set = (...args) => set(...args).then(() => Promise.reject(new Error('late')));
  await expect(device.save('large')).rejects.toThrow('late');
  expect(await device.open()).toBe('large');
});

it('never brings back deleted records from older files that could not be removed', async () => {
  const device = phone();
  device.fails = (step) => step === 'remove';
  for (let saves = 0; saves < 10; saves += 1) await device.save('small');
  await device.save('tiny');
  expect([device.files.size, await device.openAfterWipe()]).toEqual([11, 'tiny']);
});

it('opens version 1’s pointer, and its file if the key is gone, until the next write', async () => {
  const device = phone();
  device.values.set('key', `file:${VERSION_1_FILE}`);
  device.files.set(VERSION_1_FILE, VALUES.large);
  expect([await device.open(), await device.openAfterWipe()]).toEqual(['large', 'large']);
  device.fails = (step) => step === 'remove';
  await device.save('small');
  expect(await device.openAfterWipe()).toBe('small');
});

it('makes a file of version 1’s small value once, and opens it even if it cannot', async () => {
  const device = phone();
  device.values.set('key', VALUES.small);
  device.files.set(VERSION_1_FILE, VALUES.large);
  device.fails = (step) => step === 'write';
  expect(await device.open()).toBe('small');
  Object.assign(device, { log: [], fails: () => false });
  await device.open();
  await device.open();
  expect(device.log.filter((step) => step === 'write')).toHaveLength(1);
  expect(await device.openAfterWipe()).toBe('small');
});

it.each(['remove', 'unset'])(
  'a phone that dies at a removal’s %s leaves no file without its key',
  async (failing) => {
    const device = phone();
    await device.save('small');
    Object.assign(device, { log: [], fails: () => device.log.includes(failing) });
    await expect(device.launch().remove('key')).rejects.toThrow('failed');
    expect([device.values.size, device.files.size]).toEqual([1, failing === 'remove' ? 1 : 0]);
  },
);

it('keeps each key’s file to itself, lists it, and removes it with the key', async () => {
  const device = phone();
  const storage = device.launch();
  await storage.set('key_aside', VALUES.sinhala);
  await storage.set('key', VALUES.large);
  await storage.remove('key');
  expect([await storage.get('key'), await storage.keys()]).toEqual([null, ['key_aside']]);
  device.values.clear();
  expect([nameOf(await storage.get('key_aside')), await storage.keys()]).toEqual([
    'sinhala',
    ['key_aside'],
  ]);
});

// Plays the core job on the bundles that `npm run export` made. Unlike jest, they have been through
// Metro's settings and hold React Native's real renderer.
import { expect, it } from 'vitest';
import { runOnNode, writeProgram } from './program';

const RECORDS = {
  children: [{ name: 'Nimal' }],
  challenges: [{ title: 'Term 1', goalPoint: 150, status: 'goal_reached', confettiShown: true }],
  subjects: [
    { name: 'Maths', maxMark: 50 },
    { name: 'English', maxMark: 100 },
  ],
  rewards: [{ title: 'Bicycle', unlockedAt: expect.any(String) }],
  markEntries: [
    { mark: 40, points: 80 },
    { mark: 75, points: 75 },
  ],
};

it.each(['android', 'ios'])(
  'the %s release bundle goes from a fresh install to a reward that the child has seen',
  async (platform) => {
    const program = await writeProgram('build/phones', platform, 'tests/bundle/coreJob.ts');
    const { values, files } = await runOnNode(program);

    const text = values['study-rewards'];
    const document = JSON.parse(text);
    expect(document).toMatchObject(RECORDS);
    expect(document.settings.childViewChildId).toBeUndefined();
    expect(Object.values(files)).toEqual(platform === 'android' ? [text] : []);
  },
);

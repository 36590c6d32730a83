import { expect, it } from 'vitest';
import { readBackup, writeBackup } from '#/application/formats/backup';
import { rewardState } from '#/application/rules/settle';
import { hasResult } from '#/application/rules/summary';
import { selectChallengeRows } from '#/application/selectors/challengeList';
import { term } from '../support/family';

/** Restores a backup in which Term 1, with marks that reach its goal, is a draft. */
async function restoreAsDraft(lists = {}) {
  const family = term().marks('Term 1', { Maths: 50, English: 90, Science: 80 });
  const { records } = family.state;
  const challenges = records.challenges.map((row) => ({ ...row, status: 'draft' }));
  const { text } = writeBackup({ ...records, challenges, ...lists }, new Date(family.now));
  const backup = await readBackup({ size: 0, bytes: async () => Buffer.from(text) });
  return family.do({ type: 'records/replace', records: backup.value.records });
}

it('unlocks nothing and is no result, whatever its marks, and takes no more', async () => {
  const family = await restoreAsDraft();
  const { challenge, rewards } = family.summary('Term 1');
  expect([challenge.status, ...rewards.map(rewardState)]).toEqual(['draft', 'locked']);
  expect(hasResult(family.summary('Term 1'))).toBe(false);
  expect(() => family.marks('Term 1', { Maths: 40 })).toThrow('readOnly');
});

it('needs no subject, and is listed under Active', async () => {
  const family = await restoreAsDraft({ subjects: [], markEntries: [] });
  family.result('Done', 70).challenge('Running');
  const titles = (list) =>
    selectChallengeRows([family.profile('Nimal')], list, []).flatMap(
      (row) => row.challenge?.title ?? [],
    );
  expect([titles('active'), titles('past')]).toEqual([['Running', 'Term 1'], ['Done']]);
});

import { writeBackup } from '#/application/formats/backup';
import { rewardRowsOf } from '#/application/forms/rewardsForm';
import { translatorFor } from '#/i18n/translator';
import { Family, showcase } from '../support/family';
import { expect } from './app';

function familyNamed({ first, second, reward }, language) {
  const family = showcase();
  const [bicycle, ...others] = rewardRowsOf(family.summary('Year-end test').rewards);
  return family
    .do({ type: 'language/choose', language })
    .do({ type: 'child/save', id: 'Nimal', name: first, avatarId: 'avatar-01' })
    .do({ type: 'child/save', id: 'Sanduni', name: second, avatarId: 'avatar-02' })
    .do({
      type: 'rewards/save',
      id: 'Year-end test',
      rewards: [{ ...bicycle, title: reward }, ...others],
    })
    .challenge('Home jobs', {
      goal: 150,
      category: 'chores',
      subjects: { Dishes: 10, Pages: 140 },
    });
}

/**
 * Walks through every screen and sheet in a language, with these names for the two children and a
 * reward. It calls `look` at each with the stop's name and its main action.
 */
export async function tour(app, language, names, look) {
  const { t } = translatorFor(language);
  const { page } = app;
  const name = names.first;
  const button = (key, values) => app.button(t(key, values));
  const tap = (key, values) => button(key, values).click();
  const tab = (key) => app.tab(t(key)).click();
  /** Takes one of Detail's actions, from More. */
  async function fromDetail(key) {
    await tap('detail.more');
    await app.confirm(t(key));
  }
  const back = () => tap('common.back');

  async function stop(place, mainAction) {
    await expect(mainAction).toBeVisible();
    await page.evaluate(() => document.fonts.ready);
    await look(place, mainAction);
  }
  async function sheet(place, main, leaveBy = 'common.cancel') {
    await stop(place, app.sheet.getByRole('button', { name: t(main), exact: true }));
    await app.confirm(t(leaveBy));
  }
  /** A list mounts a row only near the viewport, and large text leaves room for few. */
  async function openRow(title) {
    const list = page.getByRole('main').locator('div[tabindex="0"]').first();
    const scrollOn = () => list.evaluate((node) => void (node.scrollTop += 300));
    await expect.poll(async () => (await app.row(title).first().count()) || scrollOn()).toBe(1);
    await app.row(title).first().click();
  }
  async function passGate() {
    await app.field(t('gate.answer')).fill(String((await app.question()).product));
    await tap('gate.check');
  }
  async function pickBackup(text) {
    const chooser = page.waitForEvent('filechooser');
    await tap('backup.restore');
    await (
      await chooser
    ).setFiles({ name: 'backup', mimeType: 'application/json', buffer: Buffer.from(text) });
  }

  await app.open('{');
  await stop('unreadable', app.button('Add child'));

  await app.open(new Family().do({ type: 'language/choose', language }));
  await stop('welcome', button('family.addChild'));
  await tap('marks.enter');
  await sheet('missing-step', 'family.addChild');
  await tab('tabs.Settings');
  await tap('backup.save');
  await sheet('no-backup', 'common.close', 'common.close');
  await tab('tabs.Challenges');
  await stop('challenges-empty', button('marks.enter'));

  const family = familyNamed(names, language);
  await app.open(family);
  await stop('family', button('marks.enter'));
  await tap('family.edit', { name });
  await stop('child-form', button('common.save'));
  await tap('common.delete');
  await sheet('delete-child', 'common.delete', 'common.delete');
  await tap('common.undo');
  await tap('family.history', { name });
  await stop('history', button('common.back'));
  await back();
  await app.row(t('family.todo.backUp')).click();
  await sheet('back-up', 'backup.save');
  await app.row(t('family.todo.give', { count: 3 })).click();
  await tap('giving.mark', { title: 'Story book' });
  await stop('rewards-to-give', button('common.back'));
  await back();

  await tap('marks.enter');
  await stop('picker', button('common.cancel'));
  await app.row('Home jobs').click();
  await app.field(t('habit.addTodayFor', { name: 'Pages' })).fill('156');
  await stop('habit', button('common.save'));
  await back();
  await sheet('discard', 'leave.discard', 'leave.discard');
  await tap('family.openView', { name: names.second });
  await page.getByRole('img', { name: /^Dishes/ }).scrollIntoViewIfNeeded();
  await stop('stars', button('childView.exit'));
  await tap('childView.exit');
  await passGate();
  await tap('marks.enter');
  await app.row('Scholarship mock').click();
  await app.field(t('school.fieldFor', { name: 'Maths' })).fill('62');
  await tap('common.save');
  await sheet('new-paper-question', 'marks.newPaper');
  await tab('marks.newPaper');
  await stop('new-paper', button('common.save'));
  await tap('marks.editTitle');
  await stop('new-paper-title', button('common.save'));
  await tap('marks.changeMax');
  await stop('new-paper-max', button('common.save'));
  await tap('common.save');
  await expect(app.heading('Scholarship mock 2')).toBeVisible();
  await back();

  await tab('tabs.Challenges');
  await stop('challenges', button('challenges.new'));
  await openRow('Home jobs');
  await stop('habit-detail', button('marks.enter'));
  await fromDetail('common.delete');
  await sheet('delete-challenge', 'common.delete', 'common.delete');
  await stop('undo', button('challenges.new'));
  await tap('challenges.past');
  await stop('past', button('challenges.new'));
  await openRow('Term 2 test');
  await stop('finished', button('detail.correctMarks'));
  await tap('detail.more');
  await sheet('more', 'common.cancel', 'detail.changeDate');
  await sheet('date', 'common.save');
  await back();

  await tap('challenges.new');
  await app.radio(t('category.ol')).click();
  await stop('new-challenge', button('common.save'));
  await app.row(t('usualSet.ol')).click();
  await stop('set-past-limit', button('editor.addWhatFits', { count: 8 }));
  await tap('editor.addWhatFits', { count: 8 });
  await app.field(t('editor.goalPoint')).fill('75');
  await stop('low-goal', button('common.save'));
  await back();
  await app.confirm(t('leave.discard'));

  await tap('challenges.active');
  await openRow('Year-end test');
  await expect(app.heading('Year-end test')).toBeVisible();
  await stop('detail', button('marks.enter'));
  await tap('detail.finish');
  await sheet('finish', 'detail.finishAndNext');
  await tap('rewards.edit');
  await stop('rewards', button('common.save'));
  await tap('rewards.icon', { number: 1 });
  await sheet('icons', 'common.cancel');
  await tap('rewards.add');
  await stop('premium-limit', button('premium.subscribe'));
  await back();
  await back();
  await fromDetail('editor.editTitle');
  await stop('editor', button('common.save'));
  await tap('editor.move', { name: 'English' });
  await sheet('move', 'editor.moveUp');
  await tap('editor.removeNamed', { name: 'English' });
  await sheet('remove-subject', 'editor.remove');
  await app.field(t('editor.goalPoint')).fill('7.5');
  await tap('common.save');
  await app.sees(t('fieldError.notWhole'));
  await stop('editor-refused', button('common.save'));
  await back();
  await app.confirm(t('leave.discard'));

  const history = app.field(t('school.fieldFor', { name: 'History' }));
  await tap('marks.enter');
  await history.fill('44');
  await stop('marks', button('common.save'));
  await tap('common.save');
  await expect(button('detail.showToChild')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: t('common.progress') })).toHaveAttribute(
    'aria-valuenow',
    '100',
  );
  await stop('reached', button('detail.showToChild'));
  await app.row('History').click();
  await history.fill('');
  await tap('common.save');
  await sheet('relock', 'relock.confirm');
  await back();
  await app.confirm(t('leave.discard'));
  await tap('giving.mark', { title: 'Ice cream' });
  await expect(button('giving.mark', { title: 'Ice cream' })).toHaveAttribute(
    'aria-pressed',
    'true',
  );
  await tap('detail.showToChild');
  await stop('child-view', button('childView.exit'));
  await tap('childView.exit');
  await stop('gate', button('gate.check'));
  await passGate();

  await tab('tabs.Leaderboards');
  await stop('personal', app.tab(t('boards.personal')));
  await tab('boards.subjects');
  await stop('locked-subjects', button('boards.seePremium'));
  await tab('boards.family');
  await stop('locked-family', button('boards.seePremium'));
  await tap('boards.seePremium');
  await tap('premium.subscribe');
  await stop('family-board', app.tab(t('boards.family')));
  await tab('boards.subjects');
  await stop('subject-boards', app.tab(t('boards.subjects')));
  await openRow(t('boards.rank', { rank: 1 }));
  await stop('subject-line', button('common.back'));
  await back();

  await tab('tabs.Family');
  await tap('family.history', { name });
  await page.getByRole('table').scrollIntoViewIfNeeded();
  await stop('report-card', button('common.back'));
  await back();

  await tab('tabs.Settings');
  await stop('settings', button('backup.save'));
  await app.row(t('settings.language')).click();
  await sheet('language', 'common.cancel');
  await tap('premium.manage');
  await sheet('manage', 'premium.cancel', 'common.close');
  await pickBackup(writeBackup(family.state.records, new Date(family.now)).text);
  await sheet('restore', 'backup.replace');
  await pickBackup('{');
  await sheet('invalid-backup', 'common.close', 'common.close');
  await app.row(t('premium.title')).click();
  await expect(app.heading(t('premium.memberTitle'))).toBeVisible();
  await stop('member', button('premium.manage'));
}

import { writeBackup } from '#/application/formats/backup';
import { translatorFor } from '#/i18n/translator';
import { showcase } from '../support/family';
import { expect } from './app';

/** Walks through every screen and sheet in a language, and calls `look` at each. */
export async function tour(app, language, look) {
  const { t } = translatorFor(language);
  const tap = (key, values) => app.tap(t(key, values));
  const tab = (key) => app.tab(t(key)).click();
  const screen = async (name, title) => {
    await expect(app.heading(title).first()).toBeVisible();
    await look(name);
  };
  const sheet = async (name, close = 'common.cancel') => {
    await expect(app.sheet).toBeVisible();
    await look(name);
    await app.confirm(t(close));
  };

  const family = showcase().do({ type: 'language/choose', language });
  await app.open({
    state: {
      ...family.state,
      records: { children: [], challenges: [], subjects: [], rewards: [], markEntries: [] },
    },
  });
  await screen('welcome', t('tabs.Family'));
  await tap('marks.enter');
  await sheet('missing-step');
  await tab('tabs.Challenges');
  await screen('challenges-empty', t('challenges.noChildTitle'));

  await app.open('{');
  await look('unreadable');

  await app.open(family);
  await screen('family', t('tabs.Family'));
  await tap('family.edit', { name: 'Nimal' });
  await screen('child-form', t('child.editTitle'));
  await tap('common.delete');
  await sheet('delete-child');
  await tap('common.back');
  await tap('family.history', { name: 'Nimal' });
  await screen('history', t('family.history', { name: 'Nimal' }));
  await tap('common.back');

  await tap('marks.enter');
  await look('picker');
  await app.row('Home jobs').click();
  await screen('tally', t('marks.enter'));
  await tap('common.back');

  await tab('tabs.Challenges');
  await screen('challenges', t('tabs.Challenges'));
  await app.row('Year-end test').click();
  await screen('detail', 'Year-end test');
  await tap('detail.finish');
  await sheet('finish');
  await tap('rewards.edit');
  await screen('rewards', t('rewards.edit'));
  await tap('rewards.icon', { number: 1 });
  await sheet('icons');
  await tap('rewards.add');
  await screen('premium-limit', t('premium.reason.rewards'));
  await tap('common.back');
  await tap('common.back');
  await tap('editor.editTitle');
  await screen('editor', t('editor.editTitle'));
  await app.field(t('editor.goalPoint')).fill('7.5');
  await tap('common.save');
  await app.sees(t('fieldError.notWhole'));
  await look('editor-refused');
  await tap('common.back');
  await look('discard');
  await app.confirm(t('leave.discard'));

  await tap('marks.enter');
  await app.field(t('school.fieldFor', { name: 'History' })).fill('44');
  await screen('marks', t('marks.enter'));
  await tap('common.save');
  await expect(app.page.getByRole('progressbar', { name: t('common.progress') })).toHaveAttribute(
    'aria-valuenow',
    '100',
  );
  await screen('reached', 'Year-end test');
  await tap('detail.showToChild');
  await screen('child-view', 'Nimal');
  await tap('childView.exit');
  await look('gate');
  await app.field(t('gate.answer')).fill(String((await app.question()).product));
  await tap('gate.check');

  await tab('tabs.Leaderboards');
  await screen('personal', t('tabs.Leaderboards'));
  await tab('boards.family');
  await screen('board-offer', t('boards.family'));
  await tap('boards.seePremium');
  await tap('premium.subscribe');
  await screen('family-board', t('boards.topScorer'));
  await tab('boards.subjects');
  await look('subject-boards');

  await tab('tabs.Settings');
  await screen('settings', t('tabs.Settings'));
  await app.row(t('settings.language')).click();
  await sheet('language');
  await tap('premium.manage');
  await sheet('manage', 'common.close');
  const chooser = app.page.waitForEvent('filechooser');
  await tap('backup.restore');
  const { name, text } = writeBackup(family.state.records, new Date(family.now));
  await (await chooser).setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
  await sheet('restore');
  await app.row(t('premium.title')).click();
  await screen('member', t('premium.memberTitle'));
}

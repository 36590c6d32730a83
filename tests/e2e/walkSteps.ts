import { isHabit, LANGUAGES } from '#/application/catalogue';
import { writeBackup } from '#/application/formats/backup';
import { FREE_LIMITS } from '#/application/rules/plan';
import { rewardState } from '#/application/rules/settle';
import { LANGUAGE_NAMES, translatorFor } from '#/i18n/translator';
import { showcase } from '../support/family';

/**
 * The changes that a parent can make to what is stored, each false where it cannot be made now.
 * A step stops at any last question, which the walk answers. `unique` is a number not yet typed.
 */
export function walkSteps(app, stored, chance, unique) {
  const { settings, children, challenges, rewards, markEntries } = stored;
  const { t } = translatorFor(settings.language);
  const tap = (key, values) => app.tap(t(key, values));
  const openTab = (name) => app.tab(t(`tabs.${name}`)).click();
  const running = challenges.filter(({ status }) => status !== 'finished');
  const marked = running.filter(({ id }) => markEntries.some((entry) => entry.challengeId === id));
  const owed = rewards.filter((reward) => rewardState(reward) === 'unlocked');
  const hasRoom = (limit, rows) => settings.isPremium || rows.length < FREE_LIMITS[limit];

  const onChild = (change) =>
    children.length > 0 &&
    (async () => {
      await openTab('Family');
      await tap('family.edit', { name: chance.pick(children).name });
      await change();
    });

  /** Takes one of Detail's steps, from its footer or else from More. */
  const onChallenge = (key, change, among = running) =>
    among.length > 0 &&
    (async () => {
      const challenge = chance.pick(among);
      await openTab('Challenges');
      await tap('challenges.active');
      await app.row(challenge.title).first().click();
      await app.button(t('detail.more')).waitFor();
      if (!(await app.button(t(key)).isVisible())) await tap('detail.more');
      await tap(key);
      await change?.(challenge);
    });

  const inSettings = (change) => async () => {
    await openTab('Settings');
    await change();
  };

  async function saveField(key, text) {
    await app.field(t(key)).fill(text);
    await tap('common.save');
  }

  async function saveMark() {
    const field = app.page.getByRole('textbox').first();
    const before = await field.inputValue();
    await field.fill(chance.pick(['1', '4', '7', '10'].filter((mark) => mark !== before)));
    await tap('common.save');
  }

  return {
    'save a mark': onChallenge('marks.enter', saveMark),
    'start the next with a mark':
      hasRoom('challenges', running.slice(1)) &&
      onChallenge(
        'marks.enter',
        async ({ category }) => {
          await app.tab(t(isHabit(category) ? 'habit.startNext' : 'marks.newPaper')).click();
          await saveMark();
        },
        marked,
      ),
    'change a goal': onChallenge('editor.editTitle', () =>
      saveField('editor.goalPoint', String(chance.pick([20, 160]) + unique)),
    ),
    'repeat a challenge':
      hasRoom('challenges', running) &&
      onChallenge('detail.repeat', () => saveField('editor.title', `Round ${unique}`)),
    'finish a challenge': onChallenge('detail.finish', async () => {
      if (!hasRoom('challenges', running.slice(1))) await app.confirm(t('detail.finishConfirm'));
    }),
    'delete a challenge': onChallenge('common.delete'),
    'give a reward':
      owed.length > 0 &&
      (async () => {
        await openTab('Family');
        await app.row(t('family.todo.give', { count: owed.length })).click();
        await app
          .button(t('giving.mark', { title: chance.pick(owed).title }))
          .first()
          .click();
      }),
    'open a child’s view':
      children.length > 0 &&
      inSettings(async () => {
        // Its answer is a toast, which must not follow.
        await tap('premium.restore');
        await openTab('Family');
        await tap('family.openView', { name: chance.pick(children).name });
      }),
    'add a child':
      hasRoom('children', children) &&
      (async () => {
        await openTab('Family');
        await app.button(t('family.addChild')).first().click();
        await saveField('child.name', `Kavi ${unique}`);
      }),
    'rename a child': onChild(() => saveField('child.name', `Amaya ${unique}`)),
    'delete a child': onChild(() => tap('common.delete')),
    'restore a backup': inSettings(async () => {
      const { state, now } = showcase();
      const { name, text } = writeBackup(state.records, new Date(now));
      const chooser = app.page.waitForEvent('filechooser');
      await tap('backup.restore');
      await (
        await chooser
      ).setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
      await app.confirm(t('backup.replace'));
    }),
    'change the plan': inSettings(async () => {
      if (settings.isPremium) {
        await tap('premium.manage');
        await app.confirm(t('premium.cancel'));
      } else {
        await app.row(t('premium.title')).click();
        await tap('premium.subscribe');
      }
    }),
    'change the language': inSettings(async () => {
      const others = LANGUAGES.filter((language) => language !== settings.language);
      await app.row(t('settings.language')).click();
      await app.confirm(LANGUAGE_NAMES[chance.pick(others)]);
    }),
  };
}

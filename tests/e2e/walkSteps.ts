import { LANGUAGES } from '#/application/catalogue';
import { writeBackup } from '#/application/formats/backup';
import { FREE_LIMITS } from '#/application/rules/plan';
import { LANGUAGE_NAMES, translatorFor } from '#/i18n/translator';
import { showcase } from '../support/family';

/**
 * The changes that a parent can make to what is stored, each false where it cannot be made now.
 * A step stops at any last question, which the walk answers. `unique` is a number not yet typed.
 */
export function walkSteps(app, { settings, children, challenges }, chance, unique) {
  const { t } = translatorFor(settings.language);
  const tap = (key, values) => app.tap(t(key, values));
  const openTab = (name) => app.tab(t(`tabs.${name}`)).click();
  const running = challenges.filter(({ status }) => status !== 'finished');
  const hasRoom = (limit, rows) => settings.isPremium || rows.length < FREE_LIMITS[limit];

  const onChild = (change) =>
    children.length > 0 &&
    (async () => {
      await openTab('Family');
      await tap('family.edit', { name: chance.pick(children).name });
      await change();
    });

  const onChallenge = (change) =>
    running.length > 0 &&
    (async () => {
      await openTab('Challenges');
      await tap('challenges.active');
      await app.row(chance.pick(running).title).first().click();
      await change();
    });

  const inSettings = (change) => async () => {
    await openTab('Settings');
    await change();
  };

  async function saveField(key, text) {
    await app.field(t(key)).fill(text);
    await tap('common.save');
  }

  return {
    'save a mark': onChallenge(async () => {
      await tap('marks.enter');
      const field = app.page.getByRole('textbox').first();
      const before = await field.inputValue();
      await field.fill(chance.pick(['1', '4', '7', '10'].filter((mark) => mark !== before)));
      await tap('common.save');
    }),
    'change a goal': onChallenge(async () => {
      await tap('editor.editTitle');
      await saveField('editor.goalPoint', String(chance.pick([20, 160]) + unique));
    }),
    'repeat a challenge':
      hasRoom('challenges', running) &&
      onChallenge(async () => {
        await tap('detail.repeat');
        await saveField('editor.title', `Round ${unique}`);
      }),
    'finish a challenge': onChallenge(async () => {
      await tap('detail.finish');
      if (!hasRoom('challenges', running.slice(1))) await app.confirm(t('detail.finishConfirm'));
    }),
    'delete a challenge': onChallenge(() => tap('common.delete')),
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

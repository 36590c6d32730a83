import { translatorFor } from '#/i18n/translator';
import { Family } from '../support/family';
import { expect, test } from './app';
import { openToday, wholeInView } from './results';

for (const [language, subjects] of [
  ['si', ['ගණිතය', 'විද්‍යාව', 'තොරතුරු තාක්ෂණය']],
  ['ta', ['கணிதம்', 'விஞ்ஞானம்', 'தகவல் தொழில்நுட்பம்']],
]) {
  const { t } = translatorFor(language);
  const family = () => new Family().do({ type: 'language/choose', language });

  async function openMarks(app) {
    const each = (value) => Object.fromEntries(subjects.map((name) => [name, value]));
    const marked = family()
      .child('Nimal')
      .challenge('Term', { goal: 225, subjects: each(100), rewards: ['Kite'] })
      .marks('Term', each(85));
    await app.page.setViewportSize({ width: 320, height: 568 });
    await openToday(app, marked);
    await app.tap(t('marks.enter'));
  }

  test(`at 320 × 568 in ${language}, a mark’s name, box and error stay in view and in place`, async ({
    app,
    page,
  }) => {
    await openMarks(app);
    for (const name of subjects) {
      const box = app.field(t('school.fieldFor', { name }));
      await box.fill('ab');
      await wholeInView(app.text(name), box, app.text(t('fieldError.absent')));
      const place = await box.boundingBox();
      for (const [text, total] of [
        ['', 170],
        ['8', 178],
        ['85', 255],
      ]) {
        await box.fill(text);
        await app.sees(new RegExp(`^${total} `));
        expect(await box.boundingBox()).toEqual(place);
      }
    }

    // What a 260 px keyboard leaves, with the ad's room given back as on a phone.
    await page.setViewportSize({ width: 320, height: 568 - 260 + 58 });
    const box = app.field(t('school.fieldFor', { name: subjects[1] }));
    await box.fill('ab');
    await wholeInView(
      app.text(subjects[1]),
      box,
      app.text(t('fieldError.absent')),
      app.button(t('common.save')),
    );
  });

  test(`at 320 × 568 in ${language}, a new paper’s first digit moves neither its box nor the switch`, async ({
    app,
    page,
  }) => {
    await openMarks(app);
    await app.tab(t('marks.newPaper')).click();
    const box = app.field(t('school.fieldFor', { name: subjects[0] }));
    async function places() {
      // A trial click waits until the box has stopped moving.
      await box.click({ trial: true });
      return [await box.boundingBox(), await page.getByRole('tablist').boundingBox()];
    }
    const before = await places();
    await box.fill('8');
    await app.sees(/^8 \//);
    expect(await places()).toEqual(before);
  });

  test(`in ${language}, Add child and the children’s names need no scrolling`, async ({
    app,
    page,
  }) => {
    const names = ['கார்த்திகேயன்', 'මුදියන්සේලාගේ'];
    const onSmallScreens = async (parts) => {
      for (const [width, height] of [
        [320, 568],
        [360, 640],
      ]) {
        await page.setViewportSize({ width, height });
        await wholeInView(...parts);
      }
    };
    await app.open(family());
    await onSmallScreens([app.button(t('family.addChild'))]);
    await app.open(
      family()
        .child(names[0])
        .child(names[1])
        .challenge('Term', { rewards: ['Kite'] }),
    );
    await onSmallScreens(names.map(app.text));
  });
}

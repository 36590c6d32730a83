import { translatorFor } from '#/i18n/translator';
import { Family } from '../support/family';
import { expect, test } from './app';

const wholeInView = (locator) => expect(locator).toBeInViewport({ ratio: 0.99 });

for (const [language, subjects] of [
  ['si', ['ගණිතය', 'විද්‍යාව', 'තොරතුරු තාක්ෂණය']],
  ['ta', ['கணிதம்', 'விஞ்ஞானம்', 'தகவல் தொழில்நுட்பம்']],
]) {
  const { t } = translatorFor(language);
  const family = () => new Family().do({ type: 'language/choose', language });

  test(`at 320 × 568 in ${language}, a mark’s name, box and error stay in view and in place`, async ({
    app,
    page,
  }) => {
    const each = (value) => Object.fromEntries(subjects.map((name) => [name, value]));
    const marked = family()
      .child('Nimal')
      .challenge('Term', { goal: 225, subjects: each(100), rewards: ['Kite'] })
      .marks('Term', each(85));
    await page.clock.setFixedTime(marked.now);
    await page.setViewportSize({ width: 320, height: 568 });
    await app.open(marked);
    await app.tap(t('marks.enter'));

    for (const name of subjects) {
      const box = app.field(t('school.fieldFor', { name }));
      await box.fill('ab');
      for (const part of [app.text(name), box, app.text(t('fieldError.absent'))])
        await wholeInView(part);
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
    for (const part of [
      app.text(subjects[1]),
      box,
      app.text(t('fieldError.absent')),
      app.button(t('common.save')),
    ])
      await wholeInView(part);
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
        for (const part of parts) await wholeInView(part);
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

import { Family } from '../support/family';

export const storedOrder = async (app) =>
  (await app.stored()).subjects.map((subject) => subject.name);

export async function openEditor(app, family) {
  await app.open(family);
  await app.openChallenge('Term 1');
  await app.more('Edit challenge');
}

export async function openBlankEditor(app, family = new Family().child('Nimal')) {
  await app.open(family);
  await app.tab('Challenges').click();
  await app.button('New challenge').first().click();
}

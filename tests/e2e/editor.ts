export const storedOrder = async (app) =>
  (await app.stored()).subjects.map((subject) => subject.name);

export async function openEditor(app, family) {
  await app.open(family);
  await app.openChallenge('Term 1');
  await app.tap('Edit challenge');
}

/** Opens the app with the phone's clock where the family's stands, so that "today" is theirs. */
export async function openOnItsDay(app, family) {
  await app.page.clock.install({ time: family.now });
  await app.open(family);
}

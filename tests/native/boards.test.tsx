import { slippingMaths } from '../support/boardFamilies';
import { control, launch, tap } from './phone';

it('a screen reader goes from a subject’s row to each result on its line', async () => {
  const family = slippingMaths();
  jest.setSystemTime(family.now);
  await launch(family);
  await tap('Leaderboards', 'tab');
  await tap('Subject boards', 'tab');
  await tap(/^Nimal, Maths, Best 80%, Latest 62%, down 18, /);
  for (const result of [/^Term 3, .* · 62%$/, /^Term 2, .* · 80%$/, /^Term 1, .* · 55%$/]) {
    await tap('Maths, oldest to newest: first 55%, last 62%, best 80%');
    expect(control(result)).toBeOnTheScreen();
  }
});

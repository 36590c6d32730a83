import { screen } from '@testing-library/react-native';
import { slippingMaths } from '../support/boardFamilies';
import { launch, tap } from './phone';

it('a screen reader goes from a subject’s row to each dot of its line', async () => {
  const family = slippingMaths();
  jest.setSystemTime(family.now);
  await launch(family);
  await tap('Leaderboards', 'tab');
  await tap('Subject boards', 'tab');
  await tap('Rank 1, Nimal, 80%, Latest 62% · change −18%, ranked by best in Maths');
  expect(screen.getAllByRole('img', { name: /%/ }).map(({ props }) => props['aria-label'])).toEqual(
    [
      'Maths, oldest to newest: first 55%, last 62%, best 80%',
      expect.stringMatching(/^Term 1, .* 2026, 55%$/),
      expect.stringMatching(/^Term 2, .* 2026, 80%$/),
      expect.stringMatching(/^Term 3, .* 2026, 62%$/),
    ],
  );
});

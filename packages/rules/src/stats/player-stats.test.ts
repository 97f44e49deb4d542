import { expect, test } from 'vitest';
import { playerStats } from '../index';

test('three cashes in ten games, one of them a win, is 30% in the money', () => {
  const results = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map((place) => ({ place, winnings: place <= 3 ? 500 : 0 }));
  expect(playerStats(results)).toMatchObject({ itmPercent: 30, averageFinish: 5.5 });
});

test('with no games there are no statistics', () => {
  expect(playerStats([])).toMatchObject({ itmPercent: null, averageFinish: null });
});

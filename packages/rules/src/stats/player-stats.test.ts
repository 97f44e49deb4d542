import { expect, test } from 'vitest';
import { moneyRecords, playerStats } from '../index';

test('three cashes in ten games, one of them a win, is 30% in the money', () => {
  const results = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map((place) => ({ place, winnings: place <= 3 ? 500 : 0 }));
  expect(playerStats(results)).toMatchObject({ itmPercent: 30, averageFinish: 5.5 });
});

test('with no games there are no statistics', () => {
  expect(playerStats([])).toMatchObject({ itmPercent: null, averageFinish: null });
});

test('money is kept apart by currency, and the net counts bounties and rebuys', () => {
  const results = [
    { currency: 'JPY', winnings: 9000, bounties: 0, spent: 3000 },
    { currency: 'EUR', winnings: 0, bounties: 500, spent: 4000 },
    { currency: 'EUR', winnings: 6000, bounties: 0, spent: 2000 },
  ];
  expect(moneyRecords(results)).toEqual([
    { currency: 'EUR', biggestPrize: 6000, spent: 6000, netOverTime: [-3500, 500] },
    { currency: 'JPY', biggestPrize: 9000, spent: 3000, netOverTime: [6000] },
  ]);
});

import { sum } from '../lists';
import type { Money } from '../money/currency';

export interface PlayerStats {
  itmPercent: number | null;
  averageFinish: number | null;
}

export function playerStats(results: readonly { place: number; winnings: Money }[]): PlayerStats {
  if (results.length === 0) return { itmPercent: null, averageFinish: null };
  return {
    itmPercent: (100 * results.filter(({ winnings }) => winnings > 0).length) / results.length,
    averageFinish: sum(results.map(({ place }) => place)) / results.length,
  };
}

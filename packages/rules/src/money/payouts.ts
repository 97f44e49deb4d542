import { sum } from '../lists';
import { allocate } from './allocate';
import type { Money } from './currency';

const toBasisPoints = (percent: number): number => Math.round(percent * 100);

/** Why these percentages cannot be a payout table, or null if they can. */
export function payoutPercentsProblem(percents: readonly number[]): string | null {
  if (percents.some((percent) => !(percent > 0))) return 'Every paid place needs more than 0%.';
  if (percents.some((percent) => Math.abs(percent * 100 - toBasisPoints(percent)) > 1e-6)) {
    return 'Use at most two decimals in a percentage.';
  }
  const total = sum(percents.map(toBasisPoints));
  if (total !== 10_000) return `Payouts must add up to 100%. These add up to ${total / 100}%.`;
  if (percents.some((percent, index) => percent > (percents[index - 1] ?? percent))) {
    return 'A worse place cannot pay more than a better one.';
  }
  return null;
}

/** Prizes from first place down. Places that nobody can reach are dropped and the rest rescaled. */
export function payouts(pool: Money, percents: readonly number[], playerCount: number, unit: Money): Money[] {
  return allocate(pool, percents.slice(0, playerCount).map(toBasisPoints), unit);
}

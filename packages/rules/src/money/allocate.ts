import { sum } from '../lists';
import type { Money } from './currency';

/**
 * Splits `total` by whole-number weights so that the shares add up exactly. Each share is rounded
 * down to `unit`, spare units go to the largest remainders (the earlier share on a tie), and
 * whatever is less than one unit goes to the first share.
 */
export function allocate(total: Money, weights: readonly number[], unit: Money = 1): Money[] {
  if (weights.length === 0) return [];
  // BigInt, because a pool in dong times a chip count is past what a double holds exactly.
  const divisor = BigInt(sum(weights)) * BigInt(unit);
  const shares = weights.map((weight) => {
    const exact = BigInt(total) * BigInt(weight);
    return { units: Number(exact / divisor), remainder: exact % divisor };
  });
  const spareUnits = Math.floor(total / unit) - sum(shares.map(({ units }) => units));
  const byRemainder = [...shares].sort((a, b) => Number(b.remainder - a.remainder));
  for (const share of byRemainder.slice(0, spareUnits)) share.units += 1;
  return shares.map(({ units }, index) => units * unit + (index === 0 ? total % unit : 0));
}

export function splitEvenly(total: Money, ways: number, unit: Money = 1): Money[] {
  return allocate(total, new Array<number>(ways).fill(1), unit);
}

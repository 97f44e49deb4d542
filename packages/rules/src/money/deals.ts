import { sum } from '../lists';
import { allocate, splitEvenly } from './allocate';
import type { Money } from './currency';
import { chipChopEquities, ICM_MAX_PLAYERS, icmEquities } from './icm';

export interface DealTerms {
  /** The prizes still to be won, best first. */
  prizes: readonly Money[];
  /** Held back from first prize, for the winner. */
  playFor: Money;
  unit: Money;
}

/** The most that can be held back without first prize falling below second. */
export const mostToPlayFor = ([first = 0, second = 0]: readonly Money[]): Money => first - second;

export const evenDeal = (playerCount: number, { prizes, playFor, unit }: DealTerms): Money[] =>
  splitEvenly(sum(prizes) - playFor, playerCount, unit);

export const chipChopDeal = (stacks: readonly number[], terms: DealTerms): Money[] =>
  inBanknotes(chipChopEquities, stacks, terms);

/** Null with more players than ICM can take. */
export const icmDeal = (stacks: readonly number[], terms: DealTerms): Money[] | null =>
  stacks.length > ICM_MAX_PLAYERS ? null : inBanknotes(icmEquities, stacks, terms);

const WEIGHT_SCALE = 1e12;

function inBanknotes(model: typeof icmEquities, stacks: readonly number[], terms: DealTerms): Money[] {
  const prizes = terms.prizes.map((prize, index) => (index === 0 ? prize - terms.playFor : prize));
  const total = sum(prizes);
  if (total === 0) return stacks.map(() => 0);
  const weights = model(stacks, prizes).map((equity) => Math.round((equity / total) * WEIGHT_SCALE));
  return allocate(total, weights, terms.unit);
}

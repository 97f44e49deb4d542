import { sum } from '../lists';

/** The work doubles with each player. */
export const ICM_MAX_PLAYERS = 20;

/**
 * Each stack's share of the prizes by the Independent Chip Model, exact and unrounded. Finishing
 * orders that fill the top places with the same set of players share their future, so it walks the
 * 2^n sets and not the n! orders. Empty stacks share the last places.
 */
export function icmEquities(stacks: readonly number[], prizes: readonly number[]): number[] {
  if (stacks.length > ICM_MAX_PLAYERS) throw new RangeError(`ICM takes at most ${ICM_MAX_PLAYERS} players`);
  if (!stacks.every((stack) => stack >= 0 && Number.isFinite(stack))) throw new RangeError('A stack is 0 or more');
  const count = stacks.length;
  const chips = Float64Array.from(stacks);
  const equities = new Float64Array(count);
  const chanceOfSet = new Float64Array(2 ** count);
  chanceOfSet[0] = 1;
  const everyone = 2 ** count - 1;

  for (let placed = 0; placed < everyone; placed++) {
    const chance = chanceOfSet[placed] as number;
    if (chance === 0) continue;
    let chipsLeft = 0;
    let playersLeft = 0;
    for (let rest = everyone ^ placed; rest; rest &= rest - 1) {
      chipsLeft += chips[lowestBit(rest)] as number;
      playersLeft++;
    }
    const prize = prizes[count - playersLeft];
    if (prize === undefined) continue;
    for (let rest = everyone ^ placed; rest; rest &= rest - 1) {
      const player = lowestBit(rest);
      const next = chance * (chipsLeft > 0 ? (chips[player] as number) / chipsLeft : 1 / playersLeft);
      (equities[player] as number) += next * prize;
      (chanceOfSet[placed | (1 << player)] as number) += next;
    }
  }
  return [...equities];
}

const lowestBit = (bits: number): number => 31 - Math.clz32(bits & -bits);

/** The prize for last place to each, and the rest by chips. */
export function chipChopEquities(stacks: readonly number[], prizes: readonly number[]): number[] {
  const locked = prizes[stacks.length - 1] ?? 0;
  const rest = sum(prizes.slice(0, stacks.length)) - locked * stacks.length;
  const chips = sum(stacks);
  return stacks.map((stack) => locked + (rest * stack) / chips);
}

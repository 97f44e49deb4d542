import { LIMITS } from '../limits';
import { countFromOne, sum } from '../lists';
import { breakOf } from './presets';
import type { AnteType, BlindLevel, Structure } from './structure';

/** A rule of thumb: play ends at about the level where this many big blinds are left in the whole tournament. */
const BIG_BLINDS_AT_THE_END = 20;
const STARTING_BIG_BLINDS = 100;
const ROUND_FIGURES = [10, 15, 20, 25, 30, 40, 50, 60, 80];
const SPARE_LEVELS = 4;
const BREAK_MINUTES = 10;
const MINUTES_BETWEEN_BREAKS = 90;

export interface StructureWishes {
  players: number;
  startingChips: number;
  chipValues: readonly number[];
  hours: number;
  anteType: AnteType;
}

/** The index of the level, `from` or later, in which play with this many chips is likely to end, or -1. */
export function likelyLastLevel(structure: Structure, chipsInPlay: number, from = 0): number {
  return structure.findIndex(
    ({ isBreak, bigBlind }, index) => index >= from && !isBreak && bigBlind * BIG_BLINDS_AT_THE_END >= chipsInPlay,
  );
}

/** Null if the chips are not known, or the blinds never get that high. */
export function likelyMinutes(structure: Structure, chipsInPlay: number): number | null {
  const last = chipsInPlay > 0 ? likelyLastLevel(structure, chipsInPlay) : -1;
  return last < 0 ? null : sum(structure.slice(0, last + 1).map(({ minutes }) => minutes));
}

/** Blinds that rise evenly to the likely end in about `hours`, each of which the chips can pay exactly. */
export function generateStructure({
  players,
  startingChips,
  chipValues,
  hours,
  anteType,
}: StructureWishes): BlindLevel[] {
  const payable = payableAmounts(chipValues);
  const first = nearest(payable, startingChips / STARTING_BIG_BLINDS / 2);
  const last = (players * startingChips) / BIG_BLINDS_AT_THE_END / 2;
  const growth = Math.max(1.25, (last / first) ** (1 / Math.min(22, 5 + 2 * hours)));

  const smallBlinds = [first];
  while (smallBlinds.filter((blind) => blind >= last).length <= SPARE_LEVELS) {
    const higher = payable.filter((amount) => amount > Math.max(...smallBlinds));
    if (higher.length === 0) break;
    smallBlinds.push(nearest(higher, first * growth ** smallBlinds.length));
  }

  const levelsToPlay = smallBlinds.filter((blind) => blind < last).length + 1;
  const breaks = Math.max(0, Math.floor((hours * 60 - 45) / MINUTES_BETWEEN_BREAKS));
  const { min, max } = LIMITS.levelMinutes;
  const minutes = Math.max(min, Math.min(max, Math.round((hours * 60 - breaks * BREAK_MINUTES) / levelsToPlay)));
  const breakEvery = Math.ceil(levelsToPlay / (breaks + 1));

  return smallBlinds.flatMap((smallBlind, index) => {
    const bigBlind = smallBlind * 2;
    const antes = { none: 0, bigBlind, everyone: payable.filter((amount) => amount <= bigBlind / 6).at(-1) ?? 0 };
    const level = {
      smallBlind,
      bigBlind,
      ante: index < levelsToPlay / 4 ? 0 : antes[anteType],
      minutes,
      isBreak: false,
    };
    return index > 0 && index % breakEvery === 0 ? [breakOf(BREAK_MINUTES), level] : [level];
  });
}

/** Round amounts, in order, that are a whole number of one kind of chip. */
function payableAmounts(chipValues: readonly number[]): number[] {
  const smallest = Math.min(...chipValues);
  const round = countFromOne(9).flatMap((digits) => ROUND_FIGURES.map((figure) => (figure * 10 ** (digits - 1)) / 10));
  const fewOfTheSmallest = countFromOne(4).map((count) => count * smallest);
  const ofOneKind = round.filter((amount) => chipValues.some((chip) => amount % chip === 0));
  // Odd chips, such as a set of 3s and 7s, make no round amounts.
  const amounts = ofOneKind.length > 0 ? ofOneKind : round.filter(Number.isInteger).map((count) => count * smallest);
  return [...new Set([...fewOfTheSmallest, ...amounts])]
    .filter((amount) => amount * 2 <= LIMITS.chips.max)
    .sort((a, b) => a - b);
}

function nearest(amounts: number[], target: number): number {
  const distance = (amount: number): number => Math.abs(Math.log(amount / target));
  return amounts.reduce((best, amount) => (distance(amount) < distance(best) ? amount : best));
}

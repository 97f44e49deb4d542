import { formatChips } from '../wording';

export interface BlindLevel {
  smallBlind: number;
  bigBlind: number;
  ante: number;
  minutes: number;
  isBreak: boolean;
}

export type Structure = readonly BlindLevel[];

export const ANTE_TYPES = ['none', 'bigBlind', 'everyone'] as const;
export type AnteType = (typeof ANTE_TYPES)[number];

export function levelAt(structure: Structure, index: number): BlindLevel {
  const level = structure[index];
  if (!level) throw new RangeError(`The structure has no level at index ${index}`);
  return level;
}

export const durationMs = (level: BlindLevel): number => level.minutes * 60_000;

/** The number that players call a level by. Breaks have none. */
export function levelNumber(structure: Structure, index: number): number | null {
  if (levelAt(structure, index).isBreak) return null;
  return structure.slice(0, index + 1).filter((level) => !level.isBreak).length;
}

export function levelName(structure: Structure, index: number): string {
  const number = levelNumber(structure, index);
  return number === null ? 'Break' : `Level ${number}`;
}

/** The index of level `number`, or null if the structure is shorter. */
export function indexOfLevel(structure: Structure, number: number): number | null {
  let seen = 0;
  const index = structure.findIndex((level) => !level.isBreak && ++seen === number);
  return index < 0 ? null : index;
}

export function nextBlinds(structure: Structure, index: number): BlindLevel | null {
  return structure.slice(index + 1).find((level) => !level.isBreak) ?? null;
}

export const formatBlinds = (level: BlindLevel): string =>
  `${formatChips(level.smallBlind)} / ${formatChips(level.bigBlind)}`;

export function formatAnte(level: BlindLevel, anteType: AnteType): string | null {
  if (level.isBreak || level.ante === 0 || anteType === 'none') return null;
  return `${anteType === 'bigBlind' ? 'BB ante' : 'Ante'} ${formatChips(level.ante)}`;
}

/** Why this structure cannot be played, or null if it can. */
export function structureProblem(structure: Structure): string | null {
  if (structure.every((level) => level.isBreak)) return 'Add at least one level with blinds.';
  for (const [index, level] of structure.entries()) {
    if (level.isBreak) continue;
    if (level.bigBlind < 1) return `${levelName(structure, index)} needs a big blind.`;
    if (level.smallBlind > level.bigBlind) {
      return `${levelName(structure, index)} has a small blind above its big blind.`;
    }
  }
  return null;
}

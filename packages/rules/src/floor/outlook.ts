import { msUntilLevel, readClock } from '../clock/clock';
import { likelyLastLevel } from '../clock/generator';
import type { PlayerId } from './actions';
import type { Floor } from './floor';
import { type FloorEntry, floorEntries } from './summary';

/** Null if the chips are not known, or the blinds never get that high. */
export function estimatedFinishMs(floor: Floor, nowMs: number): number | null {
  const { blindStructure } = floor.settings;
  if (floor.ending || floor.taken.chips === 0 || floor.playersLeft < 2) return null;
  const reading = readClock(floor.clock, blindStructure, nowMs);
  const last = likelyLastLevel(blindStructure, floor.taken.chips, reading.index);
  return last < 0 ? null : nowMs + msUntilLevel(reading, blindStructure, last + 1);
}

/** Null stands for not being checked in. */
export interface EntryChange {
  playerId: PlayerId;
  before: FloorEntry | null;
  after: FloorEntry | null;
}

const RESULT_FIELDS = ['place', 'tieSize', 'winnings', 'bounties', 'spent', 'knockouts'] as const;

/** Whose result a correction would change, best place first. */
export function changedEntries(before: Floor, after: Floor): EntryChange[] {
  const [was, now] = [before, after].map((floor) => new Map(floorEntries(floor).map((one) => [one.playerId, one])));
  return [...new Set([...before.players.keys(), ...after.players.keys()])]
    .map((playerId) => ({ playerId, before: was?.get(playerId) ?? null, after: now?.get(playerId) ?? null }))
    .filter((change) => RESULT_FIELDS.some((field) => change.before?.[field] !== change.after?.[field]))
    .sort((a, b) => (a.after?.place ?? 0) - (b.after?.place ?? 0));
}

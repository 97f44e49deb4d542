import type { ClockAnchor } from '../clock/clock';
import type { Money } from '../money/currency';
import type { PlayerId } from './actions';
import { isAwaitingFinish } from './apply';
import { entriesCloseAtMs, type Floor, holdsSlot, statusOf, type TournamentStatus } from './floor';
import { bountiesOf, payoutsOf, placingsOf, prizePool } from './placings';

/** The figures that everyone in the room may see. */
export interface FloorSummary {
  status: TournamentStatus;
  clock: ClockAnchor;
  /** 0 is "already", and null is "no time in sight". */
  entriesCloseAtMs: number | null;
  isAwaitingFinish: boolean;
  playersLeft: number;
  playerCount: number;
  entryCount: number;
  chipsInPlay: number;
  prizePool: Money;
  payouts: Money[];
}

export function summarise(floor: Floor): FloorSummary {
  return {
    status: statusOf(floor),
    clock: floor.clock,
    entriesCloseAtMs: entriesCloseAtMs(floor),
    isAwaitingFinish: isAwaitingFinish(floor),
    playersLeft: floor.playersLeft,
    playerCount: floor.players.size,
    entryCount: floor.entryCount,
    chipsInPlay: floor.taken.chips,
    prizePool: prizePool(floor),
    payouts: payoutsOf(floor),
  };
}

export const FLOOR_STATES = ['checkedIn', 'eliminated', 'finished'] as const;
export type FloorState = (typeof FLOOR_STATES)[number];

/** One player's night so far. */
export interface FloorEntry {
  playerId: PlayerId;
  floorState: FloorState;
  holdsSlot: boolean;
  tableNo: number | null;
  seatNo: number | null;
  place: number | null;
  tieSize: number;
  /** The prize for their place. Bounties are apart. */
  winnings: Money;
  bounties: Money;
  spent: Money;
  rebuys: number;
  addOns: number;
  knockouts: number;
}

export function floorEntries(floor: Floor): FloorEntry[] {
  const placings = placingsOf(floor);
  const isFinished = floor.ending?.status === 'finished';
  return [...floor.players.values()].map((player) => {
    const placing = placings.get(player.id);
    const seat = floor.ending ? null : player.seat;
    const stateInPlay = player.exit ? 'eliminated' : 'checkedIn';
    return {
      playerId: player.id,
      floorState: isFinished ? 'finished' : stateInPlay,
      holdsSlot: holdsSlot(floor, player),
      tableNo: seat?.tableNo ?? null,
      seatNo: seat?.seatNo ?? null,
      place: placing?.place ?? null,
      tieSize: placing?.tieSize ?? 1,
      winnings: placing?.prize ?? 0,
      bounties: bountiesOf(floor, player),
      spent: player.spent,
      rebuys: player.rebuys,
      addOns: player.addOns,
      knockouts: player.knockouts,
    };
  });
}

export const isClosedAt = (closeAtMs: number | null, nowMs: number): boolean =>
  closeAtMs !== null && closeAtMs <= nowMs;

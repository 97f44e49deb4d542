import { splitEvenly } from '../money/allocate';
import type { Knockout, PlayerId } from './actions';
import { type Floor, type FloorPlayer, updatePlayer } from './floor';
import type { Refusal } from './refusal';

/** Stacks compare only within a table. The tables are stored, so that a later seat change cannot alter places. */
export function completeKnockout(floor: Floor, knockout: Knockout): Knockout {
  if (!knockout.stacks || knockout.tableNos) return knockout;
  const tableNos = knockout.playerIds.flatMap((id) => floor.players.get(id)?.seat?.tableNo ?? []);
  return tableNos.length === knockout.playerIds.length ? { ...knockout, tableNos } : knockout;
}

export function applyKnockout(floor: Floor, knockout: Knockout): Refusal | null {
  const { playerIds, by = [] } = knockout;
  const refusal = knockoutRefusal(floor, playerIds, by);
  if (refusal) return refusal;

  const ranks = ranksOnHand(knockout);
  floor.lastExitOrder += playerIds.length;
  floor.playersLeft -= playerIds.length;
  for (const [namedAs, player] of playersById(floor, playerIds).entries()) {
    const order = floor.lastExitOrder - (ranks[namedAs] ?? 0);
    // After a deal, whoever leaves without losing a hand takes their own bounty with them.
    const kept = player.dealShare !== null && by.length === 0 ? player.bountyOnHead : 0;
    if (kept === 0) awardBounty(floor, player, by);
    updatePlayer(floor, player, {
      seat: null,
      isSeatLocked: false,
      bountyOnHead: 0,
      bountiesWon: player.bountiesWon + kept,
      exit: { order, namedAs, lastSeat: player.seat, isReleased: false },
    });
  }
  return null;
}

export function applyRelease(floor: Floor, playerId: PlayerId): Refusal | null {
  const player = floor.players.get(playerId);
  if (!player) return { code: 'not-checked-in', playerId };
  if (!player.exit) return { code: 'still-in', playerId };
  updatePlayer(floor, player, { exit: { ...player.exit, isReleased: true } });
  return null;
}

function knockoutRefusal(floor: Floor, playerIds: PlayerId[], by: PlayerId[]): Refusal | null {
  const named = new Set<PlayerId>();
  for (const playerId of [...playerIds, ...by]) {
    if (!floor.players.has(playerId)) return { code: 'not-checked-in', playerId };
    if (named.has(playerId)) return { code: 'named-twice', playerId };
    named.add(playerId);
  }
  const alreadyOut = playersById(floor, playerIds).find((player) => player.exit);
  if (alreadyOut) return { code: 'already-out', playerId: alreadyOut.id };
  return playerIds.length < floor.playersLeft ? null : { code: 'nobody-left' };
}

/** For each player, how many at their own table began the hand with more. Equal ranks tie. */
function ranksOnHand({ playerIds, stacks = [], tableNos = [] }: Knockout): number[] {
  return playerIds.map(
    (_, me) => stacks.filter((stack, other) => tableNos[other] === tableNos[me] && stack > (stacks[me] ?? 0)).length,
  );
}

function awardBounty(floor: Floor, loser: FloorPlayer, by: PlayerId[]): void {
  if (by.length === 0) floor.unclaimedBounties += loser.bountyOnHead;
  const shares = splitEvenly(loser.bountyOnHead, by.length);
  for (const [index, winner] of playersById(floor, by).entries()) {
    updatePlayer(floor, winner, {
      knockouts: winner.knockouts + 1,
      bountiesWon: winner.bountiesWon + (shares[index] ?? 0),
    });
  }
}

const playersById = (floor: Floor, ids: PlayerId[]): FloorPlayer[] => ids.flatMap((id) => floor.players.get(id) ?? []);

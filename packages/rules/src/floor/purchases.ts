import { LIMITS } from '../limits';
import type { Random } from '../lists';
import type { Payment, PlayerId, Purchase, PurchaseRequest, Seat } from './actions';
import { areEntriesOpen, type Floor, type FloorPlayer, hasRebuysLeft, updatePlayer } from './floor';
import type { Refusal } from './refusal';
import { drawLateSeat, occupantOf, takeSeat } from './seats';

/** Fills in what is decided once and then stored: the price, its split, and any seat draw. */
export function completePurchase(floor: Floor, request: PurchaseRequest, random: Random): Purchase {
  const seat = seatFor(floor, request, random);
  return { type: request.type, playerId: request.playerId, payment: paymentFor(floor, request), ...(seat && { seat }) };
}

export function listPrice(floor: Floor, { type, playerId }: PurchaseRequest): Omit<Payment, 'pool'> {
  const { buyIn, fee, bounty, startingChips, rebuy, addOn } = floor.settings;
  if (type === 'checkIn') return { amount: buyIn, fee, bounty, chips: startingChips };
  if (type === 'addOn') return { amount: addOn?.price ?? 0, fee: 0, bounty: 0, chips: addOn?.chips ?? 0 };
  return {
    amount: rebuy?.price ?? 0,
    fee: rebuy?.isReEntry ? fee : 0,
    // Only a knocked-out player has lost their bounty and needs another.
    bounty: floor.players.get(playerId)?.exit ? bounty : 0,
    chips: rebuy?.chips ?? 0,
  };
}

/** A short payment covers the bounty first, then the fee, and the pool gets the rest. */
function paymentFor(floor: Floor, request: PurchaseRequest): Payment {
  const list = listPrice(floor, request);
  const amount = request.amount ?? list.amount;
  const bounty = Math.min(list.bounty, amount);
  const fee = Math.min(list.fee, amount - bounty);
  return { amount, pool: amount - bounty - fee, fee, bounty, chips: list.chips };
}

function seatFor(floor: Floor, request: PurchaseRequest, random: Random): Seat | undefined {
  const exit = floor.players.get(request.playerId)?.exit;
  if (request.type === 'addOn' || (request.type === 'rebuy' && !exit)) return undefined;
  const wanted = request.seat ?? (floor.settings.rebuy?.isReEntry ? null : exit?.lastSeat);
  if (wanted && !occupantOf(floor, wanted)) return wanted;
  return floor.areSeatsDrawn ? drawLateSeat(floor, random) : undefined;
}

export function applyPurchase(floor: Floor, purchase: Purchase, atMs: number): Refusal | null {
  const { type, playerId, payment, seat } = purchase;
  const refusal = purchaseRefusal(floor, purchase, atMs);
  if (refusal) return refusal;

  const player = floor.players.get(playerId) ?? newPlayer(playerId);
  if (type === 'checkIn' || player.exit) floor.playersLeft += 1;
  if (type === 'checkIn' || (type === 'rebuy' && floor.settings.rebuy?.isReEntry)) floor.entryCount += 1;
  floor.taken = addPayments(floor.taken, payment);
  updatePlayer(floor, player, {
    exit: null,
    rebuys: player.rebuys + Number(type === 'rebuy'),
    addOns: player.addOns + Number(type === 'addOn'),
    spent: player.spent + payment.amount,
    bountyOnHead: player.bountyOnHead + payment.bounty,
  });
  return seat ? takeSeat(floor, playerId, seat) : null;
}

/** Why a player cannot make this purchase at `atMs`, or null if they can. */
export function purchaseRefusal(floor: Floor, { type, playerId }: PurchaseRequest, atMs: number): Refusal | null {
  const { rebuy, addOn } = floor.settings;
  const player = floor.players.get(playerId);
  if (type === 'rebuy' && !rebuy) return { code: 'no-rebuys' };
  if (type === 'addOn' && !addOn) return { code: 'no-add-ons' };
  if (!areEntriesOpen(floor, atMs)) return { code: 'entries-closed' };
  if (type === 'checkIn') {
    if (player) return { code: player.exit ? 'already-out' : 'already-checked-in', playerId };
    return floor.players.size < LIMITS.playersPerTournament.max ? null : { code: 'field-full' };
  }
  if (!player) return { code: 'not-checked-in', playerId };
  if (type === 'rebuy') {
    if (rebuy?.isReEntry && !player.exit) return { code: 'still-in', playerId };
    return hasRebuysLeft(floor, player) ? null : { code: 'rebuy-limit', playerId };
  }
  if (player.exit) return { code: 'already-out', playerId };
  return player.addOns < (addOn?.limit ?? Number.POSITIVE_INFINITY) ? null : { code: 'add-on-limit', playerId };
}

function newPlayer(id: PlayerId): FloorPlayer {
  const counts = { rebuys: 0, addOns: 0, spent: 0, knockouts: 0, bountyOnHead: 0, bountiesWon: 0 };
  return { id, seat: null, isSeatLocked: false, exit: null, dealShare: null, ...counts };
}

function addPayments(a: Payment, b: Payment): Payment {
  return {
    amount: a.amount + b.amount,
    pool: a.pool + b.pool,
    fee: a.fee + b.fee,
    bounty: a.bounty + b.bounty,
    chips: a.chips + b.chips,
  };
}

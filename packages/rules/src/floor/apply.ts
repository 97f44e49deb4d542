import { anchorAt, readClock, reanchor } from '../clock/clock';
import { isPurchase, type PlayAction } from './actions';
import { applyMarkPaid } from './cash-up';
import { applyClockAction } from './clock-actions';
import { applyDeal } from './deal';
import { areEntriesOpen, type Floor } from './floor';
import { applyKnockout, applyRelease } from './knockouts';
import { payoutsOf } from './placings';
import { applyPurchase } from './purchases';
import type { Refusal } from './refusal';
import { applySeatDraw, applySeatLock, takeSeat } from './seats';
import type { FloorSettings } from './settings';

/** Applies one action to `floor` in place. A refused action leaves it untouched. */
export function applyAction(floor: Floor, action: PlayAction, atMs: number): Refusal | null {
  if (floor.ending && !appliesAfterEnding(action, floor.ending.status)) return { code: floor.ending.status };

  switch (action.type) {
    case 'checkIn':
    case 'rebuy':
    case 'addOn':
      return applyPurchase(floor, action, atMs);
    case 'eliminate':
      return applyKnockout(floor, action) ?? finishIfWon(floor, atMs);
    case 'release':
      return applyRelease(floor, action.playerId);
    case 'seat':
      return takeSeat(floor, action.playerId, action);
    case 'drawSeats':
      return applySeatDraw(floor, action.seats);
    case 'lockSeat':
      return applySeatLock(floor, action.playerId, action.isLocked);
    case 'deal':
      return applyDeal(floor, action, atMs);
    case 'markPaid':
      return applyMarkPaid(floor, action.playerId, action.total);
    case 'closeEntries':
      floor.entriesClosedAtMs ??= atMs;
      return finishIfWon(floor, atMs);
    case 'cancel':
      return end(floor, 'cancelled', atMs);
    case 'configure':
      return configure(floor, action.settings, atMs);
    default:
      return applyClockAction(floor, action, atMs);
  }
}

/** Money and places must stand once accepted. Anything else may lapse when history changes beneath it. */
export const mustStand = (action: PlayAction): boolean =>
  isPurchase(action) || ['eliminate', 'deal', 'markPaid', 'configure'].includes(action.type);

function appliesAfterEnding({ type }: PlayAction, status: 'finished' | 'cancelled'): boolean {
  if (type === 'configure' || type === 'markPaid') return true;
  return status === 'finished' && (type === 'cancel' || type === 'closeEntries');
}

/** One player remains, but the others may still buy back in, so staff must say whether that is the end. */
export function isAwaitingFinish(floor: Floor): boolean {
  return !floor.ending && floor.playersLeft === 1 && floor.players.size > 1;
}

function finishIfWon(floor: Floor, atMs: number): null {
  const mayBuyBackIn = floor.settings.rebuy !== null && areEntriesOpen(floor, atMs);
  return isAwaitingFinish(floor) && !mayBuyBackIn ? end(floor, 'finished', atMs) : null;
}

function end(floor: Floor, status: 'finished' | 'cancelled', atMs: number): null {
  const { index, remainingMs } = readClock(floor.clock, floor.settings.blindStructure, atMs);
  floor.clock = anchorAt(floor.clock.state === 'ready' ? 'ready' : 'paused', index, remainingMs, atMs);
  floor.ending = { status, atMs };
  return null;
}

function configure(floor: Floor, settings: FloorSettings, atMs: number): Refusal | null {
  if (settings.currency !== floor.settings.currency && floor.taken.amount > 0) return { code: 'currency-in-use' };
  if (floor.playFor !== null && payoutsOf(floor).join() !== payoutsOf({ ...floor, settings }).join()) {
    return { code: 'deal-made' };
  }
  floor.clock = reanchor(floor.clock, floor.settings.blindStructure, settings.blindStructure, atMs);
  floor.settings = settings;
  return null;
}

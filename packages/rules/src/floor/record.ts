import { LIMITS } from '../limits';
import type { Random } from '../lists';
import {
  ACTION_FORMAT,
  type Action,
  type ActionId,
  type ActionRequest,
  isCorrection,
  isPurchase,
  type LoggedAction,
  type PlayAction,
  type PlayerId,
  type PlayRequest,
} from './actions';
import { applyAction, mustStand } from './apply';
import { copyFloor, type Floor } from './floor';
import { floorBefore, foldLog, type Ledger, standingActions, undoneActions } from './fold';
import { completeKnockout } from './knockouts';
import { completePurchase } from './purchases';
import type { Refusal } from './refusal';
import { occupantOf } from './seats';
import type { FloorSettings } from './settings';

export interface Stamp {
  id: ActionId;
  atMs: number;
  actorId: PlayerId | null;
}

export type Recorded = { ok: true; ledger: Ledger; logged: LoggedAction } | { ok: false; refusal: Refusal };

/** The opening settings stand at time zero, so that no action, however far it is backdated, precedes them. */
export function openLedger(settings: FloorSettings, { id, actorId }: Omit<Stamp, 'atMs'>): Ledger {
  return foldLog([{ id, actorId, format: ACTION_FORMAT, seq: 1, atMs: 0, action: { type: 'configure', settings } }]);
}

/** Judges a request and, if it stands, returns a new ledger that holds it. Server and phone both call this. */
export function record(ledger: Ledger, request: ActionRequest, stamp: Stamp, random: Random): Recorded {
  if (ledger.log.length >= LIMITS.actionsPerTournament.max) return refuse({ code: 'log-full' });
  const line = { ...stamp, format: ACTION_FORMAT, seq: ledger.log.length + 1 };
  if (request.type === 'merge') {
    const bothPlayed = [request.playerId, request.intoId].every((id) => ledger.floor.players.has(id));
    return bothPlayed
      ? refuse({ code: 'named-twice', playerId: request.intoId })
      : rewriteHistory(ledger, { ...line, action: request });
  }
  if (request.type === 'undo' || request.type === 'amend') return correct(ledger, request, line, random);

  const isLate = line.atMs < ledger.latestAtMs;
  const floor = isLate ? floorBefore(ledger.log, line) : copyFloor(ledger.floor);
  const action = complete(floor, request, random);
  const refusal = admit(floor, action, line.atMs);
  if (refusal) return refuse(refusal);

  const logged = { ...line, action };
  if (isLate) return rewriteHistory(ledger, logged);
  return { ok: true, logged, ledger: { ...ledger, log: [...ledger.log, logged], floor, latestAtMs: line.atMs } };
}

/** Catches a ledger up with actions that the server has already accepted, in order of arrival. */
export function extendLedger(ledger: Ledger, arrivals: readonly LoggedAction[]): Ledger {
  if (arrivals.length === 0) return ledger;
  const log = [...ledger.log, ...arrivals];
  const floor = copyFloor(ledger.floor);
  let { latestAtMs } = ledger;
  for (const { action, atMs } of arrivals) {
    if (isCorrection(action) || atMs < latestAtMs || applyAction(floor, action, atMs)) return foldLog(log);
    latestAtMs = atMs;
  }
  return { ...ledger, log, floor, latestAtMs };
}

type CorrectionRequest = Extract<ActionRequest, { actionId: ActionId }>;

function correct(
  ledger: Ledger,
  request: CorrectionRequest,
  line: Omit<LoggedAction, 'action'>,
  random: Random,
): Recorded {
  const target = ledger.log.find(({ id }) => id === request.actionId);
  if (!target) return refuse({ code: 'no-such-action' });
  if (undoneActions(ledger.log).has(target.id)) return refuse({ code: 'already-undone' });
  if (request.type === 'undo') {
    return target.seq === 1 || target.action.type === 'merge'
      ? refuse({ code: 'cannot-undo' })
      : rewriteHistory(ledger, { ...line, action: request });
  }

  if (isCorrection(target.action) || target.action.type === 'configure') return refuse({ code: 'cannot-amend' });
  const floor = floorBefore(ledger.log, target);
  const original = standingActions(ledger.log).find(({ id }) => id === target.id)?.action ?? target.action;
  const action = complete(floor, keepingSeat(request.action, original), random);
  const refusal = admit(floor, action, target.atMs);
  return refusal ? refuse(refusal) : rewriteHistory(ledger, { ...line, action: { ...request, action } });
}

/** Correcting who paid, or how much, is no reason to draw the seat again. */
function keepingSeat(request: PlayRequest, original: Action): PlayRequest {
  return isPurchase(request) && isPurchase(original) ? { ...request, seat: request.seat ?? original.seat } : request;
}

function complete(floor: Floor, request: PlayRequest, random: Random): PlayAction {
  if (isPurchase(request)) return completePurchase(floor, request, random);
  return request.type === 'eliminate' ? completeKnockout(floor, request) : request;
}

/** Applies a new action, which unlike a replayed one may not take somebody's seat. */
function admit(floor: Floor, action: PlayAction, atMs: number): Refusal | null {
  if (action.type === 'seat' && !floor.ending) {
    const occupant = occupantOf(floor, action);
    if (occupant?.seat && occupant.id !== action.playerId) {
      return { code: 'seat-taken', playerId: occupant.id, seat: occupant.seat };
    }
  }
  return applyAction(floor, action, atMs);
}

function rewriteHistory(before: Ledger, logged: LoggedAction): Recorded {
  const ledger = foldLog([...before.log, logged]);
  const blockedBy = standingActions(ledger.log).find(({ id, action }) => ledger.lapsed.has(id) && mustStand(action));
  return blockedBy ? refuse({ code: 'depended-on', blockedBy }) : { ok: true, ledger, logged };
}

const refuse = (refusal: Refusal): Recorded => ({ ok: false, refusal });

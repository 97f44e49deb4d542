import type { Money } from '../money/currency';
import type { FloorSettings } from './settings';

export type PlayerId = string;
export type ActionId = string;

export interface Seat {
  tableNo: number;
  seatNo: number;
}

/** What was paid and where it went. It is stored whole, so that editing prices never reprices history. */
export interface Payment {
  amount: Money;
  pool: Money;
  fee: Money;
  bounty: Money;
  chips: number;
}

export type PurchaseType = 'checkIn' | 'rebuy' | 'addOn';

export interface Purchase {
  type: PurchaseType;
  playerId: PlayerId;
  payment: Payment;
  /** The seat that was drawn along with it. */
  seat?: Seat;
}

export interface Knockout {
  type: 'eliminate';
  playerIds: PlayerId[];
  by?: PlayerId[];
  /** Chips at the start of the hand. It runs parallel to `playerIds`, as `tableNos` does. */
  stacks?: number[];
  tableNos?: number[];
}

export type Seating = Seat & { playerId: PlayerId };

/** Several players move at once, to seats that the device drew and showed. */
export interface SeatDraw {
  type: 'drawSeats';
  seats: Seating[];
}

export interface Deal {
  type: 'deal';
  shares: { playerId: PlayerId; amount: Money }[];
  /** Goes to the winner on top of their share. */
  playFor: Money;
}

export type ClockAction =
  | { type: 'start' | 'pause' | 'resume' }
  | { type: 'goToLevel'; index: number }
  | { type: 'adjustClock'; seconds: number };

/** Something that happened in the room. */
export type PlayAction =
  | Purchase
  | Knockout
  | ClockAction
  | ({ type: 'seat' } & Seating)
  | SeatDraw
  | { type: 'lockSeat'; playerId: PlayerId; isLocked: boolean }
  | Deal
  /** `total` is all that the player has been handed so far. */
  | { type: 'markPaid'; playerId: PlayerId; total: Money }
  /** Gives up the slot held for a knocked-out player who could still rebuy. */
  | { type: 'release'; playerId: PlayerId }
  | { type: 'closeEntries' | 'cancel' }
  | { type: 'configure'; settings: FloorSettings };

/** Two records turned out to be one person. Earlier lines are read as naming `intoId`. Only the server makes one. */
export interface Merge {
  type: 'merge';
  playerId: PlayerId;
  intoId: PlayerId;
}

export type Correction =
  Merge | { type: 'undo'; actionId: ActionId } | { type: 'amend'; actionId: ActionId; action: PlayAction };

export type Action = PlayAction | Correction;

/** Raise it when the meaning of a stored action changes, and migrate the old ones. */
export const ACTION_FORMAT = 1;

export interface LoggedAction<Kind extends Action = Action> {
  id: ActionId;
  format: number;
  /** The order of arrival at the server, which settles equal times. */
  seq: number;
  /** When staff recorded it, in server time. */
  atMs: number;
  actorId: PlayerId | null;
  action: Kind;
}

export interface PurchaseRequest {
  type: PurchaseType;
  playerId: PlayerId;
  /** The total paid, if not the list price. */
  amount?: Money;
  /** A seat that the device has already drawn and shown. */
  seat?: Seat;
}

export type PlayRequest = Exclude<PlayAction, Purchase> | PurchaseRequest;

/** An action as staff send it, before prices are filled in and seats drawn. */
export type ActionRequest =
  | Merge
  | PlayRequest
  | { type: 'undo'; actionId: ActionId }
  | { type: 'amend'; actionId: ActionId; action: PlayRequest };

export const isCorrection = (action: Action): action is Correction =>
  action.type === 'undo' || action.type === 'amend' || action.type === 'merge';

export const isPurchase = <Kind extends { type: string }>(
  action: Kind,
): action is Extract<Kind, { type: PurchaseType }> =>
  action.type === 'checkIn' || action.type === 'rebuy' || action.type === 'addOn';

/** Every player that an action names, for checking that they belong to the club. */
export function playersIn(action: Action | ActionRequest): PlayerId[] {
  if (action.type === 'amend') return playersIn(action.action);
  if (action.type === 'eliminate') return [...action.playerIds, ...(action.by ?? [])];
  if (action.type === 'drawSeats') return action.seats.map(({ playerId }) => playerId);
  if (action.type === 'deal') return action.shares.map(({ playerId }) => playerId);
  return 'playerId' in action ? [action.playerId] : [];
}

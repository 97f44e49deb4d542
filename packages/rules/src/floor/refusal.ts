import type { Money } from '../money/currency';
import type { LoggedAction, PlayerId, Seat } from './actions';

export type Refusal =
  | {
      code:
        | 'already-checked-in'
        | 'not-checked-in'
        | 'already-out'
        | 'still-in'
        | 'rebuy-limit'
        | 'add-on-limit'
        | 'named-twice';
      playerId: PlayerId;
    }
  | {
      code:
        | 'finished'
        | 'cancelled'
        | 'entries-closed'
        | 'field-full'
        | 'log-full'
        | 'no-rebuys'
        | 'no-add-ons'
        | 'nobody-left'
        | 'not-started'
        | 'no-such-level'
        | 'currency-in-use'
        | 'deal-players'
        | 'deal-made'
        | 'no-such-action'
        | 'already-undone'
        | 'cannot-undo'
        | 'cannot-amend';
    }
  | { code: 'deal-total'; leftToPay: Money }
  | { code: 'seat-taken'; playerId: PlayerId; seat: Seat }
  /** The change would make `blockedBy`, which was accepted, impossible. */
  | { code: 'depended-on'; blockedBy: LoggedAction };

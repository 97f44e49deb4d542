import {
  type Action,
  type ActionRequest,
  isPurchase,
  type Ledger,
  type PlayAction,
  type PlayRequest,
  record,
  type Stamp,
} from '@poker/rules';

export interface Guest {
  id: string;
  name: string;
}

/** An action that the server's log does not hold yet. */
export interface QueuedAction extends Stamp {
  tournamentId: string;
  request: ActionRequest;
  /** A new player that it names. */
  guest?: Guest;
  /** Why the server would not take it. It then waits for staff to dismiss it or send it again. */
  refusal?: string;
}

/** The request that makes the server store the price and the seat that staff were shown. */
export function asShown(action: Action): ActionRequest {
  if (action.type === 'undo' || action.type === 'merge') return action;
  return action.type === 'amend' ? { ...action, action: playAsShown(action.action) } : playAsShown(action);
}

function playAsShown(action: PlayAction): PlayRequest {
  if (!isPurchase(action)) return action;
  const { payment, ...purchase } = action;
  return { ...purchase, amount: payment.amount };
}

export interface LocalFold {
  base: Ledger;
  unsent: QueuedAction[];
  ledger: Ledger;
}

/**
 * The server's log with unsent actions on top, resuming from `previous` where it can. One that no
 * longer applies is left out here, but still sent, since the verdict is the server's.
 */
export function foldLocally(base: Ledger, unsent: QueuedAction[], previous?: LocalFold): LocalFold {
  const canResume = previous?.base === base && previous.unsent.every(({ id }, index) => unsent[index]?.id === id);
  if (canResume && previous.unsent.length === unsent.length) return previous;

  const accepted = new Set(base.log.map(({ id }) => id));
  let ledger = canResume ? previous.ledger : base;
  for (const { id, atMs, actorId, request } of unsent.slice(canResume ? previous.unsent.length : 0)) {
    if (accepted.has(id)) continue;
    // Seats are drawn already. If one has been taken since, any free one will do until the server redraws.
    const outcome = record(ledger, request, { id, atMs, actorId }, () => 0);
    if (outcome.ok) ledger = outcome.ledger;
  }
  return { base, unsent, ledger };
}

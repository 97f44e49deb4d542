import { type ActionId, isCorrection, type LoggedAction, type Merge, type PlayAction, playersIn } from './actions';
import { applyAction } from './apply';
import { emptyFloor, type Floor } from './floor';

/** A tournament's log, in order of arrival, with the floor that it folds to. */
export interface Ledger {
  readonly log: readonly LoggedAction[];
  readonly floor: Floor;
  /** The latest time in the log. An action at or after it needs no refold. */
  readonly latestAtMs: number;
  /** Actions that a later correction made pointless. */
  readonly lapsed: ReadonlySet<ActionId>;
}

export function foldLog(log: readonly LoggedAction[]): Ledger {
  const latestAtMs = log.reduce((latest, { atMs }) => Math.max(latest, atMs), 0);
  return { log, latestAtMs, ...replay(standingActions(log)) };
}

/** The floor as it stood just before `moment`, with every correction so far applied. */
export function floorBefore(log: readonly LoggedAction[], moment: Moment): Floor {
  return replay(standingActions(log).filter((logged) => inOrderOfPlay(logged, moment) < 0)).floor;
}

/** An undo can itself be undone, so the latest word on each action wins. */
export function undoneActions(log: readonly LoggedAction[]): Set<ActionId> {
  const undone = new Set<ActionId>();
  for (const { id, action } of [...log].reverse()) {
    if (action.type === 'undo' && !undone.has(id)) undone.add(action.actionId);
  }
  return undone;
}

/** What happened, in order of play: undone actions are gone and amended ones replaced. */
export function standingActions(log: readonly LoggedAction[]): LoggedAction<PlayAction>[] {
  const undone = undoneActions(log);
  const standing = new Map<ActionId, LoggedAction<PlayAction>>();
  for (const logged of log) {
    const { id, action } = logged;
    if (undone.has(id)) continue;
    if (!isCorrection(action)) standing.set(id, { ...logged, action });
    else if (action.type === 'amend') {
      const original = standing.get(action.actionId);
      if (original) standing.set(original.id, { ...original, action: action.action });
    } else if (action.type === 'merge') {
      for (const line of standing.values()) standing.set(line.id, { ...line, action: aliased(line.action, action) });
    }
  }
  return [...standing.values()].sort(inOrderOfPlay);
}

function aliased(action: PlayAction, { playerId, intoId }: Merge): PlayAction {
  if (!playersIn(action).includes(playerId)) return action;
  return JSON.parse(JSON.stringify(action), (_, value) => (value === playerId ? intoId : value));
}

type Moment = Pick<LoggedAction, 'atMs' | 'seq'>;

const inOrderOfPlay = (a: Moment, b: Moment): number => a.atMs - b.atMs || a.seq - b.seq;

function replay([opening, ...rest]: LoggedAction<PlayAction>[]): Pick<Ledger, 'floor' | 'lapsed'> {
  if (opening?.action.type !== 'configure') throw new Error('A floor log must open with its settings');
  const floor = emptyFloor(opening.action.settings);
  const lapsed = new Set<ActionId>();
  for (const { id, action, atMs } of rest) {
    if (applyAction(floor, action, atMs)) lapsed.add(id);
  }
  return { floor, lapsed };
}

import type { LoggedAction, TournamentStatus } from '@poker/rules';
import type { Message } from './chat';
import type { Board } from './display';
import type { Notification } from './notifications';
import type { ReadRoute } from './routes';
import type { Entry, TournamentDetails, TournamentFigures } from './tournaments';

/** `tournament` and `staff` take a tournament's id, and `display` its link's code. Each connection is put in its own `user` group. */
export type Group = `${'user' | 'club' | 'tournament' | 'staff' | 'display'}:${string}`;

/** Brings a copy that is at `fromVersion` or later up to `figures.version`. */
export interface TournamentUpdate {
  type: 'tournament';
  tournamentId: string;
  fromVersion: number;
  figures: TournamentFigures;
  details?: TournamentDetails;
  entries: Entry[];
}

export interface ClockEvent {
  type: 'clock';
  tournamentId: string;
  level: number;
  levelEndsAt: string | null;
  pausedRemainingSec: number | null;
  serverNow: string;
  status: TournamentStatus;
}

export type LiveEvent =
  | TournamentUpdate
  | ClockEvent
  | { type: 'actions'; tournamentId: string; log: LoggedAction[] }
  /** A message is new or has changed. */
  | { type: 'chat'; tournamentId: string; messageId: string; message: Message }
  | { type: 'display'; code: string; board: Board }
  | { type: 'notification'; notification: Notification }
  /** What these routes last replied is out of date. */
  | { type: 'stale'; routes: ReadRoute[] };

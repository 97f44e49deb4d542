import type { NotificationKind } from '@poker/contract';

export interface Push {
  /** A user's id, an Expo token, or a Web Push address. */
  to: string;
  keys: { p256dh: string; auth: string } | null;
  title: string;
  body: string;
  data: { id: number; tournamentId: string; kind: NotificationKind };
}

/** "failed" is worth another try, "refused" is not, and "dead" means the token is to be forgotten. */
export type Outcome =
  | { status: 'sent' | 'refused' | 'dead' }
  | { status: 'failed'; retryAfterMs?: number }
  | { status: 'accepted'; receiptId: string };

export interface PushSender {
  /** One outcome for each push, in order. It does not throw. */
  send(pushes: Push[]): Promise<Outcome[]>;
}

/** After this, a seat is old news. */
export const timeToLiveSec = ({ data }: Push): number => (data.kind === 'seating' ? 1_800 : 86_400);

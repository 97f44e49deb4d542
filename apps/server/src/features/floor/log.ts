import { extendLedger, foldLog, type Ledger, type LoggedAction } from '@poker/rules';
import { and, eq, gt } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../db/database';
import { actions } from '../../db/schema/floor';

export function loadLog(
  db: Db,
  tournamentId: string,
  { afterSeq = 0, afterVersion = 0 }: { afterSeq?: number; afterVersion?: number },
): Promise<LoggedAction[]> {
  const { id, format, seq, atMs, actorId, action } = actions;
  return db
    .select({ id, format, seq, atMs, actorId, action })
    .from(actions)
    .where(and(eq(actions.tournamentId, tournamentId), gt(seq, afterSeq), gt(actions.version, afterVersion)))
    .orderBy(seq);
}

/** Folds of committed logs. Each is checked against the database before use, since other processes write too. */
const folds = new LRUCache<string, Ledger>({ maxSize: 200_000, sizeCalculation: (ledger) => ledger.log.length });

export function rememberLedger(tournamentId: string, ledger: Ledger): void {
  folds.set(tournamentId, ledger);
}

export async function loadLedger(tx: Db, tournament: { id: string; lastActionId: string | null }): Promise<Ledger> {
  const known = folds.get(tournament.id);
  const last = known?.log.at(-1);
  if (known && last) {
    if (last.id === tournament.lastActionId) return known;
    const [overlap, ...arrivals] = await loadLog(tx, tournament.id, { afterSeq: last.seq - 1 });
    // No overlap means that a restore has replaced the log.
    if (overlap?.id === last.id) return extendLedger(known, arrivals);
  }
  return foldLog(await loadLog(tx, tournament.id, {}));
}

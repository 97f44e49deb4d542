import { and, eq, inArray, isNull, ne, notInArray, type SQL, sql } from 'drizzle-orm';
import { type Db, only, rowsOf } from '../../db/database';
import { entries, tournaments } from '../../db/schema/tournaments';
import { conflict } from '../../refused';

// The waitlist rule itself is in the Postgres functions, which return these codes.
const REFUSALS = {
  finished: 'This tournament has finished.',
  cancelled: 'This tournament is cancelled.',
  'entries-closed': 'Entries are closed.',
  'checked-in': 'A player who has checked in cannot be unregistered. Staff can undo the check-in.',
};

async function call(db: Db, change: SQL): Promise<void> {
  const { code } = only(await rowsOf<{ code: keyof typeof REFUSALS | null }>(db, sql`select ${change} as code`));
  if (code) throw conflict(code, REFUSALS[code]);
}

export const register = (db: Db, tournamentId: string, playerId: string): Promise<void> =>
  call(db, sql`register_player(${tournamentId}, ${playerId})`);

export const unregister = (db: Db, tournamentId: string, playerId: string): Promise<void> =>
  call(db, sql`unregister_player(${tournamentId}, ${playerId})`);

/** For whatever may have freed a slot, while it holds the tournament's lock and after it has raised the version. */
export async function settleWaitlist(tx: Db, tournamentId: string): Promise<void> {
  await tx.execute(sql`select settle_waitlist(${tournamentId})`);
}

/** Frees every slot that these players hold in a tournament they have not yet checked in to. */
export async function withdrawFromAll(tx: Db, playerIds: string[]): Promise<void> {
  const held = await tx
    .select({ tournamentId: entries.tournamentId, playerId: entries.playerId })
    .from(entries)
    .innerJoin(tournaments, eq(tournaments.id, entries.tournamentId))
    .where(
      and(
        inArray(entries.playerId, playerIds),
        ne(entries.registration, 'unregistered'),
        isNull(entries.floorState),
        notInArray(tournaments.status, ['finished', 'cancelled']),
      ),
    )
    // Locks are always taken in one order, so that two withdrawals cannot deadlock.
    .orderBy(entries.tournamentId);
  for (const { tournamentId, playerId } of held) {
    await tx.execute(sql`select unregister_player(${tournamentId}, ${playerId})`);
  }
}

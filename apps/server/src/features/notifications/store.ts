import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { players } from '../../db/schema/clubs';
import { notifications, type Occasion } from '../../db/schema/notifications';

/** Stores notifications in the transaction that causes them. Guests and former members get none. */
export async function notifyPlayers(
  tx: Db,
  tournamentId: string,
  notices: { playerId: string; occasion: Occasion }[],
): Promise<void> {
  if (notices.length === 0) return;
  await tx.execute(sql`
    insert into ${notifications} (user_id, tournament_id, occasion)
    select ${players.userId}, ${tournamentId}, notice.occasion
    from jsonb_to_recordset(${JSON.stringify(notices)}::text::jsonb) as notice ("playerId" uuid, occasion jsonb)
    join ${players} on ${players.id} = notice."playerId"
    where ${players.userId} is not null and ${players.status} = 'active'`);
}

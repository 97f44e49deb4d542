import type { Result } from '@poker/contract';
import { desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { clubs, players } from '../../db/schema/clubs';
import { leagues } from '../../db/schema/leagues';
import { results } from '../../db/schema/results';
import { tournaments } from '../../db/schema/tournaments';

export async function listResults(db: Db, userId: string): Promise<Result[]> {
  const rows = await db
    .select({
      tournamentId: tournaments.id,
      name: tournaments.name,
      startsAt: tournaments.startsAt,
      buyIn: sql<number>`${tournaments.settings} -> 'buyIn'`,
      currency: sql<string>`${tournaments.settings} ->> 'currency'`,
      place: results.place,
      tieSize: results.tieSize,
      fieldSize: results.fieldSize,
      winnings: results.winnings,
      bounties: results.bounties,
      spent: results.spent,
      clubId: clubs.id,
      clubName: clubs.name,
      leagueId: leagues.id,
      leagueName: leagues.name,
    })
    .from(results)
    .innerJoin(players, eq(players.id, results.playerId))
    .innerJoin(tournaments, eq(tournaments.id, results.tournamentId))
    .innerJoin(clubs, eq(clubs.id, tournaments.clubId))
    .leftJoin(leagues, eq(leagues.id, tournaments.leagueId))
    .where(eq(players.userId, userId))
    .orderBy(desc(tournaments.startsAt));
  return rows.map((row) => ({ ...row, startsAt: row.startsAt.toISOString() }));
}

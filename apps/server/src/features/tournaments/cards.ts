import type { TournamentCard } from '@poker/contract';
import { isClosedAt } from '@poker/rules';
import { and, asc, desc, eq, not, type SQL, sql } from 'drizzle-orm';
import type { Member } from '../../auth/membership';
import type { Db } from '../../db/database';
import { pageOf } from '../../db/paging';
import { clubs, players } from '../../db/schema/clubs';
import { entries, tournaments } from '../../db/schema/tournaments';
import { standingOf } from './view';

const PAST_PAGE = 30;
const MOST_TO_PLAY = 500;

// Spelled out, with no parameters, so that the planner can use the partial index.
const IS_TO_PLAY = sql`(${tournaments.status} not in ('finished', 'cancelled'))`;

/** A night that nobody ever started drops off Home after a day, and stays on the club's schedule. */
export function listMyTournaments(db: Db, userId: string): Promise<TournamentCard[]> {
  const isCurrent = sql`(${tournaments.status} <> 'scheduled' or ${tournaments.startsAt} > now() - interval '1 day')`;
  return listCards(db, and(eq(players.userId, userId), IS_TO_PLAY, isCurrent), asc, MOST_TO_PLAY);
}

export function listSchedule(db: Db, member: Member): Promise<TournamentCard[]> {
  return listCards(db, and(isViewer(member), IS_TO_PLAY), asc, MOST_TO_PLAY);
}

export async function listPastTournaments(
  db: Db,
  member: Member,
  cursor: string | undefined,
): Promise<{ items: TournamentCard[]; nextCursor: string | null }> {
  const isOlder = cursor
    ? sql`(${tournaments.startsAt}, ${tournaments.id}) < (select starts_at, id from ${tournaments} shown where shown.id = ${cursor})`
    : undefined;
  const cards = await listCards(db, and(isViewer(member), not(IS_TO_PLAY), isOlder), desc, PAST_PAGE + 1);
  return pageOf(cards, PAST_PAGE, ({ id }) => id);
}

const isViewer = ({ clubId, playerId }: Member): SQL | undefined =>
  and(eq(players.id, playerId), eq(tournaments.clubId, clubId));

async function listCards(
  db: Db,
  where: SQL | undefined,
  direction: typeof asc,
  limit: number,
): Promise<TournamentCard[]> {
  const { id, clubId, leagueId, name, startsAt, status, capacity, fieldSize, slotsTaken, entriesCloseAt } = tournaments;
  const rows = await db
    .select({
      ...{ id, clubId, leagueId, name, startsAt, status, capacity, fieldSize, slotsTaken, entriesCloseAt },
      buyIn: sql<number>`${tournaments.settings} -> 'buyIn'`,
      currency: sql<string>`${tournaments.settings} ->> 'currency'`,
      clubName: clubs.name,
      timeZone: clubs.timeZone,
      myRole: players.role,
      entry: entries,
    })
    .from(players)
    .innerJoin(clubs, eq(clubs.id, players.clubId))
    .innerJoin(tournaments, eq(clubId, clubs.id))
    .leftJoin(entries, and(eq(entries.tournamentId, id), eq(entries.playerId, players.id)))
    .where(and(eq(players.status, 'active'), where))
    .orderBy(direction(startsAt), direction(id))
    .limit(limit);

  return rows.map(({ entry, entriesCloseAt, ...card }) => {
    const entriesCloseAtMs = entriesCloseAt?.getTime() ?? null;
    const myEntry = entry && standingOf(entry, isClosedAt(entriesCloseAtMs, Date.now()));
    return { ...card, startsAt: card.startsAt.toISOString(), entriesCloseAtMs, myEntry };
  });
}

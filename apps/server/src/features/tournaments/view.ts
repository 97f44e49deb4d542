import type { Entry, Tournament, TournamentDetails, TournamentFigures } from '@poker/contract';
import { entryState, isClosedAt, reportClock } from '@poker/rules';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import type { Member } from '../../auth/membership';
import type { Db } from '../../db/database';
import { clubs, players } from '../../db/schema/clubs';
import { entries, tournaments } from '../../db/schema/tournaments';
import { notFound } from '../../refused';

interface Header {
  details: TournamentDetails;
  figures: TournamentFigures;
  detailsVersion: number;
  clockVersion: number;
}

/** Read it before the entries: entries newer than their header are put right by the next update, older ones never. */
export async function loadHeader(db: Db, tournamentId: string): Promise<Header> {
  const [row] = await db
    .select({ ...getTableColumns(tournaments), clubName: clubs.name, timeZone: clubs.timeZone })
    .from(tournaments)
    .innerJoin(clubs, eq(clubs.id, tournaments.clubId))
    .where(eq(tournaments.id, tournamentId));
  if (!row) throw notFound('tournament');
  const { id, clubId, clubName, timeZone, leagueId, name, capacity, fieldSize, slotsTaken, version } = row;
  return {
    details: {
      ...row.settings,
      id,
      clubId,
      clubName,
      timeZone,
      leagueId,
      name,
      capacity,
      isPastResult: row.lastActionId === null,
      startsAt: row.startsAt.toISOString(),
    },
    figures: { ...row.summary, fieldSize, slotsTaken, version },
    detailsVersion: row.detailsVersion,
    clockVersion: row.clockVersion,
  };
}

export async function loadEntries(db: Db, { details, figures }: Header, afterVersion = 0): Promise<Entry[]> {
  const rows = await db
    .select({ entry: entries, player: { id: players.id, name: players.name, userId: players.userId } })
    .from(entries)
    .innerJoin(players, eq(players.id, entries.playerId))
    .where(and(eq(entries.tournamentId, details.id), gt(entries.version, afterVersion)))
    .orderBy(entries.createdAt, entries.playerId);
  const areEntriesClosed = isClosedAt(figures.entriesCloseAtMs, Date.now());
  return rows.map(({ entry, player }) => toEntry(entry, player, areEntriesClosed));
}

export async function loadTournament(db: Db, tournamentId: string, { playerId, role }: Member): Promise<Tournament> {
  const header = await loadHeader(db, tournamentId);
  const { details, figures } = header;
  const allEntries = await loadEntries(db, header);
  const now = new Date();
  return {
    ...details,
    ...figures,
    ...reportClock(figures.clock, details.blindStructure, now.getTime()),
    serverNow: now.toISOString(),
    entries: allEntries,
    me: { playerId, role },
  };
}

/** A player of the club who never entered counts as unregistered. */
export async function loadEntry(db: Db, tournamentId: string, playerId: string): Promise<Entry> {
  const [row] = await db
    .select({
      entry: entries,
      player: { id: players.id, name: players.name, userId: players.userId },
      closeAt: tournaments.entriesCloseAt,
    })
    .from(tournaments)
    .innerJoin(players, and(eq(players.clubId, tournaments.clubId), eq(players.id, playerId)))
    .leftJoin(entries, and(eq(entries.tournamentId, tournaments.id), eq(entries.playerId, players.id)))
    .where(eq(tournaments.id, tournamentId));
  if (!row) throw notFound('player');
  return toEntry(row.entry, row.player, isClosedAt(row.closeAt?.getTime() ?? null, Date.now()));
}

type EntryRow = typeof entries.$inferSelect;

export function standingOf(
  entry: EntryRow | null,
  areEntriesClosed: boolean,
): Pick<Entry, 'state' | 'waitlistPos' | 'place'> {
  if (!entry) return { state: 'unregistered', waitlistPos: null, place: null };
  const state = entryState(entry, areEntriesClosed);
  return { state, waitlistPos: state === 'waitlisted' ? entry.waitlistPos : null, place: entry.place };
}

function toEntry(
  entry: EntryRow | null,
  player: { id: string; name: string; userId: string | null },
  areEntriesClosed: boolean,
): Entry {
  const { tableNo = null, seatNo = null, tieSize = 1, winnings = 0, bounties = 0, knockouts = 0 } = entry ?? {};
  return {
    playerId: player.id,
    name: player.name,
    isGuest: player.userId === null,
    ...standingOf(entry, areEntriesClosed),
    tableNo,
    seatNo,
    movedAtMs: entry?.movedAtMs ?? undefined,
    tieSize,
    winnings,
    bounties,
    knockouts,
  };
}

import { isDeepStrictEqual } from 'node:util';
import { type FloorEntry, floorEntries, isClosedAt, type Ledger, summarise } from '@poker/rules';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { entries, tournaments } from '../../db/schema/tournaments';
import { announceStale } from '../../live/announce';
import { notifyEntrants, notifyPlayers } from '../notifications';
import { settleWaitlist } from '../registration';
import { replaceResults } from '../results';

type TournamentRow = typeof tournaments.$inferSelect;
type DerivedColumns = Pick<TournamentRow, 'settings' | 'summary' | 'status' | 'entriesCloseAt' | 'lastActionId'>;

export function derivedColumns({ floor, log }: Ledger): DerivedColumns {
  const summary = summarise(floor);
  return {
    settings: floor.settings,
    summary,
    status: summary.status,
    entriesCloseAt: summary.entriesCloseAtMs === null ? null : new Date(summary.entriesCloseAtMs),
    lastActionId: log.at(-1)?.id ?? null,
  };
}

/** Stores what follows from the end state: the rows that lists read, promotions, notifications and results. */
export async function saveDerived(
  tx: Db,
  tournament: TournamentRow,
  before: Ledger,
  after: Ledger,
  details: Partial<TournamentRow> | null,
): Promise<void> {
  const { id, clubId, summary: was } = tournament;
  const version = tournament.version + 1;
  const { settings, ...derived } = derivedColumns(after);
  const { summary } = derived;
  const isEdited =
    details !== null || (settings !== before.floor.settings && !isDeepStrictEqual(settings, tournament.settings));
  const hasNewStatus = summary.status !== was.status;
  const hasNewClock = isEdited || hasNewStatus || !isDeepStrictEqual(summary.clock, was.clock);
  await tx
    .update(tournaments)
    .set({
      ...derived,
      version,
      ...(isEdited && { ...details, settings, detailsVersion: version }),
      ...(hasNewClock && { clockVersion: version }),
    })
    .where(eq(tournaments.id, id));

  const entriesNow = floorEntries(after.floor);
  await saveEntries(tx, id, version, floorEntries(before.floor), entriesNow);
  if (isClosedAt(was.entriesCloseAtMs, Date.now()) !== isClosedAt(summary.entriesCloseAtMs, Date.now())) {
    // Waiters and no-shows lapse, or come back, without their rows changing.
    await tx
      .update(entries)
      .set({ version })
      .where(and(eq(entries.tournamentId, id), isNull(entries.floorState)));
  }
  await settleWaitlist(tx, id);
  if (hasNewStatus && summary.status === 'cancelled') await notifyEntrants(tx, id, { type: 'cancelled' });
  else if (
    summary.status === 'scheduled' &&
    details?.startsAt &&
    details.startsAt.getTime() !== tournament.startsAt.getTime()
  ) {
    await notifyEntrants(tx, id, { type: 'moved' });
  }

  if (was.status === 'finished' || summary.status === 'finished') {
    await replaceResults(tx, id, summary.status === 'finished' ? resultRows(entriesNow) : []);
    await announceStale(tx, `club:${clubId}`, 'GET /me/results', 'GET /leagues/:leagueId/standings');
  }
  if (isEdited || hasNewStatus) {
    await announceStale(
      tx,
      `club:${clubId}`,
      'GET /me/tournaments',
      'GET /clubs/:clubId/tournaments',
      'GET /clubs/:clubId/past-tournaments',
      'GET /clubs/:clubId/calendar',
    );
  }
}

const OFF_THE_FLOOR = { floorState: null, holdsSlot: false, tieSize: 1, winnings: 0, bounties: 0, knockouts: 0 };

async function saveEntries(
  tx: Db,
  tournamentId: string,
  version: number,
  before: FloorEntry[],
  after: FloorEntry[],
): Promise<void> {
  const was = new Map(before.map((entry) => [entry.playerId, entry]));
  const stillHere = new Set(after.map(({ playerId }) => playerId));
  const changed = after.filter((entry) => differs(entry, was.get(entry.playerId)));
  const undone = before
    .filter(({ playerId }) => !stillHere.has(playerId))
    .map(({ playerId }) => ({ playerId, ...OFF_THE_FLOOR }));
  if (changed.length + undone.length === 0) return;

  await tx.execute(sql`
    insert into ${entries} (
      tournament_id, version, player_id, floor_state, holds_slot, table_no, seat_no, place, tie_size, winnings, bounties, knockouts)
    select ${tournamentId}, ${version}, *
    from jsonb_to_recordset(${JSON.stringify([...changed, ...undone])}::text::jsonb) as entry (
      "playerId" uuid, "floorState" text, "holdsSlot" boolean, "tableNo" int, "seatNo" int,
      place int, "tieSize" int, winnings bigint, bounties bigint, knockouts int)
    on conflict (tournament_id, player_id) do update
    set version = excluded.version, floor_state = excluded.floor_state, holds_slot = excluded.holds_slot,
      table_no = excluded.table_no, seat_no = excluded.seat_no, place = excluded.place, tie_size = excluded.tie_size,
      winnings = excluded.winnings, bounties = excluded.bounties, knockouts = excluded.knockouts,
      moved_at_ms = case when entries.table_no <> excluded.table_no or entries.seat_no <> excluded.seat_no
        then ${Date.now()} else entries.moved_at_ms end`);

  const seatings = changed.flatMap(({ playerId, tableNo, seatNo }) => {
    const old = was.get(playerId);
    if (tableNo === null || seatNo === null || (old?.tableNo === tableNo && old.seatNo === seatNo)) return [];
    return [{ playerId, occasion: { type: 'seated' as const, tableNo, seatNo } }];
  });
  await notifyPlayers(tx, tournamentId, seatings);
}

function differs(entry: FloorEntry, old: FloorEntry | undefined): boolean {
  return !old || (Object.keys(entry) as (keyof FloorEntry)[]).some((key) => entry[key] !== old[key]);
}

function resultRows(played: FloorEntry[]): (FloorEntry & { place: number; fieldSize: number })[] {
  return played.flatMap(({ place, ...entry }) =>
    place === null ? [] : [{ ...entry, place, fieldSize: played.length }],
  );
}

import { TZDate } from '@date-fns/tz';
import { cashUp, currencyDigits, floorEntries, foldLog, formatPoints, toWholeUnits } from '@poker/rules';
import { eq, sql } from 'drizzle-orm';
import Papa from 'papaparse';
import type { Member } from '../../auth/membership';
import { type Db, only } from '../../db/database';
import { clubs, players } from '../../db/schema/clubs';
import { results } from '../../db/schema/results';
import { tournaments } from '../../db/schema/tournaments';
import { notFound } from '../../refused';
import { loadLog } from '../floor';
import { loadTable } from '../leagues';

interface CsvFile {
  fileName: string;
  csv: string;
}

/** The byte-order mark tells Excel that it is UTF-8, and text that looks like a formula is guarded. */
function csvFile(title: string, fields: string[], data: (string | number)[][]): CsvFile {
  return {
    fileName: `${title.replace(/[^\p{L}\d]+/gu, '-')}.csv`,
    csv: `\ufeff${Papa.unparse({ fields, data }, { escapeFormulae: /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/ })}\r\n`,
  };
}

const inCurrency =
  (currency: string) =>
  (amount: number): string =>
    toWholeUnits(amount, currency).toFixed(currencyDigits(currency));

export async function exportResults(db: Db, clubId: string): Promise<CsvFile> {
  const club = only(await db.select().from(clubs).where(eq(clubs.id, clubId)));
  const rows = await db
    .select({
      result: results,
      player: players.name,
      night: { name: tournaments.name, startsAt: tournaments.startsAt },
      buyIn: sql<number>`${tournaments.settings} -> 'buyIn'`,
      currency: sql<string>`${tournaments.settings} ->> 'currency'`,
    })
    .from(results)
    .innerJoin(tournaments, eq(tournaments.id, results.tournamentId))
    .innerJoin(players, eq(players.id, results.playerId))
    .where(eq(tournaments.clubId, clubId))
    .orderBy(tournaments.startsAt, tournaments.id, results.place);

  const data = rows.map(
    ({ result: { place, winnings, bounties, spent, knockouts }, player, night, buyIn, currency }) => {
      const amounts = [winnings, bounties, buyIn, spent].map(inCurrency(currency));
      return [
        new TZDate(night.startsAt, club.timeZone).toISOString().slice(0, 10),
        night.name,
        place,
        player,
        ...amounts,
        currency,
        knockouts,
      ];
    },
  );
  return csvFile(
    `${club.name} results`,
    ['Date', 'Tournament', 'Place', 'Player', 'Prize', 'Bounties', 'Buy-in', 'Spent', 'Currency', 'Knockouts'],
    data,
  );
}

export async function exportStandings(db: Db, leagueId: string, member: Member): Promise<CsvFile> {
  const { league, items } = await loadTable(db, leagueId, member);
  return csvFile(
    league.name,
    ['Rank', 'Player', 'Points', 'Played'],
    items.map(({ rank, name, points, played }) => [rank, name, Number(formatPoints(points)), played]),
  );
}

export async function exportCashUp(db: Db, clubId: string, tournamentId: string): Promise<CsvFile> {
  const log = await loadLog(db, tournamentId, {});
  if (log.length === 0) throw notFound('cash-up');
  const { floor } = foldLog(log);
  const { currency } = floor.settings;
  const { name } = only(
    await db.select({ name: tournaments.name }).from(tournaments).where(eq(tournaments.id, tournamentId)),
  );
  const names = new Map(
    (await db.select().from(players).where(eq(players.clubId, clubId))).map((player) => [player.id, player.name]),
  );
  const accounts = new Map(cashUp(floor).accounts.map((account) => [account.playerId, account]));
  const data = floorEntries(floor)
    .sort((a, b) => (a.place ?? 0) - (b.place ?? 0))
    .map(({ playerId, place, spent, winnings, bounties }) => {
      const { paidOut = 0, owed = 0 } = accounts.get(playerId) ?? {};
      return [
        place ?? '',
        names.get(playerId) ?? '',
        ...[spent, winnings, bounties, paidOut, owed].map(inCurrency(currency)),
        currency,
      ];
    });
  return csvFile(
    `${name} cash-up`,
    ['Place', 'Player', 'Spent', 'Prize', 'Bounties', 'Handed over', 'Still owed', 'Currency'],
    data,
  );
}

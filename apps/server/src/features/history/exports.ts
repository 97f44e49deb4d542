import { TZDate } from '@date-fns/tz';
import { currencyDigits, formatPoints, toWholeUnits } from '@poker/rules';
import { eq, sql } from 'drizzle-orm';
import Papa from 'papaparse';
import type { Member } from '../../auth/membership';
import { type Db, only } from '../../db/database';
import { clubs, players } from '../../db/schema/clubs';
import { results } from '../../db/schema/results';
import { tournaments } from '../../db/schema/tournaments';
import { loadTable } from '../leagues';

interface CsvFile {
  fileName: string;
  csv: string;
}

/** The byte-order mark tells Excel that it is UTF-8, and text that looks like a formula is guarded. */
function csvFile(title: string, fields: string[], data: (string | number)[][]): CsvFile {
  return {
    fileName: `${title.replace(/[^\p{L}\d]+/gu, '-')}.csv`,
    csv: `\ufeff${Papa.unparse({ fields, data }, { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`,
  };
}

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
      const amounts = [winnings, bounties, buyIn, spent].map((amount) =>
        toWholeUnits(amount, currency).toFixed(currencyDigits(currency)),
      );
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

import type { LeagueRow, LeagueTable, ReplyOf } from '@poker/contract';
import { countingScores, ranksByRound, type Scoring, standings } from '@poker/rules';
import { eq } from 'drizzle-orm';
import type { Member } from '../../auth/membership';
import type { Db } from '../../db/database';
import { players } from '../../db/schema/clubs';
import { checkScoring } from './leagues';
import { type LoadedSeason, loadSeason } from './season';

export async function loadTable(db: Db, leagueId: string, { playerId, role }: Member): Promise<LeagueTable> {
  const loaded = await loadSeason(db, leagueId);
  const { league, rounds, season } = loaded;
  return {
    league,
    rounds,
    items: await namedRows(db, loaded),
    me: { playerId, role, ranksByRound: ranksByRound(season, playerId) },
  };
}

export async function previewTable(db: Db, leagueId: string, scoring: Scoring): Promise<LeagueRow[]> {
  checkScoring(scoring);
  return namedRows(db, await loadSeason(db, leagueId, scoring));
}

export async function namedRows(db: Db, { league, season }: LoadedSeason): Promise<LeagueRow[]> {
  const roster = await db
    .select({ id: players.id, name: players.name })
    .from(players)
    .where(eq(players.clubId, league.clubId));
  const names = new Map(roster.map(({ id, name }) => [id, name]));
  return standings(season)
    .map((row) => ({ ...row, name: names.get(row.playerId) ?? '' }))
    .sort((a, b) => a.rank - b.rank || a.name.localeCompare(b.name));
}

export async function loadPointsOrigin(
  db: Db,
  leagueId: string,
  playerId: string,
): Promise<ReplyOf<'GET /leagues/:leagueId/players/:playerId'>> {
  const { rounds, season } = await loadSeason(db, leagueId);
  const isTheirs = (row: { playerId: string }): boolean => row.playerId === playerId;
  const played = rounds.flatMap(({ scores, ...round }) =>
    scores.filter(isTheirs).map((score) => ({ ...round, ...score })),
  );
  const counting = countingScores(played, season.bestOf);
  return {
    results: played.map((result) => ({ ...result, counts: counting.includes(result) })),
    adjustments: season.adjustments.filter(isTheirs),
  };
}

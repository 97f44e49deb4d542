import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { NewTournament, TournamentChanges } from '@poker/contract';
import { DEFAULT_SETTINGS, type FloorSettings, settingsProblems } from '@poker/rules';
import { and, eq } from 'drizzle-orm';
import type { Member } from '../../auth/membership';
import type { Db } from '../../db/database';
import { leagues } from '../../db/schema/leagues';
import { announceStale } from '../../live/announce';
import { invalid } from '../../refused';
import { changeFloor, openFloor, refusedByRules } from '../floor';

export function createTournament(db: Db, staff: Member, fields: NewTournament): Promise<{ id: string }> {
  const { name, startsAt, capacity, leagueId = null, ...chosen } = fields;
  const { clubId, playerId } = staff;
  const settings = playable({ ...DEFAULT_SETTINGS, ...chosen });
  return db.transaction(async (tx) => {
    await requireOwnLeague(tx, clubId, leagueId);
    const id = await openFloor(
      tx,
      { clubId, name, startsAt: new Date(startsAt), capacity, leagueId },
      settings,
      playerId,
    );
    await announceStale(tx, `club:${clubId}`, 'GET /me/tournaments', 'GET /clubs/:clubId/tournaments');
    return { id };
  });
}

export function editTournament(db: Db, tournamentId: string, staff: Member, changes: TournamentChanges): Promise<void> {
  const { name, startsAt, capacity, leagueId, ...chosen } = changes;
  return changeFloor(db, tournamentId, async (draft, tx) => {
    await requireOwnLeague(tx, staff.clubId, leagueId);
    draft.details = { name, capacity, leagueId, startsAt: startsAt ? new Date(startsAt) : undefined };

    const current = draft.ledger.floor.settings;
    const settings = playable({ ...current, ...chosen });
    if (isDeepStrictEqual(settings, current)) return;
    const stamp = { id: randomUUID(), atMs: draft.nowMs, actorId: staff.playerId };
    const refusal = draft.record({ type: 'configure', settings }, stamp);
    if (refusal) throw await refusedByRules(tx, refusal, draft.ledger);
  });
}

function playable(settings: FloorSettings): FloorSettings {
  const [problem] = settingsProblems(settings);
  if (problem) throw invalid(problem.message, problem.field);
  return settings;
}

async function requireOwnLeague(tx: Db, clubId: string, leagueId: string | null | undefined): Promise<void> {
  if (leagueId && !(await tx.$count(leagues, and(eq(leagues.id, leagueId), eq(leagues.clubId, clubId))))) {
    throw invalid('That league is not one of this club’s.', 'leagueId');
  }
}

import type { Tournament } from '@poker/contract';
import { type Floor, floorEntries, scorer, summarise, toWholeUnits } from '@poker/rules';
import { useApiQuery } from '../../../data';

/** Gives each player's league points on a floor. Only a finished tournament in a league has any. */
export function usePoints({ id, leagueId }: Tournament): (floor: Floor) => Map<string, number> {
  const table = useApiQuery(
    'GET /leagues/:leagueId/standings',
    { leagueId: leagueId ?? '' },
    { enabled: leagueId !== null },
  ).data;
  return (floor) => {
    const { status, playerCount: players, prizePool } = summarise(floor);
    if (!table || status !== 'finished') return new Map();
    const score = scorer(table.league);
    const multiplier = table.rounds.find(({ tournamentId }) => tournamentId === id)?.multiplier ?? 1;
    const whole = (amount: number): number => toWholeUnits(amount, floor.settings.currency);
    const night = { players, buyIn: whole(floor.settings.buyIn), pool: whole(prizePool) };
    return new Map(
      floorEntries(floor).map((entry) => [
        entry.playerId,
        multiplier * (score({ ...entry, ...night, place: entry.place ?? players, spent: whole(entry.spent) }) ?? 0),
      ]),
    );
  };
}

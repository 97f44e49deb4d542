import { sum } from '../lists';

export interface Score {
  playerId: string;
  place: number;
  points: number;
}

export interface Season {
  /** The scores of each finished round, in order of start time. */
  rounds: readonly (readonly Score[])[];
  adjustments: readonly { playerId: string; points: number }[];
  bestOf: number | null;
  /** True puts a player on the table before they have played, and false takes them off it. */
  memberships: ReadonlyMap<string, boolean>;
}

export interface Standing {
  playerId: string;
  rank: number;
  points: number;
  played: number;
  /** Places gained since the round before. */
  trend: number | 'new';
}

export function countingScores<Scored extends { points: number }>(
  scores: readonly Scored[],
  bestOf: number | null,
): readonly Scored[] {
  return bestOf === null ? scores : [...scores].sort((a, b) => b.points - a.points).slice(0, bestOf);
}

export function standings(season: Season): Standing[] {
  const { length } = season.rounds;
  const before = new Map(tableAfter(season, length - 1).map((row) => [row.playerId, row]));
  return tableAfter(season, length).map(({ playerId, rank, points, played, hasAppeared }) => {
    const previous = before.get(playerId);
    const trend = previous?.hasAppeared ? previous.rank - rank : hasAppeared ? 'new' : 0;
    return { playerId, rank, points, played, trend };
  });
}

/** A player's rank after each round since their first. */
export function ranksByRound(season: Season, playerId: string): number[] {
  const tallies = openingTallies(season);
  return season.rounds.flatMap((round) => {
    addRound(tallies, round, season.bestOf);
    const mine = tallies.get(playerId);
    if (!mine?.hasAppeared) return [];
    return 1 + onTable(tallies, season).filter((other) => compare(other, mine) < 0).length;
  });
}

interface Tally {
  playerId: string;
  scores: Score[];
  adjustment: number;
  earned: number;
  points: number;
  bestPlace: number;
  timesAtBest: number;
  hasAppeared: boolean;
}

type Tallies = Map<string, Tally>;

const compare = (a: Tally, b: Tally): number =>
  b.points - a.points || a.bestPlace - b.bestPlace || b.timesAtBest - a.timesAtBest;

// Totals that differ only by the order of their additions must tie.
const settled = (points: number): number => Math.round(points * 1e6) / 1e6;

function tallyOf(tallies: Tallies, playerId: string): Tally {
  const tally = tallies.get(playerId) ?? {
    playerId,
    scores: [],
    adjustment: 0,
    earned: 0,
    points: 0,
    bestPlace: Number.MAX_SAFE_INTEGER,
    timesAtBest: 0,
    hasAppeared: false,
  };
  tallies.set(playerId, tally);
  return tally;
}

function openingTallies({ memberships, adjustments }: Season): Tallies {
  const tallies: Tallies = new Map();
  for (const playerId of memberships.keys()) tallyOf(tallies, playerId);
  for (const { playerId, points } of adjustments) {
    const tally = tallyOf(tallies, playerId);
    tally.adjustment += points;
    tally.points = settled(tally.adjustment);
    tally.hasAppeared = true;
  }
  return tallies;
}

function addRound(tallies: Tallies, round: readonly Score[], bestOf: number | null): void {
  for (const score of round) {
    const tally = tallyOf(tallies, score.playerId);
    tally.scores.push(score);
    const isEveryScoreCounted = tally.scores.length <= (bestOf ?? Number.POSITIVE_INFINITY);
    tally.earned = isEveryScoreCounted
      ? tally.earned + score.points
      : sum(countingScores(tally.scores, bestOf).map(({ points }) => points));
    tally.points = settled(tally.adjustment + tally.earned);
    if (score.place < tally.bestPlace) [tally.bestPlace, tally.timesAtBest] = [score.place, 0];
    if (score.place === tally.bestPlace) tally.timesAtBest += 1;
    tally.hasAppeared = true;
  }
}

const onTable = (tallies: Tallies, { memberships }: Season): Tally[] =>
  [...tallies.values()].filter(({ playerId }) => memberships.get(playerId) !== false);

function tableAfter(season: Season, roundCount: number): (Tally & { rank: number; played: number })[] {
  const tallies = openingTallies(season);
  for (const round of season.rounds.slice(0, Math.max(0, roundCount))) addRound(tallies, round, season.bestOf);
  let rank = 0;
  return onTable(tallies, season)
    .sort(compare)
    .map((tally, index, sorted) => {
      const above = sorted[index - 1];
      if (!above || compare(above, tally) !== 0) rank = index + 1;
      return { ...tally, rank, played: tally.scores.length };
    });
}

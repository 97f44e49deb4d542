import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { id, instant, itemsOf } from './fields';

const result = z.object({
  tournamentId: id,
  name: z.string(),
  startsAt: instant,
  place: z.int(),
  tieSize: z.int(),
  fieldSize: z.int(),
  buyIn: z.int(),
  winnings: z.int(),
  bounties: z.int(),
  spent: z.int().describe('With rebuys and add-ons'),
  currency: z.string(),
  clubId: id,
  clubName: z.string(),
  leagueId: id.nullable(),
  leagueName: z.string().nullable(),
});
export type Result = z.infer<typeof result>;

export const resultEndpoints = {
  'GET /me/results': {
    summary: 'Your finished tournaments, latest first, and statistics',
    access: 'signedIn',
    reply: itemsOf(result).extend({
      stats: z.object({ itmPercent: z.number().nullable(), averageFinish: z.number().nullable() }),
    }),
  },
} satisfies Endpoints;

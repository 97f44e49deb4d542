import { ANTE_TYPES, type FloorSettings, LIMITS } from '@poker/rules';
import { z } from 'zod';
import { chips, currency, listOf, money, whole } from './fields';

export const blindLevel = z.object({
  smallBlind: chips.default(0),
  bigBlind: chips.default(0),
  ante: chips.default(0),
  minutes: whole(LIMITS.levelMinutes),
  isBreak: z.boolean().default(false),
});

const offer = z.object({ price: money, chips, limit: whole(LIMITS.purchasesPerPlayer).nullable().default(null) });

export const floorSettings = z.object({
  currency,
  blindStructure: listOf(blindLevel, LIMITS.levels),
  anteType: z.enum(ANTE_TYPES),
  startingChips: chips,
  buyIn: money,
  fee: money,
  bounty: money,
  guarantee: money,
  payoutPercents: listOf(z.number(), LIMITS.paidPlaces)
    .nullable()
    .describe('Null chooses them by the size of the field'),
  payoutUnit: money.min(1),
  rebuy: offer.extend({ isReEntry: z.boolean().default(false) }).nullable(),
  addOn: offer.nullable(),
  closingLevel: whole(LIMITS.levels).nullable(),
  seatsPerTable: whole(LIMITS.seatsPerTable),
}) satisfies z.ZodType<FloorSettings>;

import type { FileLevel, FileQuery, FileTournament } from '@poker/contract';
import { fromWholeUnits, LIMITS, plural, splitEvenly, sum } from '@poker/rules';
import { z } from 'zod';
import { tidy } from '../text';
import { tooBig, unreadable } from '../unreadable';
import { damagedSave } from './parse';

// Only what a result needs is named here, so the addresses and phone numbers in a save go no further.
const figure = z.number().min(0).max(LIMITS.chips.max).default(0);
const epochMs = z.number().min(0).max(Date.UTC(2199, 0));
const text = z.string().transform(tidy).default('');
const ids = z.array(z.string()).default([]);

const purchase = z.object({
  Amount: figure,
  PersonalBounty: figure,
  BustOut: z
    .object({ Time: epochMs, HitmanUUID: z.union([ids, z.string().transform((id) => [id])]).default([]) })
    .nullish(),
});

const player = z.object({
  Name: z.object({ Nickname: text, Firstname: text, Lastname: text }),
  Buyins: z.array(purchase).default([]),
  Rebuys: z.array(purchase).default([]),
  AddOns: z.array(purchase).default([]),
});
type Player = z.infer<typeof player> & { id: string };

const structure = z.object({
  Levels: z.object({
    Levels: z.array(
      z.object({ Minutes: figure, SmallBlind: figure, BigBlind: figure.unwrap().optional(), Ante: figure }),
    ),
  }),
});

const night = z.object({
  Title: text,
  StartTime: epochMs.default(0),
  Players: z.object({ Players: z.record(z.string(), player) }),
  Prizes: z.object({
    Prizes: z.array(z.object({ CalculatedAmount: figure, AwardedToPlayers: ids })),
  }),
});

function partOf<Part>(schema: z.ZodType<Part>, save: unknown): Part {
  const parsed = z.object({ T: schema }).safeParse(save);
  if (!parsed.success) throw damagedSave();
  return parsed.data.T;
}

export function levelsOfSave(save: unknown): FileLevel[] {
  const { min, max } = LIMITS.levelMinutes;
  const levels = partOf(structure, save).Levels.Levels;
  if (levels.length > LIMITS.levels.max) throw tooBig(LIMITS.levels.max, 'levels');
  return levels.map(({ Minutes, SmallBlind, BigBlind, Ante }) => ({
    smallBlind: Math.round(SmallBlind),
    bigBlind: Math.round(BigBlind ?? 0),
    ante: Math.round(Ante),
    minutes: Minutes >= min && Minutes <= max ? Math.round(Minutes) : null,
    isBreak: BigBlind === undefined,
  }));
}

export function nightOfSave(save: unknown, { currency = '', name }: FileQuery): FileTournament {
  const { Title, StartTime, Players, Prizes } = partOf(night, save);
  const money = (units: number): number => fromWholeUnits(units, currency);
  const field: Player[] = Object.entries(Players.Players).flatMap(([id, entry]) =>
    entry.Buyins.length > 0 ? [{ ...entry, id }] : [],
  );
  if (field.length > LIMITS.playersPerTournament.max) throw tooBig(LIMITS.playersPerTournament.max, 'players');
  if (field.length === 0) throw unreadable('This save has no players who bought in.', 'unfinished');
  const stillIn = field.filter((entry) => exitTime(entry) === Number.POSITIVE_INFINITY).length;
  if (stillIn > 1) {
    throw unreadable(
      `This tournament is unfinished: ${plural(stillIn, 'player')} are still in. Finish it in Tournament Director and save it again.`,
      'unfinished',
    );
  }

  const winnings = new Map<string, number>();
  const bounties = new Map<string, number>();
  const knockouts = new Map<string, number>();
  for (const { CalculatedAmount, AwardedToPlayers } of Prizes.Prizes)
    share(winnings, money(CalculatedAmount), AwardedToPlayers);
  for (const { id, Buyins } of field) {
    for (const { PersonalBounty, BustOut } of Buyins) {
      share(bounties, money(PersonalBounty), BustOut ? BustOut.HitmanUUID : [id]);
      for (const hitman of BustOut?.HitmanUUID ?? []) share(knockouts, 1, [hitman]);
    }
  }

  const results = field.map((entry) => ({
    name: entry.Name.Nickname || `${entry.Name.Firstname} ${entry.Name.Lastname}`.trim(),
    place: 1 + field.filter((other) => exitTime(other) > exitTime(entry)).length,
    winnings: winnings.get(entry.id) ?? 0,
    bounties: bounties.get(entry.id) ?? 0,
    spent: sum(
      [...entry.Buyins, ...entry.Rebuys, ...entry.AddOns].map(({ Amount, PersonalBounty }) =>
        money(Amount + PersonalBounty),
      ),
    ),
    rebuys: entry.Buyins.length - 1 + entry.Rebuys.length,
    knockouts: knockouts.get(entry.id) ?? 0,
  }));
  const firstPayments = field
    .flatMap(({ Buyins: [first] }) => (first ? [money(first.Amount + first.PersonalBounty)] : []))
    .sort((a, b) => a - b);
  const startsAt = StartTime > 0 ? new Date(StartTime).toISOString() : null;
  return {
    name: Title || name.replace(/\.tdt$/i, '') || null,
    startsAt,
    date: null,
    // The middle payment, since a few may have come in free or paid extra.
    buyIn: firstPayments[Math.floor(firstPayments.length / 2)] ?? null,
    currency: null,
    levels: levelsOfSave(save),
    results: results.sort((a, b) => a.place - b.place),
  };
}

/** A place follows the last time that a player went out. */
const exitTime = ({ Buyins }: Player): number => Buyins.at(-1)?.BustOut?.Time ?? Number.POSITIVE_INFINITY;

function share(totals: Map<string, number>, amount: number, playerIds: string[]): void {
  const shares = splitEvenly(amount, playerIds.length);
  for (const [index, id] of playerIds.entries()) totals.set(id, (totals.get(id) ?? 0) + (shares[index] ?? 0));
}

import { randomUUID } from 'node:crypto';
import { plainName } from '@poker/rules';
import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { players } from '../../db/schema/clubs';
import { notFound } from '../../refused';
import { addGuests } from '../clubs';

interface Named {
  name: string;
  playerId: string | null;
}

export interface People {
  idOf(named: Named): string;
  /** Adds those new guests whom `isUsed` accepts, and returns their ids. */
  addGuests(isUsed?: (playerId: string) => boolean): Promise<string[]>;
}

/** Checks that given ids are the club's, and makes one guest for each name without one. */
export async function peopleOf(tx: Db, clubId: string): Promise<People> {
  const known = new Set(
    (await tx.select({ id: players.id }).from(players).where(eq(players.clubId, clubId))).map(({ id }) => id),
  );
  const guests = new Map<string, { id: string; name: string }>();
  return {
    idOf({ name, playerId }) {
      if (playerId && !known.has(playerId)) throw notFound('player in this club');
      if (playerId) return playerId;
      const guest = guests.get(plainName(name)) ?? { id: randomUUID(), name };
      guests.set(plainName(name), guest);
      return guest.id;
    },
    async addGuests(isUsed = () => true) {
      const used = [...guests.values()].filter(({ id }) => isUsed(id));
      await addGuests(tx, clubId, used);
      return used.map(({ id }) => id);
    },
  };
}

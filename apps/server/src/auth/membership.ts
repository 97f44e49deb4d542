import { id as idSchema } from '@poker/contract';
import { hasRole, type Role } from '@poker/rules';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { players } from '../db/schema/clubs';
import { leagues } from '../db/schema/leagues';
import { tournaments } from '../db/schema/tournaments';
import { forbidden, notFound } from '../refused';

export interface Member {
  clubId: string;
  playerId: string;
  role: Role;
}

const CLUB_OF = {
  club: (id: string): SQL => sql`${id}`,
  tournament: (id: string): SQL => sql`(select club_id from ${tournaments} where id = ${id})`,
  league: (id: string): SQL => sql`(select club_id from ${leagues} where id = ${id})`,
};

/** Something that belongs to a club. */
export interface Scope {
  noun: keyof typeof CLUB_OF;
  id: string;
}

export const isScopeNoun = (noun: string): noun is Scope['noun'] => Object.hasOwn(CLUB_OF, noun);

/** Reads the role afresh each time, so that a removal acts at once. Outsiders cannot tell what exists. */
export async function requireRole(db: Db, userId: string, { noun, id }: Scope, role: Role): Promise<Member> {
  if (!idSchema.safeParse(id).success) throw notFound(noun);
  const [member] = await db
    .select({ clubId: players.clubId, playerId: players.id, role: players.role })
    .from(players)
    .where(and(eq(players.userId, userId), eq(players.clubId, CLUB_OF[noun](id)), eq(players.status, 'active')));
  if (!member) throw notFound(noun);
  if (!hasRole(member.role, role))
    throw forbidden(`Only the club’s ${role === 'owner' ? 'owners' : 'staff'} can do that.`);
  return member;
}

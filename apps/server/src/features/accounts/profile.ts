import type { Me } from '@poker/contract';
import { eq } from 'drizzle-orm';
import { type Db, only } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { players } from '../../db/schema/clubs';

export async function loadMe(db: Db, userId: string): Promise<Me> {
  const { id, email, displayName, passCode, isEmailVerified, needsName } = users;
  return only(
    await db.select({ id, email, displayName, passCode, isEmailVerified, needsName }).from(users).where(eq(id, userId)),
  );
}

export function rename(db: Db, userId: string, displayName: string): Promise<Me> {
  return db.transaction(async (tx) => {
    await tx.update(users).set({ displayName, needsName: false }).where(eq(users.id, userId));
    await tx.update(players).set({ name: displayName }).where(eq(players.userId, userId));
    return loadMe(tx, userId);
  });
}

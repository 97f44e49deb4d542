import { eq } from 'drizzle-orm';
import { newPassCode } from '../../auth/codes';
import type { Db } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { announceStale } from '../../live/announce';

export function resetPass(db: Db, userId: string): Promise<{ passCode: string }> {
  return db.transaction(async (tx) => {
    const passCode = newPassCode();
    await tx.update(users).set({ passCode }).where(eq(users.id, userId));
    await announceStale(tx, `user:${userId}`, 'GET /me');
    return { passCode };
  });
}

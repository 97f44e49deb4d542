import { eq } from 'drizzle-orm';
import type { Session } from '../../auth/sessions';
import type { Db } from '../../db/database';
import { sessions } from '../../db/schema/accounts';
import { recheckAccess } from '../../live/announce';

export function signOut(db: Db, session: Session): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.delete(sessions).where(eq(sessions.id, session.id));
    await recheckAccess(tx, `user:${session.userId}`);
  });
}

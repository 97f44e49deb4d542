import { and, eq, gt } from 'drizzle-orm';
import { newLinkCode, sha256 } from '../../auth/codes';
import { inMinutes } from '../../auth/throttle';
import type { Db } from '../../db/database';
import { oneTimeLinks, users } from '../../db/schema/accounts';
import { Refused } from '../../refused';

const MINUTES_VALID = { reset: 60, verify: 24 * 60 };
type Purpose = keyof typeof MINUTES_VALID;

/** Returns the link's path in the app. */
export async function issueLink(db: Db, purpose: Purpose, userId: string): Promise<string> {
  const code = newLinkCode();
  await db
    .insert(oneTimeLinks)
    .values({ codeHash: sha256(code), userId, purpose, expiresAt: inMinutes(MINUTES_VALID[purpose]) });
  return `${purpose === 'reset' ? '/auth/reset' : '/verify'}?code=${code}`;
}

export async function issueResetPath(db: Db, email: string): Promise<string | null> {
  const [user] = await db.select({ id: users.id }).from(users).where(eq(users.email, email));
  return user ? issueLink(db, 'reset', user.id) : null;
}

/** Uses a link up, and returns whose it was. */
export async function redeemLink(tx: Db, purpose: Purpose, code: string): Promise<string> {
  const isLive = and(
    eq(oneTimeLinks.codeHash, sha256(code)),
    eq(oneTimeLinks.purpose, purpose),
    gt(oneTimeLinks.expiresAt, new Date()),
  );
  const [link] = await tx.delete(oneTimeLinks).where(isLive).returning();
  if (!link) throw new Refused(410, 'link-expired', 'This link has expired or has been used. Ask for a new one.');
  return link.userId;
}

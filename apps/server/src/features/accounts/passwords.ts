import { hash, verify } from '@node-rs/argon2';
import type { BodyOf } from '@poker/contract';
import { and, eq, ne } from 'drizzle-orm';
import { newPassCode } from '../../auth/codes';
import type { Session } from '../../auth/sessions';
import { liftThrottle, throttle } from '../../auth/throttle';
import { type Db, only } from '../../db/database';
import { oneTimeLinks, sessions, users } from '../../db/schema/accounts';
import { identities } from '../../db/schema/identities';
import { recheckAccess } from '../../live/announce';
import { conflict, invalid, Refused } from '../../refused';
import { redeemLink } from './links';

/** Returns the new user's id. */
export async function createPasswordAccount(
  db: Db,
  { password, ...profile }: BodyOf<'POST /auth/sign-up'>,
): Promise<string> {
  const [user] = await db
    .insert(users)
    .values({ ...profile, passwordHash: await hash(password), passCode: newPassCode() })
    .onConflictDoNothing({ target: users.email })
    .returning({ id: users.id });
  if (!user) throw conflict('email-taken', 'That email already has an account. Sign in instead.', 'email');
  return user.id;
}

// By account and not by address, since a whole venue shares one.
const GUESSES = { most: 10, minutes: 15, message: 'Too many tries. Wait 15 minutes, or reset your password.' };

/** Returns the user's id. */
export async function checkPassword(db: Db, { email, password }: BodyOf<'POST /auth/sign-in'>): Promise<string> {
  await throttle(db, `guess ${email}`, GUESSES);
  const [user] = await db.select().from(users).where(eq(users.email, email));
  // An unknown address costs one hash as well, so that timing does not tell it from a wrong password.
  const isRight = user?.passwordHash ? await verify(user.passwordHash, password) : !(await hash(password));
  if (!user || !isRight) throw new Refused(401, 'wrong-password', 'Wrong email or password.');
  await liftThrottle(db, `guess ${email}`);
  return user.id;
}

export async function changePassword(
  db: Db,
  session: Session,
  { current, password }: BodyOf<'PUT /me/password'>,
): Promise<void> {
  const { email } = only(await db.select().from(users).where(eq(users.id, session.userId)));
  if (!email) throw conflict('no-password', 'This account signs in through a provider, and has no password.');
  await checkPassword(db, { email, password: current }).catch((error: unknown) => {
    throw error instanceof Refused && error.status === 401
      ? invalid('That is not your current password.', 'current')
      : error;
  });
  const passwordHash = await hash(password);
  await db.transaction((tx) => storePassword(tx, session.userId, passwordHash, session.id));
}

/** Returns the user's id. */
export async function resetPassword(db: Db, { code, password }: BodyOf<'POST /auth/reset-password'>): Promise<string> {
  const passwordHash = await hash(password);
  return db.transaction(async (tx) => {
    const userId = await redeemLink(tx, 'reset', code);
    const { email, isEmailVerified } = only(await tx.select().from(users).where(eq(users.id, userId)));
    // Whoever opened the account under an address that was not theirs must not keep a way in.
    if (!isEmailVerified) await tx.delete(identities).where(eq(identities.userId, userId));
    await storePassword(tx, userId, passwordHash);
    await liftThrottle(tx, `guess ${email}`);
    return userId;
  });
}

async function storePassword(tx: Db, userId: string, passwordHash: string, keptSessionId?: string): Promise<void> {
  await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await tx
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), keptSessionId ? ne(sessions.id, keptSessionId) : undefined));
  await tx.delete(oneTimeLinks).where(and(eq(oneTimeLinks.userId, userId), eq(oneTimeLinks.purpose, 'reset')));
  await recheckAccess(tx, `user:${userId}`);
}

import { hash, verify } from '@node-rs/argon2';
import type { BodyOf } from '@poker/contract';
import { eq } from 'drizzle-orm';
import { newPassCode } from '../../auth/codes';
import type { Db } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { conflict, Refused } from '../../refused';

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

/** Returns the user's id. */
export async function checkPassword(db: Db, { email, password }: BodyOf<'POST /auth/sign-in'>): Promise<string> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  // An unknown address costs one hash as well, so that timing does not tell it from a wrong password.
  const isRight = user?.passwordHash ? await verify(user.passwordHash, password) : !(await hash(password));
  if (!user || !isRight) throw new Refused(401, 'wrong-password', 'Wrong email or password.');
  return user.id;
}

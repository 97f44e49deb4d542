import { eq } from 'drizzle-orm';
import { type Db, only } from './database';
import { secrets } from './schema/secrets';

/** A secret that is made on first use and then shared by every process. */
export async function sharedSecret(db: Db, name: string, make: () => string): Promise<string> {
  await db.insert(secrets).values({ name, value: make() }).onConflictDoNothing();
  return only(await db.select().from(secrets).where(eq(secrets.name, name))).value;
}

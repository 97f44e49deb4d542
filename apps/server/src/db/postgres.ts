import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../log';
import { type Database, DRIZZLE_OPTIONS } from './database';
import { MIGRATIONS } from './migrations';
import { PostgresListener } from './postgres-listener';

export async function openPostgres(connectionString: string, log: Log): Promise<Database> {
  await migrateAlone(connectionString);
  const pool = new pg.Pool({ connectionString });
  // Without listeners, a connection that dies would end the process. Its queries fail by themselves.
  pool.on('connect', (client) => client.on('error', (error) => log.warn({ err: error }, 'Lost a database connection')));
  pool.on('error', () => undefined);
  const listener = new PostgresListener({ connectionString }, log);
  await listener.connect();

  return {
    db: drizzle({ client: pool, ...DRIZZLE_OPTIONS }),
    listen: (channel, hear) => listener.listen(channel, hear),
    onListeningResumed: (catchUp) => listener.onResumed(catchUp),
    close: async () => void (await Promise.all([listener.close(), pool.end()])),
  };
}

/** Servers that start together take turns. The lock ends with the connection. */
async function migrateAlone(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle({ client }), MIGRATIONS);
  } finally {
    await client.end();
  }
}

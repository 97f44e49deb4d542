import type { Config } from '../config';
import type { Log } from '../log';
import type { Database } from './database';

/** Opens and migrates the configured database, loading only its driver. */
export async function openDatabase({ databaseUrl, dataDir }: Config, log: Log): Promise<Database> {
  if (databaseUrl) return (await import('./postgres')).openPostgres(databaseUrl, log);
  return (await import('./embedded')).openEmbedded(dataDir, log);
}

import type { Sessions } from './auth/sessions';
import type { Config } from './config';
import type { Database, Db } from './db/database';
import type { Groups } from './live/groups';
import type { Log } from './log';

/** What the server hands to features. */
export interface Services {
  config: Config;
  db: Db;
  database: Database;
  sessions: Sessions;
  groups: Groups;
  log: Log;
}

import { once } from 'node:events';
import { chmodSync, rmSync } from 'node:fs';
import { connect, createServer, type Server } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { type Config, StartupError } from '../config';
import type { Db } from '../db/database';
import { openDatabase } from '../db/open';
import { issueResetPath } from '../features/accounts';
import type { Log } from '../log';
import type { Services } from '../services';

const socketOf = ({ dataDir }: Config): string => join(dataDir, 'commands.sock');

async function perform(db: Db, { publicUrl, port }: Config, [name, email = '']: string[]): Promise<string> {
  if (name !== 'reset-link') throw new StartupError(`There is no command "${name}". See --help.`);
  const path = await issueResetPath(db, email.trim().toLowerCase());
  if (!path) throw new StartupError(`No account has the email "${email}".`);
  return `${publicUrl ?? `http://127.0.0.1:${port}`}${path}`;
}

/** Runs an operator's command: through the server while that holds the embedded database, and otherwise directly. */
export async function command(config: Config, words: string[]): Promise<string> {
  const reply = config.databaseUrl
    ? null
    : await (
        json(connect(socketOf(config)).end(JSON.stringify(words))) as Promise<{ output: string; isFault?: true }>
      ).catch(() => null);
  if (reply?.isFault) throw new StartupError(reply.output);
  if (reply) return reply.output;
  const database = await openDatabase(config, console as unknown as Log);
  return perform(database.db, config, words).finally(() => database.close());
}

/** Listens on a socket that only the data's owner can open. The caller holds the data's lock. */
export async function acceptCommands({ config, db, log }: Services): Promise<Server | null> {
  if (config.databaseUrl) return null;
  const server = createServer({ allowHalfOpen: true }, (socket) => {
    let request = '';
    socket.on('error', () => socket.destroy());
    socket.on('data', (chunk) => {
      request += chunk;
    });
    socket.on('end', async () => {
      try {
        socket.end(JSON.stringify({ output: await perform(db, config, JSON.parse(request)) }));
      } catch (error) {
        socket.end(JSON.stringify({ output: (error as Error).message, isFault: true }));
      }
    });
  });
  try {
    rmSync(socketOf(config), { force: true });
    await once(server.listen(socketOf(config)), 'listening');
    chmodSync(socketOf(config), 0o600);
  } catch (error) {
    log.warn({ err: error }, 'Commands will need the server stopped');
  }
  return server;
}

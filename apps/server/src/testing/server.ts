import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { startServer } from '../server';

/** With this set, tests run on that PostgreSQL server instead of the embedded database. */
const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function onPostgres(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty place for a server's data, as settings. */
export async function createTestStorage() {
  const dataDir = await mkdtemp(join(tmpdir(), 'poker-test-'));
  const removeDir = () => rm(dataDir, { recursive: true, force: true });
  if (!POSTGRES_URL) return { dataDir, remove: removeDir };

  const name = `poker_test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(`create database ${name}`);
  const databaseUrl = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  return {
    dataDir,
    databaseUrl,
    remove: () => Promise.all([removeDir(), onPostgres(`drop database ${name} with (force)`)]),
  };
}

/** The real server, on a free port and a database of its own. */
export async function startTestServer(overrides = {}) {
  const { remove, ...storage } = await createTestStorage();
  const config = { port: 0, host: '127.0.0.1', logLevel: 'error', env: {}, ...storage, ...overrides };
  let running = await startServer(config);
  const { port } = running;
  return {
    url: `http://127.0.0.1:${port}`,
    config,
    get services() {
      return running.services;
    },
    /** Stops, runs `whileDown`, and starts again on the same port and data. */
    async restart(whileDown = () => {}) {
      await running.stop();
      await whileDown();
      running = await startServer({ ...config, port });
    },
    async stop() {
      await running.stop();
      await remove();
    },
  };
}

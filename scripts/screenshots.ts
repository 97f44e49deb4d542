import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { createApi } from '@poker/client';
import { stageDemo } from '../apps/server/src/demo';
import { startServer } from '../apps/server/src/server';
import { findChromium } from './chromium';
import { ROOT } from './run';
import { buildWebIfStale, WEB_DIR } from './web-build';

const SETTLE_MS = 1_500;

await buildWebIfStale();
const dataDir = await mkdtemp(join(tmpdir(), 'poker-screens-'));
const server = await startServer({ port: 0, host: '127.0.0.1', dataDir, webDir: WEB_DIR, logLevel: 'error', env: {} });
const origin = `http://127.0.0.1:${server.port}`;
const signIns = await stageDemo(origin);
const signIn = async (who: keyof typeof signIns): Promise<string> =>
  (await createApi({ serverUrl: () => origin })('POST /auth/sign-in', { body: signIns[who] })).token;
const [staff, player] = [await signIn('staff'), await signIn('player')];
const [tonight] = (await createApi({ serverUrl: () => origin, token: () => staff })('GET /me/tournaments')).items;

const SCREENS = [
  ['home', player, '/'],
  ['clock', player, `/tournaments/${tonight?.id}/clock`],
  ['run', staff, `/tournaments/${tonight?.id}/run`],
  ['league', player, `/leagues/${tonight?.leagueId}`],
] as const;

const browser = await chromium.launch({ executablePath: findChromium() });
for (const [name, token, path] of SCREENS) {
  const storageState = { cookies: [], origins: [{ origin, localStorage: [{ name: 'poker.token', value: token }] }] };
  const page = await browser.newPage({
    storageState,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-GB',
  });
  await page.goto(origin + path);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: join(ROOT, `docs/screens/${name}.png`) });
}
await browser.close();
await server.stop();
await rm(dataDir, { recursive: true });

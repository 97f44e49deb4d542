import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../../apps/server/src/testing';
import { WEB_DIR } from '../../../scripts/web-build';

export * from '../../../apps/server/src/testing';
export { expect };

// What Chromium itself logs about a refusal or a dead network, which tests cause on purpose.
const NETWORK_NOISE =
  /^(Failed to load resource: (net::|the server responded with a status of 4)|WebSocket connection to)/;

export const test = base.extend({
  server: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startTestServer({ webDir: WEB_DIR });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  /**
   * `phone(person, path)` opens the app in a browser context of its own, signed in unless `person` is null.
   * The test fails if any such page logs an error or calls another host.
   */
  phone: async ({ browser, server }, use) => {
    const contexts = [];
    const faults = [];
    await use(async (person, path = '/', { prepare, ...options } = {}) => {
      const localStorage = person ? [{ name: 'poker.token', value: person.token }] : [];
      const storageState = { cookies: [], origins: [{ origin: server.url, localStorage }] };
      const context = await browser.newContext({ baseURL: server.url, storageState, ...options });
      contexts.push(context);
      context.on('weberror', (error) => faults.push(error.error().stack));
      context.on(
        'console',
        (line) => line.type() === 'error' && !NETWORK_NOISE.test(line.text()) && faults.push(line.text()),
      );
      context.on(
        'request',
        (request) => /^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url()) && faults.push(`Called ${request.url()}`),
      );
      const page = await context.newPage();
      await prepare?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

/** Screens further back in the stack stay in the page, hidden, so text is looked for only where it shows. */
export const text = (page, wanted, options) => page.getByText(wanted, options).filter({ visible: true }).first();

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

export const field = (page, name) => page.getByRole('textbox', { name, exact: typeof name === 'string' });

export async function signIn(page, { email, password }) {
  await field(page, 'Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();
}

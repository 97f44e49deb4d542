import { fileURLToPath } from 'node:url';
import { test as base } from '@playwright/test';
import { startTestServer } from '../../apps/server/src/testing';

const webDir = fileURLToPath(new URL('../../apps/mobile/dist', import.meta.url));

/** Tests against the real server, which serves the web build. */
export const test = base.extend({
  server: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startTestServer({ webDir });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
});

export async function signIn(page, { email, password }) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function openAs(page, person, path = '/') {
  await page.goto(path);
  await signIn(page, person);
  await page.waitForURL(path);
}

import { type SpawnOptions, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a shell command from the root of the checkout, showing its output, and throws if it fails. */
export async function run(command: string, { env, ...options }: SpawnOptions = {}): Promise<void> {
  const child = spawn(command, {
    cwd: ROOT,
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`Failed: ${command}`);
}

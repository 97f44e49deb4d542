import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';

/** The server as a process of its own. Resolves once it prints its address or exits. */
export async function launch({ dataDir, databaseUrl = '' }, ...args) {
  const env = { ...process.env, PORT: '0', HOST: '', DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
  const child = spawn(process.execPath, ['--import', 'tsx', 'scripts/dev-server.ts', ...args], { env });
  const exited = once(child, 'close').then(([code]) => code);
  const server = {
    output: '',
    exited,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
  onTestFinished(() => server.stop('SIGKILL'));

  const listening = new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        server.output += chunk;
        server.url = server.output.match(/running at (\S+)\n/)?.[1];
        if (server.url) resolve();
      });
    }
  });
  await Promise.race([listening, exited]);
  return server;
}

import { join } from 'node:path';
import { EXPO_ENV, ROOT, run } from './run';

const port = process.env.PORT ?? '3000';
const flags = process.argv.slice(2).join(' ');

await Promise.all([
  run(`npx tsx watch --clear-screen=false scripts/dev-server.ts ${flags}`, { stdio: ['ignore', 'inherit', 'inherit'] }),
  run('npx expo start --web', {
    cwd: join(ROOT, 'apps/mobile'),
    env: { ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: `http://localhost:${port}` },
  }),
]);

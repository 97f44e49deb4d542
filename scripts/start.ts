import { join } from 'node:path';
import { main } from '../apps/server/src/cli/main';
import { ROOT } from './run';
import { buildWebIfStale, WEB_DIR } from './web-build';

// npm passes a signal only to the shell that it ran us in, which would leave the server running and holding the data.
const parent = process.ppid;
setInterval(() => process.ppid !== parent && process.kill(process.pid, 'SIGTERM'), 250).unref();

await main({
  defaultDataDir: join(ROOT, 'data'),
  async webDir() {
    await buildWebIfStale();
    return WEB_DIR;
  },
});

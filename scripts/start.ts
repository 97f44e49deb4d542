import { join } from 'node:path';
import { main } from '../apps/server/src/cli/main';
import { ROOT } from './run';
import { buildWebIfStale, WEB_DIR } from './web-build';

await main({
  defaultDataDir: join(ROOT, 'data'),
  async webDir() {
    await buildWebIfStale();
    return WEB_DIR;
  },
});

import { join } from 'node:path';
import { main } from '../apps/server/src/cli/main';
import { ROOT } from './run';

// Expo serves the app, with hot reload.
await main({ defaultDataDir: join(ROOT, 'data'), webDir: async () => undefined });

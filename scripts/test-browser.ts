import { installChromiumIfMissing } from './chromium';
import { run } from './run';
import { buildWebIfStale } from './web-build';

await installChromiumIfMissing();
await buildWebIfStale();
const args = process.argv.slice(2).map((arg) => JSON.stringify(arg));
await run(`npx playwright test ${args.join(' ')}`).catch(() => process.exit(1));

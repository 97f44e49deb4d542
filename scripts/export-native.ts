import { join } from 'node:path';
import { EXPO_ENV, ROOT, run } from './run';

// Hermes' compiler is not built for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

await run(`npx expo export --platform ios --platform android ${bytecode} --output-dir "${join(ROOT, 'dist/native')}"`, {
  cwd: join(ROOT, 'apps/mobile'),
  env: EXPO_ENV,
});

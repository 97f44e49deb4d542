import { StartupError } from '../config';
import { command } from './commands';
import { HELP, readOptions } from './options';
import { serve, serveDemo } from './serve';

/** What differs between a checkout and an installed package. */
interface Installation {
  defaultDataDir: string;
  webDir: () => Promise<string | undefined>;
}

export async function main(installation: Installation): Promise<void> {
  try {
    await dispatch(installation);
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

async function dispatch({ defaultDataDir, webDir }: Installation): Promise<void> {
  const { config, isDemo, wantsHelp, words } = readOptions(process.argv.slice(2), process.env, defaultDataDir);
  if (wantsHelp) return console.log(HELP);
  if (words.length > 0) return console.log(await command(config, words));
  await (isDemo ? serveDemo : serve)({ ...config, webDir: await webDir() });
}

import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { type Config, StartupError } from '../config';

export const HELP = `Usage: poker-companion [options] [command]

  reset-link EMAIL     Print a one-time link that resets this account's password

  --demo               Open a throwaway sample club; real data is not touched
  --lan                Let phones on this network connect
  --port NUMBER        PORT, 3000 by default
  --host ADDRESS       HOST, loopback by default
  --data-dir FOLDER    DATA_DIR, where the embedded database lives
  --database-url URL   DATABASE_URL, to use PostgreSQL instead
  --public-url URL     PUBLIC_URL, the address that people use, for links in email
  --help`;

export interface Options {
  config: Config;
  isDemo: boolean;
  wantsHelp: boolean;
  /** A command and its arguments. */
  words: string[];
}

export function readOptions(args: string[], env: NodeJS.ProcessEnv, defaultDataDir: string): Options {
  const { values, positionals } = parse(args);
  const port = values.port ?? (env.PORT || '3000');
  const databaseUrl = values['database-url'] ?? (env.DATABASE_URL || undefined);
  const publicUrl = values['public-url'] ?? (env.PUBLIC_URL || undefined);
  if (!/^\d+$/.test(port) || Number(port) > 65_535)
    throw new StartupError(`PORT must be a number up to 65535, not "${port}".`);
  if (databaseUrl && !/^postgres(ql)?:\/\//.test(databaseUrl))
    throw new StartupError('DATABASE_URL must begin with postgres://.');
  if (publicUrl && !(/^https?:\/\//.test(publicUrl) && URL.canParse(publicUrl))) {
    throw new StartupError(`PUBLIC_URL must be an address such as https://poker.example.com, not "${publicUrl}".`);
  }

  const config = {
    port: Number(port),
    host: values.host ?? (values.lan ? '0.0.0.0' : env.HOST || '127.0.0.1'),
    // npm runs scripts from the checkout's root, and says in INIT_CWD where it was typed.
    dataDir: resolve(env.INIT_CWD ?? '', values['data-dir'] ?? (env.DATA_DIR || defaultDataDir)),
    databaseUrl,
    publicUrl: publicUrl && new URL(publicUrl).origin,
    logLevel: env.LOG_LEVEL || 'warn',
    env,
  };
  return { config, isDemo: values.demo === true, wantsHelp: values.help === true, words: positionals };
}

const OPTIONS = {
  demo: { type: 'boolean' },
  lan: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
  port: { type: 'string' },
  host: { type: 'string' },
  'data-dir': { type: 'string' },
  'database-url': { type: 'string' },
  'public-url': { type: 'string' },
} as const;

function parse(args: string[]): ReturnType<typeof parseArgs<{ options: typeof OPTIONS; allowPositionals: true }>> {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new StartupError(`${(error as Error).message.split('. ')[0]}. See --help.`);
  }
}

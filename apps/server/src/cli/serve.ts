import { mkdtemp, rm } from 'node:fs/promises';
import { networkInterfaces, tmpdir } from 'node:os';
import { join } from 'node:path';
import { type Config, StartupError } from '../config';
import { type RunningServer, startServer } from '../server';
import { acceptCommands } from './commands';

/** Serves until the process is told to stop. */
export async function serve(config: Config): Promise<void> {
  const stopped = untilSignal();
  const server = await start(config);
  const commands = await acceptCommands(server.services);
  printAddresses(config, server.port);
  await stopped;
  commands?.close();
  await server.stop();
}

/** The demo gets a folder of its own, and none of the settings that lead to real data or real people. */
export async function serveDemo({ port, host, webDir, logLevel }: Config): Promise<void> {
  const stopped = untilSignal();
  const config = { port, host, webDir, logLevel, env: {}, dataDir: await mkdtemp(join(tmpdir(), 'poker-demo-')) };
  try {
    const server = await start(config);
    const { stageDemo } = await import('../demo');
    const { staff, player } = await stageDemo(localUrl(config, server.port));
    console.log('\nThis is a sample club, and is thrown away when you stop.');
    console.log(`  Staff   ${staff.email}   ${staff.password}\n  Player  ${player.email}  ${player.password}`);
    printAddresses(config, server.port);
    await stopped;
    await server.stop();
  } finally {
    await rm(config.dataDir, { recursive: true, force: true });
  }
}

async function start(config: Config): Promise<RunningServer> {
  try {
    return await startServer(config);
  } catch (error) {
    const { code, syscall, message } = error as NodeJS.ErrnoException;
    if (code === 'EADDRINUSE') throw new StartupError(`Port ${config.port} is in use. Choose another with --port.`);
    if (syscall === 'listen') throw new StartupError(`Cannot listen on ${config.host}, port ${config.port}: ${code}.`);
    if (syscall === 'mkdir' || syscall === 'open') throw new StartupError(`Cannot use DATA_DIR: ${message}.`);
    throw error;
  }
}

function untilSignal(): Promise<void> {
  // Not `once`: Ctrl+C reaches us twice, from the terminal and again through npm.
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
  });
}

const isEveryAddress = (host: string): boolean => host === '0.0.0.0' || host === '::';

function localUrl({ host }: Config, port: number): string {
  if (isEveryAddress(host)) return `http://127.0.0.1:${port}`;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

function printAddresses(config: Config, port: number): void {
  console.log(`\nPoker Companion is running at ${localUrl(config, port)}`);
  if (!isEveryAddress(config.host)) return;
  for (const { address, family, internal } of Object.values(networkInterfaces()).flatMap((list) => list ?? [])) {
    if (family === 'IPv4' && !internal) console.log(`On this network: http://${address}:${port}`);
  }
}

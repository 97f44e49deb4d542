import { createApi } from '@poker/client';
import { create } from 'zustand';
import { useSession } from './session';

const PROBE_TIMEOUT_MS = 4_000;
const PROBE_EVERY_MS = 2_000;

/** Offline means that our server does not answer, whatever the device thinks of its network. */
export const useConnection = create(() => ({ isOnline: true, isLive: false }));

export const useIsOnline = (): boolean => useConnection((connection) => connection.isOnline);
const isOnline = (): boolean => useConnection.getState().isOnline;

let isProbing = false;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

export function markOnline(): void {
  clearTimeout(nextProbe);
  if (!isOnline()) useConnection.setState({ isOnline: true });
}

function markOffline(): void {
  if (isOnline()) useConnection.setState({ isOnline: false });
  nextProbe = setTimeout(probeServer, PROBE_EVERY_MS);
}

const probe = createApi({
  serverUrl: () => useSession.getState().serverUrl,
  timeoutMs: PROBE_TIMEOUT_MS,
  onAnswer: markOnline,
  onNoAnswer: markOffline,
});

/** Asks whether the server is there, and keeps asking until it is. One slow request does not make us offline. */
export async function probeServer(): Promise<void> {
  if (isProbing || !useSession.getState().serverUrl) return;
  clearTimeout(nextProbe);
  isProbing = true;
  await probe('GET /health').catch(() => undefined);
  isProbing = false;
}

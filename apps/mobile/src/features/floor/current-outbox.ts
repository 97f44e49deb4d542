import { Outbox } from '@poker/client';
import { plural } from '@poker/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { api, newId, onSignOut, serverNow, showFailure, useConnection, useSession } from '../../data';

/** Null while nobody is signed in, and until the stored queue has been read. */
export const useOutbox = create<Outbox | null>(() => null);

/** For the root layout: sends the signed-in user's queue whichever screen is open. */
export function useOutboxSending(): void {
  const serverUrl = useSession((session) => session.serverUrl);
  const userId = useSession((session) => session.userId);
  useEffect(() => (userId ? openOutbox(serverUrl, userId) : undefined), [serverUrl, userId]);
}

function openOutbox(serverUrl: string, userId: string): () => void {
  const outbox = new Outbox({ api, storage: AsyncStorage, serverUrl, userId, now: serverNow, newId });
  let isOpen = true;
  outbox.load().then(() => isOpen && useOutbox.setState(outbox, true), showFailure);

  const stops = [
    onSignOut({ warning: () => unsentWarning(outbox.queue.length) }),
    useConnection.subscribe(({ isOnline }, before) => isOnline && !before.isOnline && void outbox.send()),
    watchOtherTabs(() => void outbox.load()),
  ];
  return () => {
    isOpen = false;
    for (const stop of stops) stop();
    useOutbox.setState(null, true);
    void outbox.close();
  };
}

function unsentWarning(count: number): string | null {
  if (count === 0) return null;
  return `This device holds ${plural(count, 'tournament action')} that the server does not have. Nobody else will see that until you sign in here again.`;
}

function watchOtherTabs(onWrite: () => void): () => void {
  if (Platform.OS !== 'web') return () => undefined;
  const listener = ({ key }: StorageEvent): void => void (Outbox.isItsKey(key) && onWrite());
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

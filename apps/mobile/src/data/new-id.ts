import { getRandomValues } from 'expo-crypto';
import { useState } from 'react';

/** A version 4 UUID. `randomUUID` is missing on a plain-HTTP LAN address, while `getRandomValues` is not. */
export function newId(): string {
  const digits = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot, index: number) => {
    const digit = (digits[index] ?? 0) % 16;
    return (slot === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}

/** Gives the same id for the same content, so that a retry after a lost reply creates nothing twice. */
export function useIdFor(): (content: unknown) => string {
  const [ids] = useState(() => new Map<string, string>());
  return (content) => {
    const key = JSON.stringify(content);
    const id = ids.get(key) ?? newId();
    ids.set(key, id);
    return id;
  };
}

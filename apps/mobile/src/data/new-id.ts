import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. `randomUUID` is missing on a plain-HTTP LAN address, while `getRandomValues` is not. */
export function newId(): string {
  const digits = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot, index: number) => {
    const digit = (digits[index] ?? 0) % 16;
    return (slot === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}

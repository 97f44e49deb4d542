import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

let lastChange = Promise.resolve();
let levelBefore: number | null = null;

/** Turns the screen fully up, or puts it back. Changes queue, so a quick visit never saves our own level as the user's. */
export function setBright(isBright: boolean): Promise<void> {
  // A pass scans at any brightness, only slower.
  lastChange = lastChange.then(isBright ? raise : restore).catch(() => undefined);
  return lastChange;
}

async function raise(): Promise<void> {
  levelBefore ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

async function restore(): Promise<void> {
  if (levelBefore === null) return;
  // Android hands control back to the system, which keeps automatic brightness. iOS has no such call.
  if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
  else await Brightness.setBrightnessAsync(levelBefore);
  levelBefore = null;
}

import { CameraView, useCameraPermissions } from 'expo-camera';
import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';
import { isCameraPossible, prepareReader } from './qr-reader';

export type CameraAccess = 'asking' | 'granted' | 'denied' | 'impossible';

export function useCameraAccess(): CameraAccess {
  const [permission, , recheck] = useCameraPermissions({ get: isCameraPossible, request: isCameraPossible });
  // Coming back from the system's settings.
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && isCameraPossible && void recheck(),
    );
    return () => subscription.remove();
  }, [recheck]);
  if (!isCameraPossible) return 'impossible';
  if (!permission) return 'asking';
  return permission.granted ? 'granted' : 'denied';
}

const QR_ONLY = { barcodeTypes: ['qr' as const] };

/** `onCode` repeats for as long as a code is in view. */
export function QrCamera({ onCode }: { onCode: (text: string) => void }): ReactNode {
  useEffect(prepareReader, []);
  return (
    <CameraView style={{ flex: 1 }} barcodeScannerSettings={QR_ONLY} onBarcodeScanned={({ data }) => onCode(data)} />
  );
}

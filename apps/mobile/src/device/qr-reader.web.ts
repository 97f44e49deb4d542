import { Asset } from 'expo-asset';

/** Browsers give no camera to a plain-HTTP address. */
export const isCameraPossible: boolean = isSecureContext;

/** The reader would otherwise fetch its WebAssembly from a CDN. */
export function prepareReader(): void {
  const { uri } = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
  void import('barcode-detector').then(({ prepareZXingModule }) =>
    prepareZXingModule({ overrides: { locateFile: () => uri } }),
  );
}

/** A page cannot open the browser's settings. */
export const openCameraSettings = null;

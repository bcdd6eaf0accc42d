import { setZXingModuleOverrides } from 'barcode-detector/ponyfill';

/** Left alone, expo-camera fetches its decoder from a CDN, and never scans offline. */
export function locateDecoder(): void {
  setZXingModuleOverrides({ locateFile: () => '/zxing_reader.wasm' });
}

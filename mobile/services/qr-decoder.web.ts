import { Asset } from 'expo-asset';
import reader from 'zxing-wasm/reader/zxing_reader.wasm';

const overrides = { locateFile: (): string => Asset.fromModule(reader).uri };

/** Points the camera's decoder at our own copy. Left alone it loads from a CDN, and fails silently without one. */
export async function prepareQrDecoder(): Promise<void> {
  (await import('barcode-detector')).prepareZXingModule({ overrides });
}

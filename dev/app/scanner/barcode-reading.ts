import { type BarcodeType, scanFromURLAsync } from 'expo-camera';
import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';

/** A constant, because zxing-wasm instantiates its module again whenever the overrides change. */
const ZXING_OVERRIDES = { locateFile: () => readerUrl };

/** In a browser, expo-camera reads barcodes with barcode-detector, which defaults to a CDN. */
export async function prepareBarcodeReader(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: ZXING_OVERRIDES });
}

export async function readBarcodes(uri: string, types: BarcodeType[]): Promise<string[]> {
  await prepareBarcodeReader();
  return (await scanFromURLAsync(uri, types)).map(({ data }) => data);
}

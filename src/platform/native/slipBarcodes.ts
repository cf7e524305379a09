import type { Barcode, BarcodeScannerOptions } from 'react-native-vision-camera-barcode-scanner';

export const SLIP_BARCODE_OPTIONS: BarcodeScannerOptions = { barcodeFormats: ['itf'] };

/** Barcodes come first: they are read exactly, while recognized text may confuse digits. */
export function listScannedTexts(barcodes: Barcode[], recognizedText: string): string[] {
  'worklet';
  return [...barcodes.map((barcode) => barcode.rawValue ?? ''), recognizedText].filter((text) => text !== '');
}

import { loadImage } from 'react-native-nitro-image';
import { createBarcodeScanner, type Barcode } from 'react-native-vision-camera-barcode-scanner';
import { PhotoRecognizer } from 'react-native-vision-camera-ocr-plus';

import { files } from './files';
import { images } from './images';
import { listScannedTexts, SLIP_BARCODE_OPTIONS } from './slipBarcodes';

const MAX_IMAGE_SIDE_PX = 3000;

async function scanBarcodes(uri: string): Promise<Barcode[]> {
  const image = await loadImage({ filePath: uri });
  const scanner = createBarcodeScanner(SLIP_BARCODE_OPTIONS);
  try {
    return await scanner.scanCodesInImageAsync(image);
  } finally {
    scanner.dispose();
    image.dispose();
  }
}

export async function scanImage(uri: string): Promise<string[]> {
  // The readers decode the whole bitmap, and on Android may ignore EXIF rotation; the copy is upright and bounded.
  const jpegUri = await images.resizeToJpeg(uri, MAX_IMAGE_SIDE_PX);
  try {
    const barcodes = await scanBarcodes(jpegUri);
    const { resultText } = await PhotoRecognizer({ uri: jpegUri });
    return listScannedTexts(barcodes, resultText);
  } finally {
    await files.deleteFile(jpegUri);
  }
}

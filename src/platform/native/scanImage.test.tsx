import { loadImage } from 'react-native-nitro-image';
import { createBarcodeScanner } from 'react-native-vision-camera-barcode-scanner';
import { PhotoRecognizer } from 'react-native-vision-camera-ocr-plus';

import { files } from './files';
import { scanImage } from './scanImage';

jest.mock('./files', () => ({ files: { deleteFile: jest.fn() } }));
jest.mock('./images', () => ({ images: { resizeToJpeg: async () => 'file:///upright.jpg' } }));
jest.mock('react-native-nitro-image', () => ({ loadImage: jest.fn(async () => ({ dispose: jest.fn() })) }));
jest.mock('react-native-vision-camera-ocr-plus', () => ({ PhotoRecognizer: jest.fn() }));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  createBarcodeScanner: jest.fn(() => ({
    scanCodesInImageAsync: async () => [{ rawValue: '00193' }],
    dispose: jest.fn(),
  })),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(PhotoRecognizer).mockResolvedValue({ resultText: 'Vencimento', blocks: [] });
});

test('returns the ITF barcodes and then the recognized text', async () => {
  expect(await scanImage('file:///picked.heic')).toEqual(['00193', 'Vencimento']);
  expect(createBarcodeScanner).toHaveBeenCalledWith({ barcodeFormats: ['itf'] });
});

test('gives both readers the upright copy', async () => {
  await scanImage('file:///picked.heic');

  expect(loadImage).toHaveBeenCalledWith({ filePath: 'file:///upright.jpg' });
  expect(PhotoRecognizer).toHaveBeenCalledWith({ uri: 'file:///upright.jpg' });
});

test('deletes only the copy, also when recognition fails', async () => {
  jest.mocked(PhotoRecognizer).mockRejectedValue(new Error('Cannot decode image'));

  await expect(scanImage('file:///picked.heic')).rejects.toThrow('Cannot decode image');

  expect(jest.mocked(files.deleteFile).mock.calls).toEqual([['file:///upright.jpg']]);
});

import { ImageManipulator } from 'expo-image-manipulator';

import { images } from './images';

const mockImage = { saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { renderAsync: async () => mockImage, release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn(() => mockContext) },
}));

beforeEach(() => jest.clearAllMocks());

test('bounds both sides and saves a JPEG', async () => {
  mockImage.saveAsync.mockResolvedValue({ uri: 'file:///resized.jpg' });

  expect(await images.resizeToJpeg('file:///photo.heic', 2000)).toBe('file:///resized.jpg');
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///photo.heic', { maxWidth: 2000, maxHeight: 2000 });
  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('releases the bitmap when saving fails', async () => {
  mockImage.saveAsync.mockRejectedValue(new Error('Disk full'));

  await expect(images.resizeToJpeg('file:///photo.heic', 2000)).rejects.toThrow('Disk full');

  expect(mockImage.release).toHaveBeenCalledTimes(1);
  expect(mockContext.release).toHaveBeenCalledTimes(1);
});

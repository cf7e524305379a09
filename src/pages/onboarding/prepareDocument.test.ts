import { expect, test } from 'vitest';
import { preparePickedFile } from './prepareDocument';

const PICKED_FILE = { uri: 'file:///picked', name: 'rg', mimeType: 'image/heic', sizeBytes: 10_485_760 };

function createPlatform() {
  const uris = new Set([PICKED_FILE.uri]);
  async function resizeToJpeg(_: string, maxSidePx: number) {
    uris.add(`file:///${maxSidePx}.jpg`);
    return `file:///${maxSidePx}.jpg`;
  }
  return {
    files: { deleteFile: async (uri: string) => void uris.delete(uri) },
    images: { resizeToJpeg },
    listUris: () => [...uris],
  };
}

test('replaces an image of 10 MB with a resized JPEG', async () => {
  const platform = createPlatform();

  const document = await preparePickedFile(platform, PICKED_FILE);

  expect(document).toEqual({ uri: 'file:///2000.jpg', contentType: 'image/jpeg', fileName: 'rg' });
  expect(platform.listUris()).toEqual(['file:///2000.jpg']);
});

test('keeps a PDF unchanged', async () => {
  const document = await preparePickedFile(createPlatform(), { ...PICKED_FILE, mimeType: 'application/pdf' });

  expect(document).toEqual({ uri: 'file:///picked', contentType: 'application/pdf', fileName: 'rg' });
});

test.each([
  [{ sizeBytes: 10_485_761 }, 'documentTooLarge'],
  [{ sizeBytes: 0 }, 'unsupportedDocument'],
  [{ mimeType: 'text/plain' }, 'unsupportedDocument'],
])('refuses and deletes a file with %o', async (fields, code) => {
  const platform = createPlatform();

  await expect(preparePickedFile(platform, { ...PICKED_FILE, ...fields })).rejects.toMatchObject({ code });
  expect(platform.listUris()).toEqual([]);
});

test('refuses and deletes an image that cannot be decoded', async () => {
  const platform = { ...createPlatform(), images: { resizeToJpeg: () => Promise.reject(new Error('Corrupt image')) } };

  await expect(preparePickedFile(platform, PICKED_FILE)).rejects.toMatchObject({ code: 'unsupportedDocument' });
  expect(platform.listUris()).toEqual([]);
});

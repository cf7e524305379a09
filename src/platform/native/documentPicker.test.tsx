import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

beforeEach(() => jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null }));

test('returns null on cancel', async () => {
  expect(await documentPicker.pickDocument()).toBeNull();
});

test.each([
  ['pickDocument', ['image/jpeg', 'image/png', 'image/heic', 'application/pdf']],
  ['pickImage', ['image/jpeg', 'image/png', 'image/heic']],
] as const)('%s copies one of %j to the cache', async (method, expectedTypes) => {
  await documentPicker[method]();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: expectedTypes, copyToCacheDirectory: true });
});

test.each([
  ['application/pdf', 'application/pdf'],
  [undefined, 'application/octet-stream'],
])('measures the copy and reports type %s as %s', async (mimeType, expectedMimeType) => {
  const copy = new File(Paths.cache, 'copy.pdf');
  await copy.write('%PDF');
  const asset = { uri: copy.uri, name: 'RG.pdf', mimeType, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await documentPicker.pickDocument()).toEqual({
    uri: copy.uri,
    name: 'RG.pdf',
    mimeType: expectedMimeType,
    sizeBytes: 4,
  });
});

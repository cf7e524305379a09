import { File, Paths } from 'expo-file-system';

import { files } from './files';

// jest-expo replaces the native file system with one in memory.
afterEach(() => files.clearExportDirectory());

test('appends pages in order', async () => {
  const uri = await files.createExportFile('extrato.csv');

  await files.appendText(uri, 'Descrição\r\n');
  await files.appendText(uri, 'Açaí\r\n');

  expect(await new File(uri).text()).toBe('Descrição\r\nAçaí\r\n');
});

test('empties an export that has the same name', async () => {
  await files.appendText(await files.createExportFile('extrato.csv'), 'previous');

  expect(await files.getSizeBytes(await files.createExportFile('extrato.csv'))).toBe(0);
});

test('keeps a name with path separators inside the export directory', async () => {
  expect(await files.createExportFile('../01/2027.csv')).toMatch(/\/exports\/\.\.-01-2027\.csv$/);
});

test('reads a file as base64', async () => {
  const uri = await files.createExportFile('file.txt');
  await files.appendText(uri, 'pão');

  expect(await files.readBase64(uri)).toBe('cMOjbw==');
});

test('clears exports and keeps other cache files', async () => {
  const exportUri = await files.createExportFile('extrato.csv');
  const photo = new File(Paths.cache, 'photo.jpg');
  await photo.write('jpeg');

  await files.clearExportDirectory();

  expect([await files.getSizeBytes(exportUri), await files.getSizeBytes(photo.uri)]).toEqual([null, 4]);
});

test('accepts a second deletion of the same file', async () => {
  const uri = await files.createExportFile('extrato.csv');

  await files.deleteFile(uri);
  await files.deleteFile(uri);

  expect(await files.getSizeBytes(uri)).toBeNull();
});

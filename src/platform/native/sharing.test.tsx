import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { files, prepareExportFile } from './files';
import { sharing } from './sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const RECEIPT = { html: '<p>R$ 50,00</p>', fileName: 'comprovante.pdf' };
const printedFile = new File(Paths.cache, 'printed.pdf');

beforeEach(async () => {
  await files.clearExportDirectory();
  await printedFile.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
});

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction', activityType: undefined });

  await sharing.shareText('Comprovante');

  expect(share).toHaveBeenCalledWith({ message: 'Comprovante' });
});

test('shares a file with the type for each operating system', async () => {
  await sharing.shareFile({ uri: 'file:///a.ofx', mimeType: 'application/x-ofx', uti: 'public.data' });

  expect(shareAsync).toHaveBeenLastCalledWith('file:///a.ofx', { mimeType: 'application/x-ofx', UTI: 'public.data' });
});

test('prints the HTML on A4', async () => {
  await sharing.sharePdf(RECEIPT);

  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: '<p>R$ 50,00</p>', width: 595, height: 842 });
});

test('shares the printed PDF under the given name', async () => {
  let sharedFile;
  jest.mocked(shareAsync).mockImplementationOnce(async (uri, options) => {
    sharedFile = { name: new File(uri).name, text: await new File(uri).text(), ...options };
  });

  await sharing.sharePdf(RECEIPT);

  expect(sharedFile).toEqual({
    name: 'comprovante.pdf',
    text: '%PDF',
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('deletes the PDF on iOS and keeps it for the share target on Android', async () => {
  await sharing.sharePdf(RECEIPT);

  expect(printedFile.exists).toBe(false);
  expect(prepareExportFile('comprovante.pdf').exists).toBe(Platform.select({ ios: false, android: true }));
});

test('rejects when the share sheet fails', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Sharing is in progress'));

  await expect(sharing.sharePdf(RECEIPT)).rejects.toThrow('Sharing is in progress');
});

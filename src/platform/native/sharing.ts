import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { PdfDocument, SharedFile, Sharing } from '@/platform/types';

import { files, prepareExportFile } from './files';

const A4_SIZE_POINTS = { width: 595, height: 842 };

async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

function shareFile({ uri, mimeType, uti }: SharedFile): Promise<void> {
  return shareAsync(uri, { mimeType, UTI: uti });
}

async function sharePdf({ html, fileName }: PdfDocument): Promise<void> {
  const printResult = await printToFileAsync({ html, ...A4_SIZE_POINTS });
  const file = prepareExportFile(fileName);
  await new File(printResult.uri).move(file, { overwrite: true });

  try {
    await shareFile({ uri: file.uri, mimeType: 'application/pdf', uti: 'com.adobe.pdf' });
  } finally {
    // An Android target may read the file after shareAsync resolves, so there it stays until clearExportDirectory.
    if (Platform.OS === 'ios') {
      await files.deleteFile(file.uri);
    }
  }
}

export const sharing: Sharing = { shareText, shareFile, sharePdf };

import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '@/platform/types';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Creates the export directory and returns a reference to a file in it, which may not exist yet. */
export function prepareExportFile(fileName: string): File {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName.replace(/[/\\:]/g, '-'));
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const files: Files = {
  async createExportFile(fileName) {
    const file = prepareExportFile(fileName);
    file.create({ overwrite: true });
    return file.uri;
  },
  appendText: async (uri, text) => new File(uri).write(text, { append: true }),
  clearExportDirectory: async () => deleteIfPresent(getExportDirectory()),
  readBase64: async (uri) => new File(uri).base64(),
  async getSizeBytes(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  deleteFile: async (uri) => deleteIfPresent(new File(uri)),
};

import type { Files, SharedFile } from '@/platform/types';

const MAX_ROWS_PER_FILE = 50_000;

export interface FileFormat<Row> extends Omit<SharedFile, 'uri'> {
  extension: string;
  /** Starts every file, so that each one opens on its own. */
  header: string;
  footer: string;
  formatRows(rows: Row[]): string;
}

export interface ExportContent<Row> {
  /** Without an extension. Further files add `-2`, `-3` and so on. */
  fileName: string;
  format: FileFormat<Row>;
  readPages(): AsyncIterable<Row[]> | Iterable<Row[]>;
}

export interface ExportedFile extends SharedFile {
  name: string;
  rowCount: number;
}

interface WriteOptions {
  files: Pick<Files, 'createExportFile' | 'appendText'>;
  signal: AbortSignal;
  onProgress(writtenRowCount: number): void;
}

/** Holds one page in memory at a time. Resolves to no files if there are no rows or `signal` aborts. */
export async function writeExportFiles<Row>(
  { fileName, format, readPages }: ExportContent<Row>,
  { files, signal, onProgress }: WriteOptions,
): Promise<ExportedFile[]> {
  const exportedFiles: ExportedFile[] = [];
  let writtenRowCount = 0;

  async function getFileWithCapacity(): Promise<ExportedFile> {
    const lastFile = exportedFiles.at(-1);
    if (lastFile && lastFile.rowCount < MAX_ROWS_PER_FILE) return lastFile;

    const name = `${fileName}${lastFile ? `-${exportedFiles.length + 1}` : ''}.${format.extension}`;
    const uri = await files.createExportFile(name);
    await files.appendText(uri, format.header);
    const file = { name, uri, mimeType: format.mimeType, uti: format.uti, rowCount: 0 };
    exportedFiles.push(file);
    return file;
  }

  for await (const page of readPages()) {
    if (signal.aborted) return [];

    let offset = 0;
    while (offset < page.length) {
      const file = await getFileWithCapacity();
      const rows = page.slice(offset, offset + MAX_ROWS_PER_FILE - file.rowCount);
      await files.appendText(file.uri, format.formatRows(rows));
      file.rowCount += rows.length;
      offset += rows.length;
    }
    writtenRowCount += page.length;
    onProgress(writtenRowCount);
  }
  if (signal.aborted) return [];

  for (const { uri } of exportedFiles) await files.appendText(uri, format.footer);
  return exportedFiles;
}

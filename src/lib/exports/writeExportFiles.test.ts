import { expect, test } from 'vitest';

import { splitIntoChunks } from '@/lib/splitIntoChunks';

import { writeExportFiles, type FileFormat } from './writeExportFiles';

const format: FileFormat<number> = {
  extension: 'txt',
  mimeType: 'text/plain',
  uti: 'public.text',
  header: 'header\n',
  footer: 'footer',
  formatRows: (rows) => rows.map((row) => `${row}\n`).join(''),
};

function listNumbers(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}

async function exportPages(pages: Iterable<number[]>, controller = new AbortController(), events: string[] = []) {
  const textByUri = new Map<string, string>();
  const exportedFiles = await writeExportFiles(
    { fileName: 'rows', format, readPages: () => pages },
    {
      files: {
        createExportFile: async (fileName) => fileName,
        appendText: async (uri, text) => void textByUri.set(uri, (textByUri.get(uri) ?? '') + text),
      },
      signal: controller.signal,
      onProgress: (rowCount) => void events.push(`wrote ${rowCount}`),
    },
  );
  return { exportedFiles, texts: [...textByUri.values()] };
}

test.each([1000, 777])(
  'splits 50,001 rows in pages of %i into two files, with none lost or repeated',
  async (pageSize) => {
    const rows = listNumbers(50_001);

    const { exportedFiles, texts } = await exportPages(splitIntoChunks(rows, pageSize));

    expect(exportedFiles).toMatchObject([
      { name: 'rows.txt', rowCount: 50_000 },
      { name: 'rows-2.txt', rowCount: 1 },
    ]);
    expect(texts[1]).toBe('header\n50001\nfooter');
    expect(texts.flatMap((text) => text.split('\n').slice(1, -1).map(Number))).toEqual(rows);
  },
);

test('writes 50,000 rows to one file', async () => {
  const { exportedFiles } = await exportPages([listNumbers(50_000), []]);

  expect(exportedFiles).toMatchObject([{ rowCount: 50_000 }]);
});

test('creates no file for no rows', async () => {
  expect(await exportPages([[]])).toEqual({ exportedFiles: [], texts: [] });
});

test('writes each page before it reads the next', async () => {
  const events: string[] = [];
  function* readPages(): Generator<number[]> {
    for (const page of [[1, 2], [3]]) {
      events.push('read');
      yield page;
    }
  }

  await exportPages(readPages(), new AbortController(), events);

  expect(events).toEqual(['read', 'wrote 2', 'read', 'wrote 3']);
});

test('stops reading and writing when the signal aborts', async () => {
  const controller = new AbortController();
  function* readPages(): Generator<number[]> {
    yield [1];
    controller.abort();
    yield [2];
    throw new Error('A page was read after the signal aborted');
  }

  expect(await exportPages(readPages(), controller)).toEqual({ exportedFiles: [], texts: ['header\n1\n'] });
});

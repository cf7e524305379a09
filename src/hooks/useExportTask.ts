import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { writeExportFiles, type ExportContent, type ExportedFile } from '@/lib/exports/writeExportFiles';
import { usePlatform } from '@/platform/PlatformContext';

import { useOperation } from './useOperation';

/** The target of the audit event. */
export type ExportKind = 'statement' | 'sales' | 'receivables' | 'reports';

interface ExportTask<Row> {
  isRunning: boolean;
  writtenRowCount: number;
  /** Undefined until an export finishes, and empty if it found no rows. */
  exportedFiles: ExportedFile[] | undefined;
  error: Error | null;
  start(content: ExportContent<Row>): void;
  cancel(): void;
}

/** Writes and audits one export at a time. Unmounting cancels it. */
export function useExportTask<Row>(kind: ExportKind, onFinish: (files: ExportedFile[]) => void): ExportTask<Row> {
  const { files } = usePlatform();
  const writeAudit = useOperation('writeAudit');
  const [writtenRowCount, setWrittenRowCount] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runExport(content: ExportContent<Row>): Promise<ExportedFile[]> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    await files.clearExportDirectory();
    const exportedFiles = await writeExportFiles(content, { files, signal, onProgress: setWrittenRowCount });
    // The audit event precedes sharing, so that no file leaves the phone unrecorded.
    if (exportedFiles.length > 0) await writeAudit.mutateAsync({ action: 'export.created', target: kind });
    return exportedFiles;
  }

  const mutation = useMutation({ mutationFn: runExport });

  return {
    isRunning: mutation.isPending,
    writtenRowCount,
    exportedFiles: mutation.data,
    error: mutation.error,
    start(content) {
      setWrittenRowCount(0);
      // Callbacks passed to `mutate` do not run after `reset` or unmounting, so a canceled export shares nothing.
      mutation.mutate(content, { onSuccess: onFinish, onError: () => void files.clearExportDirectory() });
    },
    cancel() {
      controllerRef.current?.abort();
      mutation.reset();
      void files.clearExportDirectory();
    },
  };
}

import { useState, type ReactElement } from 'react';

import { ExportSheet, type ExportRequest } from '@/components/ExportSheet';

interface Exporting {
  /** Offers the request's options, then writes, audits and shares the chosen one. */
  openExport(): void;
  /** Render it in the screen. */
  exportSheet: ReactElement | null;
}

/** `buildRequest` runs only while the sheet is open. */
export function useExport<Row>(buildRequest: () => ExportRequest<Row>): Exporting {
  const [isOpen, setIsOpen] = useState(false);

  return {
    openExport: () => setIsOpen(true),
    exportSheet: isOpen ? <ExportSheet request={buildRequest()} onClose={() => setIsOpen(false)} /> : null,
  };
}

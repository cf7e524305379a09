import { useState, type ReactElement } from 'react';

import { ShareReceiptSheet, type ReceiptAudit } from '@/components/ShareReceiptSheet';
import type { Receipt } from '@/lib/printing/receipt';

interface ReceiptSharing {
  /** Asks for PDF or text, records `audit`, and opens the share sheet. */
  shareReceipt(receipt: Receipt, audit: ReceiptAudit): void;
  /** Render it in the screen, or as the `nestedSheet` of the sheet that starts the action. */
  receiptSheet: ReactElement | null;
}

export function useShareReceipt(): ReceiptSharing {
  const [request, setRequest] = useState<{ receipt: Receipt; audit: ReceiptAudit } | null>(null);

  return {
    shareReceipt: (receipt, audit) => setRequest({ receipt, audit }),
    receiptSheet: request && <ShareReceiptSheet {...request} onClose={() => setRequest(null)} />,
  };
}

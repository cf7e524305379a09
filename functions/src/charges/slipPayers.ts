import { payerSchema, type Payer, type Sale } from '@vintem/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { decryptText, encryptText } from '../core/cryptography';
import { getPrivateCollection } from '../core/references';

/** Has the sale's ID, and exists only while a pending slip waits for its line. */
interface SlipPayer {
  encryptedPayer: string;
}

export function createSlipPayer(write: AtomicWrite, context: ServerContext, sale: Sale, payer: Payer): void {
  const encryptedPayer = encryptText(context.config, JSON.stringify(payer), sale.id);
  write.create(getSlipPayerReference(context, sale), { encryptedPayer });
}

/** Returns null once the slip has been issued, paid or expired. */
export async function readSlipPayer(context: ServerContext, sale: Sale): Promise<Payer | null> {
  const stored = (await getSlipPayerReference(context, sale).get()).data();
  return stored ? payerSchema.parse(JSON.parse(decryptText(context.config, stored.encryptedPayer, sale.id))) : null;
}

export function deleteSlipPayer(write: AtomicWrite, context: ServerContext, sale: Sale): void {
  if (sale.method === 'slip') write.deleteUnchecked(getSlipPayerReference(context, sale));
}

function getSlipPayerReference(context: ServerContext, sale: Sale): DocumentReference<SlipPayer> {
  return getPrivateCollection<SlipPayer>(context, `companies/${sale.companyId}/slipPayers`).doc(sale.id);
}

import { randomUUID } from 'node:crypto';
import type { OperationInput, Sale } from '@vintem/domain';
import { getPrivateCollection } from '../../../functions/src/core/references';
import type { TestCompany } from '../../support/TestCompany';

type ChargeInput = OperationInput<'createCharge'>;

export const PAYER = {
  name: 'Marina Costa',
  taxId: '529.982.247-25',
  postalCode: '01310-100',
  address: 'Avenida Paulista, 1000, Bela Vista',
  city: 'São Paulo',
  state: 'sp',
};

export function buildPixRequest(company: TestCompany): Extract<ChargeInput, { method: 'pix' }> {
  return { method: 'pix', idempotencyKey: randomUUID(), unitId: company.unitId, amountCents: 5000 };
}

export function buildSlipRequest(company: TestCompany): Extract<ChargeInput, { method: 'slip' }> {
  return { ...buildPixRequest(company), method: 'slip', dueDate: '2027-01-20', payer: PAYER };
}

/** Returns the stored sale. */
export async function createCharge(company: TestCompany, request?: ChargeInput): Promise<Sale> {
  const { saleId } = await company.owner.call('createCharge', request ?? buildPixRequest(company));
  return company.get('sales', saleId);
}

export async function listSlipPayers(company: TestCompany): Promise<object[]> {
  const payers = await getPrivateCollection(company.server.context, `companies/${company.id}/slipPayers`).get();
  return payers.docs.map((snapshot) => snapshot.data());
}

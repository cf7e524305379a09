import type { Company, Device, Payout, PayoutKind, Sale } from '@vintem/domain';
import type { ServerContext } from '../../functions/src/core/context';
import { getCollection, getCompanies } from '../../functions/src/core/references';

const ROW_COUNT = 8;

export interface ConsoleState {
  companies: Company[];
  company: Company;
  devices: Device[];
  pendingCharges: Sale[];
  latestSales: Sale[];
  latestPayouts: (Payout & { kind: PayoutKind })[];
}

/** Shows the newest company unless `companyId` names another. */
export async function readConsoleState(context: ServerContext, companyId: string | undefined): Promise<ConsoleState> {
  const companies = (await getCompanies(context).orderBy('createdAt', 'desc').get()).docs.map((snapshot) =>
    snapshot.data(),
  );
  const company = companies.find(({ id }) => id === companyId) ?? companies[0];
  if (!company) throw new Error('The emulator holds no company');

  async function readPayouts(
    kind: PayoutKind,
    name: 'withdrawals' | 'billPayments' | 'saleRefunds',
    id: string,
  ): Promise<ConsoleState['latestPayouts']> {
    const payouts = await getCollection(context, id, name).orderBy('createdAt', 'desc').limit(3).get();
    return payouts.docs.map((snapshot) => ({ ...snapshot.data(), kind }));
  }

  const sales = getCollection(context, company.id, 'sales').orderBy('occurredAt', 'desc').limit(ROW_COUNT);
  const [devices, pendingCharges, latestSales, ...payouts] = await Promise.all([
    getCollection(context, company.id, 'devices').orderBy('createdAt').get(),
    sales.where('status', '==', 'pending').get(),
    sales.get(),
    readPayouts('withdrawal', 'withdrawals', company.id),
    readPayouts('bill', 'billPayments', company.id),
    readPayouts('refund', 'saleRefunds', company.id),
  ]);
  return {
    companies,
    company,
    devices: devices.docs.map((snapshot) => snapshot.data()).sort((a, b) => a.status.localeCompare(b.status)),
    pendingCharges: pendingCharges.docs.map((snapshot) => snapshot.data()),
    latestSales: latestSales.docs.map((snapshot) => snapshot.data()),
    latestPayouts: payouts.flat(),
  };
}

import { getSaleSearchTerms } from '@vintem/domain';
import { runAtomically } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { deriveSaleId } from '../core/ids';
import { getCollection, getCompanies, readAll } from '../core/references';
import type { EventDecision, ProviderEvent } from '../provider/events';
import { bookSale } from '../sales/bookSale';
import { getFeeRuleReference } from '../sales/feeRules';
import { getEventInstant, requireEventData } from '../sales/saleEvents';
import { transitionSale } from '../sales/saleStatus';
import { deleteSlipPayer } from './slipPayers';

/** Approves a pending or expired charge for the amount actually paid, whatever the company's status. */
export function recordChargePayment(
  context: ServerContext,
  event: Omit<ProviderEvent<'charge.paid'>, 'type'>,
): Promise<EventDecision> {
  const { merchantId: companyId, paidCents } = event;
  return runAtomically<EventDecision>(context, async (write) => {
    const [companySnapshot, saleSnapshot] = await readAll(context, [
      getCompanies(context).doc(companyId),
      getCollection(context, companyId, 'sales').doc(deriveSaleId(companyId, event.providerRef)),
    ]);
    const company = requireEventData(companySnapshot);
    const storedSale = requireEventData(saleSnapshot);
    if (storedSale.status === 'refused') return 'void';
    if (storedSale.approvedAt !== null) return 'accepted';

    const feeRule = requireEventData(await getFeeRuleReference(context, companyId, storedSale).get());
    const approvedAt = getEventInstant(context, event);
    const sale = {
      ...transitionSale(storedSale, { status: 'approved', reason: null, at: approvedAt.toISOString() }),
      grossCents: paidCents,
      endToEndId: event.endToEndId ?? null,
      searchTerms: getSaleSearchTerms({ ...storedSale, grossCents: paidCents }),
    };
    bookSale(write, context, company, { saleSnapshot, sale, feeRule, approvedAt });
    deleteSlipPayer(write, context, sale);
    return 'accepted';
  });
}

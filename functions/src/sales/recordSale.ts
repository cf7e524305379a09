import type { Company, Device, FeeRule, RefusalReason, Sale, Unit } from '@vintem/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { recordChargePayment } from '../charges/recordChargePayment';
import { runAtomically } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { deriveDeviceId, deriveSaleId } from '../core/ids';
import { getCollection, getCompanies, readAll } from '../core/references';
import { recordDeviceActivity } from '../devices/recordDeviceActivity';
import type { EventDecision, ProviderEvent } from '../provider/events';
import { bookSale } from './bookSale';
import { getFeeRuleReference } from './feeRules';
import { isServerRefusal, refuseSale } from './refuseSale';
import { getEventInstant, requireEventData } from './saleEvents';
import { buildSale, type SaleDraft } from './saleStatus';

type SaleEvent = ProviderEvent<'sale.approved' | 'sale.refused'>;

interface SaleSources {
  companySnapshot: DocumentSnapshot<Company>;
  saleSnapshot: DocumentSnapshot<Sale>;
  feeRuleSnapshot: DocumentSnapshot<FeeRule>;
  deviceSnapshot?: DocumentSnapshot<Device>;
  unitSnapshot?: DocumentSnapshot<Unit>;
}

/** The hot path: an approved sale takes one round of reads and one commit, and reads no summary or balance. */
export function recordSale(context: ServerContext, event: SaleEvent): Promise<EventDecision> {
  return runAtomically<EventDecision>(context, async (write) => {
    const sources = await readSaleSources(context, event);
    const { saleSnapshot, deviceSnapshot } = sources;
    const company = requireEventData(sources.companySnapshot);
    const storedSale = saleSnapshot.data();
    if (storedSale) return applyToStoredSale(context, event, storedSale);

    const instant = getEventInstant(context, event);
    const device = deviceSnapshot?.data();
    if (deviceSnapshot?.exists) recordDeviceActivity(write, deviceSnapshot, instant);
    const draft: SaleDraft = {
      ...event,
      id: saleSnapshot.id,
      companyId: company.id,
      unitId: device?.unitId ?? sources.unitSnapshot?.data()?.id ?? company.firstUnitId,
      deviceId: device?.id,
    };

    const reason = getRefusalReason(event, company, device);
    if (reason) {
      const deviceLabel = device?.label ?? event.deviceSerial ?? null;
      await refuseSale(write, context, company, { draft, reason, refusedAt: instant, deviceLabel });
      return isServerRefusal(reason) ? 'void' : 'accepted';
    }

    const feeRule = requireEventData(sources.feeRuleSnapshot);
    const sale = buildSale(draft, { status: 'approved', reason: null, at: instant.toISOString() });
    bookSale(write, context, company, { saleSnapshot, sale, feeRule, approvedAt: instant });
    return 'accepted';
  });
}

async function readSaleSources(context: ServerContext, event: SaleEvent): Promise<SaleSources> {
  const { merchantId: companyId, deviceSerial, unitId } = event;
  const references = [
    getCompanies(context).doc(companyId),
    getCollection(context, companyId, 'sales').doc(deriveSaleId(companyId, event.providerRef)),
    getFeeRuleReference(context, companyId, event),
  ] as const;

  if (deviceSerial) {
    const deviceReference = getCollection(context, companyId, 'devices').doc(deriveDeviceId(companyId, deviceSerial));
    const snapshots = await readAll(context, [...references, deviceReference]);
    const [companySnapshot, saleSnapshot, feeRuleSnapshot, deviceSnapshot] = snapshots;
    return { companySnapshot, saleSnapshot, feeRuleSnapshot, deviceSnapshot };
  }
  const unitReferences = unitId ? [getCollection(context, companyId, 'units').doc(unitId)] : [];
  const snapshots = await readAll(context, [...references, ...unitReferences]);
  const [companySnapshot, saleSnapshot, feeRuleSnapshot, unitSnapshot] = snapshots;
  return { companySnapshot, saleSnapshot, feeRuleSnapshot, unitSnapshot };
}

function getRefusalReason(event: SaleEvent, company: Company, device: Device | undefined): RefusalReason | null {
  if (event.deviceSerial && !device) return 'deviceUnregistered';
  if (device?.status === 'blocked') return 'deviceBlocked';
  if (event.type === 'sale.refused') return event.reason;
  // Money sent by PIX, slip or transfer has already arrived, so it is booked whatever the company's status.
  const isCardSale = event.method === 'credit' || event.method === 'debit';
  return isCardSale && company.status !== 'active' ? 'companyNotActive' : null;
}

async function applyToStoredSale(context: ServerContext, event: SaleEvent, sale: Sale): Promise<EventDecision> {
  if (event.type === 'sale.refused') return isServerRefusal(sale.statusReason) ? 'void' : 'accepted';
  if (sale.status === 'refused') return 'void';
  if (sale.approvedAt !== null) return 'accepted';
  return recordChargePayment(context, { ...event, paidCents: event.grossCents });
}

// The public form of each document, for API replies and webhook events. Fields are listed one by one, so that a new
// stored field stays private. The schemas are imported as types only, which keeps them out of other cold starts.
import type {
  Charge,
  Device,
  Payout,
  PayoutKind,
  Receivable,
  Sale,
  SaleFee,
  StatementEntry,
  Unit,
} from '@vintem/domain';
import type { DeviceResource, UnitResource } from './schemas/company';
import type { PayoutResource, ReceivableResource, StatementEntryResource } from './schemas/ledger';
import type { ChargeResource, SaleResource } from './schemas/sales';

export function toSaleResource(sale: Sale, fee: SaleFee | null, updatedAt: string): SaleResource {
  return {
    id: sale.id,
    object: 'sale',
    status: sale.status,
    statusReason: sale.statusReason,
    method: sale.method,
    installments: sale.installments,
    grossCents: sale.grossCents,
    feeRateBp: fee?.feeRateBp ?? null,
    feeCents: fee?.feeCents ?? null,
    netCents: fee?.netCents ?? null,
    settleDate: sale.settleDate,
    unitId: sale.unitId,
    deviceId: sale.deviceId,
    cardBrand: sale.cardBrand,
    cardLast4: sale.cardLast4,
    nsu: sale.nsu,
    authorizationCode: sale.authorizationCode,
    endToEndId: sale.endToEndId,
    isCharge: sale.charge !== null,
    description: sale.description,
    externalReference: sale.externalReference,
    createdAt: sale.createdAt,
    approvedAt: sale.approvedAt,
    updatedAt,
  };
}

export function toChargeResource(sale: Sale, charge: Charge, updatedAt: string): ChargeResource {
  return {
    id: sale.id,
    object: 'charge',
    status: sale.status,
    statusReason: sale.statusReason,
    method: sale.method === 'slip' ? 'slip' : 'pix',
    amountCents: sale.grossCents,
    code: charge.code,
    expiresAt: charge.expiresAt,
    dueDate: charge.dueDate,
    payerName: charge.payerName,
    unitId: sale.unitId,
    description: sale.description,
    externalReference: sale.externalReference,
    createdAt: sale.createdAt,
    approvedAt: sale.approvedAt,
    updatedAt,
  };
}

export function toReceivableResource(receivable: Receivable, updatedAt: string): ReceivableResource {
  return {
    id: receivable.id,
    object: 'receivable',
    status: receivable.status,
    saleId: receivable.saleId,
    unitId: receivable.unitId,
    deviceId: receivable.deviceId,
    method: receivable.method,
    installmentNo: receivable.installmentNo,
    installments: receivable.installments,
    grossCents: receivable.grossCents,
    feeCents: receivable.feeCents,
    netCents: receivable.netCents,
    dueDate: receivable.dueDate,
    settledAt: receivable.settledAt,
    updatedAt,
  };
}

export function toStatementEntryResource(entry: StatementEntry, updatedAt: string): StatementEntryResource {
  return {
    id: entry.id,
    object: 'statementEntry',
    type: entry.type,
    kind: entry.kind,
    amountCents: entry.amountCents,
    receivableDeltaCents: entry.receivableDeltaCents,
    availableDeltaCents: entry.availableDeltaCents,
    sourceId: entry.refId,
    unitId: entry.unitId,
    deviceId: entry.deviceId,
    method: entry.method,
    occurredAt: entry.occurredAt,
    reconciled: entry.reconciled,
    reconciledAt: entry.reconciledAt,
    updatedAt,
  };
}

export function toPayoutResource(payout: Payout, kind: PayoutKind): PayoutResource {
  return {
    id: payout.id,
    object: 'payout',
    kind,
    status: payout.status,
    failReason: payout.failReason,
    amountCents: payout.amountCents,
    unitId: payout.unitId,
    transactionId: payout.transactionId,
    createdAt: payout.createdAt,
    completedAt: payout.completedAt,
  };
}

export function toUnitResource({ id, name, isArchived, createdAt }: Unit, updatedAt: string): UnitResource {
  return { id, object: 'unit', name, isArchived, createdAt, updatedAt };
}

export function toDeviceResource(device: Device, updatedAt: string): DeviceResource {
  const { id, unitId, serial, label, status, lastSeenAt, createdAt } = device;
  return { id, object: 'device', unitId, serial, label, status, lastSeenAt, createdAt, updatedAt };
}

import { createHash, randomUUID } from 'node:crypto';
import { generatePixPayload } from '@brazilian-utils/brazilian-utils/generate-pix-payload';
import { buildBankSlipBarcode, getSaoPauloDate, getSlipLine, parseSlipLine, type PixKey } from '@vintem/domain';
import type {
  ChargeOrder,
  MerchantApplication,
  PayoutOrder,
  PayoutResult,
  ProviderBill,
} from '../../functions/src/provider/PaymentProvider';

/** The one PIX key that the fake does not find. */
export const UNKNOWN_PIX_KEY = { type: 'email', value: 'desconhecida@example.com' } as const;
/** Holder of every key but the merchant's own. */
const OTHER_HOLDER_NAME = 'Moinho Sul Ltda';

export type RequestKind = 'merchant' | 'charge' | 'lookup' | 'payout';

/** How the fake treats one request. With none queued, it succeeds at once. */
export interface Behavior {
  /** `dropRequest` closes the connection before acting, `loseReply` after. */
  fault?: 'dropRequest' | 'loseReply';
  delayMs?: number;
  /** The status that a new payout gets. */
  payoutStatus?: PayoutResult['status'];
}

export interface RecordedPayout {
  id: string;
  order: PayoutOrder;
  result: PayoutResult;
  requestCount: number;
}

/** What the provider knows about one company. */
export class FakeMerchant {
  application: MerchantApplication | null = null;
  readonly charges = new Map<string, ChargeOrder & { isCanceled: boolean }>();
  readonly payouts = new Map<string, RecordedPayout>();
  readonly bills = new Map<string, Partial<ProviderBill> | null>();
  readonly behaviors: Record<RequestKind, Behavior[]> = { merchant: [], charge: [], lookup: [], payout: [] };

  createCharge(providerRef: string, order: ChargeOrder): string | null {
    if (!this.charges.has(providerRef)) this.charges.set(providerRef, { ...order, isCanceled: false });
    if (order.method === 'pix') {
      return generatePixPayload({
        url: `pix.example.com/qr/v2/${providerRef}`,
        merchantName: 'VINTEM',
        merchantCity: 'SAO PAULO',
      });
    }
    const freeField = BigInt(`0x${createHash('sha256').update(providerRef).digest('hex')}`)
      .toString()
      .slice(0, 25);
    return getSlipLine(
      buildBankSlipBarcode({ bankCode: '001', dueDate: order.dueDate, amountCents: order.amountCents, freeField }),
    );
  }

  cancelCharge(providerRef: string): void {
    const charge = this.charges.get(providerRef);
    if (charge) charge.isCanceled = true;
  }

  getHolderName(pixKey: PixKey): string | null {
    if (pixKey.value === UNKNOWN_PIX_KEY.value) return null;
    return pixKey.value === this.application?.pixKey.value ? this.application.legalName : OTHER_HOLDER_NAME;
  }

  /** Every valid slip exists, with its printed amount and due date, unless `bills` says otherwise. */
  getBill(barcode: string): ProviderBill | null {
    const slip = parseSlipLine(barcode, getSaoPauloDate(new Date()));
    const overrides = this.bills.get(barcode);
    if (!slip.success || overrides === null) return null;
    const isBankSlip = slip.data.kind === 'bank';
    const payee = overrides?.payee ?? (isBankSlip ? OTHER_HOLDER_NAME : 'Luz Paulista S.A.');
    return {
      payee,
      payeeTaxId: createHash('sha256').update(payee).digest('hex').slice(0, 14),
      amountCents: slip.data.amountCents,
      dueDate: slip.data.dueDate,
      paymentDeadline: null,
      isPaid: [...this.payouts.values()].some(
        ({ order, result }) => order.kind === 'bill' && order.barcode === barcode && result.status === 'paid',
      ),
      ...overrides,
    };
  }

  sendPayout(id: string, order: PayoutOrder, status: PayoutResult['status']): PayoutResult {
    const payout = this.payouts.get(id) ?? { id, order, result: buildPayoutResult(id, status), requestCount: 0 };
    payout.requestCount += 1;
    this.payouts.set(id, payout);
    return payout.result;
  }

  finishPayout(id: string, status: 'paid' | 'failed'): PayoutResult {
    const payout = this.payouts.get(id);
    const isReturn = payout?.result.status === 'paid' && status === 'failed';
    const result: PayoutResult = { ...buildPayoutResult(id, status), ...(isReturn && { failReason: 'returned' }) };
    if (payout) payout.result = result;
    return result;
  }
}

export function createEndToEndId(): string {
  return `E00000000${randomUUID().replaceAll('-', '').slice(0, 23)}`;
}

function buildPayoutResult(id: string, status: PayoutResult['status']): PayoutResult {
  return {
    status,
    providerRef: `payout-${id}`,
    failReason: status === 'failed' ? 'rejectedByBank' : null,
    transactionId: status === 'paid' ? createEndToEndId() : null,
  };
}

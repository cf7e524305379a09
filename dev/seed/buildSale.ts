import { randomUUID } from 'node:crypto';
import type { PaymentMethod } from '@vintem/domain';
import { createEndToEndId } from '../../test/fakeProvider/FakeMerchant';
import type { SaleOptions } from '../../test/support/TestCompany';
import type { Random } from './random';

export interface SaleChoices {
  method: PaymentMethod;
  grossCents: number;
  installments: number;
  deviceSerial: string;
  unitId: string;
}

export type SaleFields = SaleOptions & Pick<SaleChoices, 'method' | 'grossCents'> & { providerRef: string };

/** Adds the references that an acquirer would. Cards go through the device; other methods go straight to the unit. */
export function buildSale(random: Random, { deviceSerial, ...choices }: SaleChoices): SaleFields {
  const sale = { ...choices, providerRef: randomUUID() };
  if (sale.method === 'pix') return { ...sale, endToEndId: createEndToEndId() };
  if (sale.method !== 'credit' && sale.method !== 'debit') return sale;
  return {
    ...sale,
    deviceSerial,
    cardBrand: random.pickItem(['Visa', 'Visa', 'Mastercard', 'Mastercard', 'Elo']),
    cardLast4: random.getDigits(4),
    nsu: `00${random.getDigits(4)}`,
    authorizationCode: random.getDigits(6),
  };
}

/** Mostly counter sales, with the occasional party order. */
export function buildBakerySale(random: Random, device: { serial: string; unitId: string }): SaleFields {
  const isOrder = random.getInteger(1, 6) === 1;
  const method = random.pickItem<PaymentMethod>(
    isOrder ? ['credit', 'credit', 'pix', 'transfer'] : ['credit', 'debit', 'debit', 'pix', 'pix'],
  );
  return buildSale(random, {
    method,
    grossCents: isOrder ? random.getInteger(18, 120) * 1000 : random.getInteger(65, 1150) * 10,
    installments: isOrder && method === 'credit' ? random.pickItem([1, 2, 3, 3, 6]) : 1,
    deviceSerial: device.serial,
    unitId: device.unitId,
  });
}

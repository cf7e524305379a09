import { expect, test } from 'vitest';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany } from '../../support/TestCompany';
import { CREDIT_SALE } from './saleFixtures';

const server = await setUpTestServer();
const company = await createTestCompany(server);

test('quotes the fee and the installments of a sale approved today', async () => {
  expect(await company.owner.call('computeFees', CREDIT_SALE)).toEqual({
    feeRateBp: 399,
    fixedCents: 0,
    feeCents: 1197,
    netCents: 28_803,
    settlementPlan: 'd1',
    receivables: [
      { installmentNo: 1, grossCents: 10_000, feeCents: 399, netCents: 9601, dueDate: '2027-01-12' },
      { installmentNo: 2, grossCents: 10_000, feeCents: 399, netCents: 9601, dueDate: '2027-02-11' },
      { installmentNo: 3, grossCents: 10_000, feeCents: 399, netCents: 9601, dueDate: '2027-03-15' },
    ],
  });
});

test('refuses terms that have no fee rule', async () => {
  const quote = company.owner.call('computeFees', { method: 'pix', installments: 2, grossCents: 5000 });

  await expect(quote).rejects.toMatchObject({ code: 'feeRuleMissing' });
});

test('refuses an operator', async () => {
  const operator = await company.addMember('operator');

  await expect(operator.call('computeFees', CREDIT_SALE)).rejects.toMatchObject({ code: 'permissionDenied' });
});

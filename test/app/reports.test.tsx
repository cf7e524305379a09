import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { usePreferencesStore } from '@/store/preferences';

import { buildBill } from '../support/buildBill';
import { createTestCompany } from '../support/TestCompany';
import { expectFigures } from './expectFigures';
import { chooseFilter, pressButton, pressButtons, pressControl } from './interactions';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';

const DAY_MS = 86_400_000;

const { getServer } = setUpAppTests();

/** R$ 100,00 today and R$ 25,00 six days ago, both by PIX. */
async function openReports() {
  const company = await createTestCompany(getServer());
  await company.sendSale();
  await company.sendSale({ grossCents: 2_500, occurredAt: new Date(Date.now() - 6 * DAY_MS).toISOString() });
  await renderApp({ user: company.owner, url: 'vintem://reports' });
  const chart = await screen.findByRole('adjustable', { name: 'Sales by day' });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 326, height: 184 } } });
  return chart;
}

test('a touch or a screen reader action selects a bar', async () => {
  const chart = await openReports();
  expect(chart).toHaveAccessibilityValue({ now: 6, text: /R\$\s100,00$/ });

  await fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 60 } });
  expect(chart).toHaveAccessibilityValue({ now: 0, text: /R\$\s25,00$/ });

  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(chart).toHaveAccessibilityValue({ now: 1, text: /R\$\s0,00$/ });
});

test('privacy mode hides every amount, with the tooltip and the axis', async () => {
  usePreferencesStore.setState({ areAmountsHidden: true });

  const chart = await openReports();

  expect(chart).toHaveAccessibilityValue({ text: /R\$\s••••$/ });
  expect(screen.queryAllByText(/R\$ \d|^(50|100)$/, { includeHiddenElements: true })).toEqual([]);
});

test('a filter with no sales offers to clear it', async () => {
  await openReports();

  await pressButton('Method');
  await pressControl('radio', 'Debit');
  await screen.findByText('No sales in this period');
  await pressButton('Clear filters');

  await expectFigures({ 'Total sold': 12_500 });
});

test("an operator's closing has gross amounts of their unit only, and sharing it is audited", async () => {
  const company = await createTestCompany(getServer(), { unitNames: ['Centro', 'Jardins'] });
  await company.sendSale({ method: 'debit', grossCents: 20_000 });
  await company.sendSale({ grossCents: 7_000, unitId: company.unitIds[1] });
  await company.applyEvent({ type: 'sale.refunded', providerRef: (await company.sendSale()).providerRef });
  const refusal = { providerRef: randomUUID(), method: 'pix', grossCents: 1_850, reason: 'issuerDeclined' } as const;
  await company.applyEvent({ type: 'sale.refused', unitId: company.unitId, ...refusal });
  const operator = await company.addMember('operator');
  const { platform } = await renderApp({ user: operator, url: 'vintem://closing' });

  await expectFigures({ 'Total sold so far': 30_000 });
  expect(screen.queryAllByText(/\b(net|fees?)\b/i)).toEqual([]);
  await pressButtons('Send closing', 'Send as text');

  await waitFor(() => expect(platform.records.sharedTexts).toHaveLength(1));
  expect(platform.records.sharedTexts[0].split('\n\n').slice(0, 5)).toEqual([
    expect.stringMatching(/^Daily closing\nR\$ 300,00\n/),
    'Unit: Centro\nDevice: All devices\nSales: 2',
    expect.stringMatching(/^By payment method\nDebit \(1\): R\$ 200,00\nPIX \(1\): R\$ 100,00$/i),
    expect.stringMatching(/^Refused\nPIX \(1\): R\$ 18,50$/i),
    expect.stringMatching(/^Refunds and chargebacks\nPIX \(1\): − R\$ 100,00$/i),
  ]);
  expect(await company.list('auditEvents')).toContainEqual(
    expect.objectContaining({ action: 'closing.shared', userId: operator.id }),
  );
});

test("a closing of all devices opens all its sales, whatever the operator's remembered device", async () => {
  const company = await createTestCompany(getServer());
  await company.addDevice({ label: 'Balcão' });
  await company.sendSale({ grossCents: 4_290 });
  await renderApp({ user: await company.addMember('operator') });
  await chooseFilter('Device', /^Balcão/);
  await pressButtons('Daily closing', 'Clear filters');

  await pressButton('See sales');

  expect(await screen.findByText('1 approved · R$ 42,90')).toBeOnTheScreen();
});

test('the balance explanation says why a balance is negative', async () => {
  const company = await createTestCompany(getServer());
  const { providerRef } = await company.fund(10_000);
  const withdrawal = { idempotencyKey: randomUUID(), unitId: company.unitId, amountCents: 4_000, pixKey: null };
  await company.owner.call('requestWithdrawal', withdrawal);
  await company.applyEvent({ type: 'sale.chargeback', providerRef, disputeId: randomUUID() });

  await renderApp({ user: company.owner, url: 'vintem://balance' });

  await expectFigures({ Settlements: 10_000, Refunds: -10_000, Withdrawals: -4_000, 'Closing balance': -4_000 });
  expect(screen.getByRole('alert')).toHaveTextContent(/Negative balance.*missing R\$ 40,00/);
});

test.each(['owner', 'manager'] as const)(
  "the %s's forecast marks the first negative day and names a bill with no amount",
  async (role) => {
    const { provider } = getServer();
    const company = await createTestCompany(getServer());
    await company.fund(10_000);
    await company.sendSale({ grossCents: 5_000 });
    const undatedBill = buildBill({ amountCents: 1_000 });
    const openBill = buildBill({ amountCents: null });
    await provider.setBill(company.id, undatedBill.barcode, { dueDate: null });
    await provider.setBill(company.id, openBill.barcode, { payee: 'Águas do Vale' });
    for (const { line } of [buildBill({ amountCents: 20_000, dueInDays: 20 }), undatedBill, openBill]) {
      await company.owner.call('saveBill', { unitId: company.unitId, line });
    }

    const user = role === 'owner' ? company.owner : await company.addMember(role);
    await renderApp({ user, url: 'vintem://forecast' });

    await expectFigures({ 'Available now': 10_000, Receivables: 4_950, 'Bills to pay': -21_000 });
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 20, text: /−\sR\$\s60,50$/ });
    expect(screen.getByText('You are R$ 60,50 short that day.')).toBeOnTheScreen();
    expect(screen.getByText('1 bill with no amount is not in the forecast: Águas do Vale')).toBeOnTheScreen();
  },
);

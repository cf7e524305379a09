import { randomUUID } from 'node:crypto';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addCalendarMonths, getMonth, getSaoPauloDate, type DateRange } from '@vintem/domain';
import { Button, Text } from 'react-native';

import { useStatement } from '@/pages/statement/hooks/useStatement';
import { computeRunningBalances } from '@/pages/statement/runningBalance';
import { StatementEntriesScreen } from '@/pages/statement/StatementEntriesScreen';

import { createTestCompany, type TestCompany } from '../support/TestCompany';
import { chooseFilter, pressButton, pressControl } from './interactions';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';

const { getServer } = setUpAppTests();
const Stack = createNativeStackNavigator();

afterEach(() => {
  getServer().clock.reset();
});

function getTodayRange(): DateRange {
  const today = getSaoPauloDate(new Date());
  return { from: today, to: today };
}

/** The list is virtualized, so this lists every loaded row in its place. */
function RunningBalanceList({ range }: { range: DateRange }) {
  const statement = useStatement({ range, type: null, method: null, deviceId: null, reconciled: null });
  const { entriesQuery, balanceQuery } = statement;
  const balances = balanceQuery.data && computeRunningBalances(entriesQuery.data ?? [], balanceQuery.data);
  return (
    <>
      <Text testID="balances">{[...(balances?.centsByEntryId.values() ?? [])].join(' ')}</Text>
      <Button title="More" onPress={entriesQuery.loadMore} />
    </>
  );
}

function withdraw(company: TestCompany, amountCents: number) {
  const request = { idempotencyKey: randomUUID(), unitId: company.unitId, amountCents, pixKey: null };
  return company.owner.call('requestWithdrawal', request);
}

function sendTransfers(company: TestCompany, count: number, occurredAt?: string) {
  const sale = { method: 'transfer', grossCents: 100, ...(occurredAt && { occurredAt }) } as const;
  return Promise.all(Array.from({ length: count }, () => company.sendSale(sale)));
}

async function countReconciledEntries(company: TestCompany) {
  return (await company.list('statementEntries')).filter((entry) => entry.reconciled).length;
}

test('continues the running balance across a page boundary', async () => {
  const company = await createTestCompany(getServer());
  await sendTransfers(company, 33, '2026-01-05T15:00:00.000Z');
  await company.settle();
  await renderApp({ user: company.owner, content: <RunningBalanceList range={getTodayRange()} /> });
  await waitFor(() => expect(screen.getByTestId('balances')).toHaveTextContent(/^3300 3200 .* 500 400$/));

  await fireEvent.press(screen.getByText(/more/i));

  await waitFor(() => expect(screen.getByTestId('balances')).toHaveTextContent(/^3300 3200 .* 500 400 300 200 100$/));
});

test("starts a past period from each unit's closing balance, and the current one from the live balances", async () => {
  const { clock } = getServer();
  const currentMonth = getMonth(getSaoPauloDate(new Date()));
  const company = await createTestCompany(getServer(), { unitNames: ['Centro', 'Jardins', 'Moema'] });
  const [, jardinsId, moemaId] = company.unitIds;
  clock.set(`${addCalendarMonths(currentMonth, -3)}-15T15:00:00.000Z`);
  await company.fund(7000, jardinsId);
  await company.fund(400, moemaId);
  clock.set(`${addCalendarMonths(currentMonth, -1)}-15T15:00:00.000Z`);
  await company.fund(50_000);
  await withdraw(company, 12_000);
  clock.reset();
  await company.fund(100_000, jardinsId);
  await withdraw(company, 1000);
  await renderApp({ user: company.owner, url: 'vintem://statement' });
  await screen.findByRole('button', { name: /PIX withdrawal.*R\$ 10,00.*R\$ 1\.444,00/ });

  await chooseFilter('Period', 'Last month');

  await screen.findByRole('button', { name: /PIX withdrawal.*R\$ 120,00.*R\$ 454,00/ });
  expect(screen.getByRole('button', { name: /Settlement.*R\$ 500,00.*R\$ 574,00/ })).toBeOnTheScreen();
});

test("shows a filtered day's whole subtotal and no running balance", async () => {
  const company = await createTestCompany(getServer());
  const { serial } = await company.addDevice();
  await sendTransfers(company, 32);
  await company.sendSale({ method: 'debit', grossCents: 10_000, deviceSerial: serial });
  await renderApp({ user: await company.addMember('manager'), url: 'vintem://statement' });
  await screen.findByText('Balance');

  await chooseFilter('Method', 'Transfer');
  await waitFor(() => expect(screen.getByText('Subtotal').parent).toHaveTextContent('SubtotalR$ 32,00'));
  expect(screen.queryByText('Balance')).toBeNull();

  await chooseFilter('Method', 'All methods');
  await chooseFilter('Device', /Caixa 1/);
  await waitFor(() => expect(screen.getByText('Subtotal').parent).toHaveTextContent('SubtotalR$ 98,51'));

  await chooseFilter('Type', 'Fees');
  await waitFor(() => expect(screen.getByText('Subtotal').parent).toHaveTextContent('Subtotal− R$ 1,49'));

  await chooseFilter('Reconciliation', 'Reconciled');
  await pressButton('Clear filters');
  expect(await screen.findByText('Balance')).toBeOnTheScreen();
});

test('lists the settled part of a refund and its fee, which add up to the line', async () => {
  const company = await createTestCompany(getServer());
  const settledSale = await company.sendSale({ grossCents: 10_000, occurredAt: '2026-01-05T15:00:00.000Z' });
  await company.settle();
  const unsettledSale = await company.sendSale({ grossCents: 77_700 });
  for (const { providerRef } of [settledSale, unsettledSale]) {
    await company.applyEvent({ type: 'sale.refunded', providerRef });
  }
  const params = { range: getTodayRange(), type: 'refund', isAvailableOnly: true };
  const content = (
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="StatementEntries" component={StatementEntriesScreen} initialParams={params} />
      </Stack.Navigator>
    </NavigationContainer>
  );

  for (const user of [company.owner, await company.addMember('manager')]) {
    const app = await renderApp({ user, content });
    await waitFor(() => expect(screen.getByText('Total for the period').parent).toHaveTextContent(/− R\$ 99,01/));
    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
    expect(screen.getByRole('button', { name: /Refund.*R\$ 100,00/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Fee returned.*R\$ 0,99/ })).toBeOnTheScreen();
    await app.stop();
  }
});

test("tells a manager why an owner's withdrawal from all units does not open", async () => {
  const company = await createTestCompany(getServer(), { unitNames: ['Centro', 'Jardins'] });
  await company.fund(10_000);
  await company.owner.call('requestWithdrawal', {
    idempotencyKey: randomUUID(),
    unitId: null,
    amountCents: 4000,
    pixKey: null,
  });

  await renderApp({ user: await company.addMember('manager'), url: 'vintem://statement' });

  expect(await screen.findByText('Only owners see the details')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /PIX withdrawal/ })).toBeNull();
});

describe('reconciliation', () => {
  async function openStatement(saleCount: number) {
    const company = await createTestCompany(getServer());
    await sendTransfers(company, saleCount);
    await renderApp({ user: company.owner, url: 'vintem://statement' });
    await screen.findAllByRole('checkbox');
    return company;
  }

  test('saves a toggle and says who reconciled', async () => {
    const company = await openStatement(1);

    await fireEvent.press(screen.getByRole('checkbox'));

    await waitFor(async () => expect(await countReconciledEntries(company)).toBe(1));
    expect(screen.getByRole('checkbox')).toBeChecked();
    expect(screen.getByText(`Reconciled by ${company.owner.name}`)).toBeOnTheScreen();
  });

  test('checks the toggle before the server answers, and reverts it on failure', async () => {
    const company = await openStatement(1);
    const reply = Promise.withResolvers<Response>();
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockReturnValueOnce(reply.promise);

    await fireEvent.press(screen.getByRole('checkbox'));
    await waitFor(() => expect(screen.getByRole('checkbox')).toBeChecked());
    reply.resolve(Response.json({ error: { status: 'INTERNAL', message: 'INTERNAL' } }, { status: 500 }));

    await screen.findByText(/The reconciliation was not saved/);
    await waitFor(() => expect(screen.getByRole('checkbox')).not.toBeChecked());
    expect(await countReconciledEntries(company)).toBe(0);
    fetchSpy.mockRestore();
  });

  test('totals a selected sale apart from its settlement', async () => {
    const company = await createTestCompany(getServer());
    await company.fund(700);
    await sendTransfers(company, 1);
    await renderApp({ user: company.owner, url: 'vintem://statement' });
    await chooseFilter('Period', 'Today');

    await pressButton('Reconcile several');
    await pressControl('checkbox', /Whole day/);

    await screen.findByText('2 entries');
    expect(screen.getByText('Settlements').parent).toHaveTextContent('SettlementsR$ 7,00');
    expect(screen.queryByText('R$ 8,00')).toBeNull();
  });

  test('reconciles a whole day, with the rows that are not loaded', async () => {
    const company = await openStatement(35);

    await pressButton('Reconcile several');
    await pressControl('checkbox', /Whole day/);
    expect((await screen.findByText('35 entries')).parent).toHaveTextContent(/R\$ 35,00/);
    await pressButton('Reconcile');

    await screen.findByText('35 entries reconciled');
    expect(await countReconciledEntries(company)).toBe(35);
    expect(await company.verifyLedger()).toEqual([]);
  });
});

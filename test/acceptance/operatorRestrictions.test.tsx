import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../app/renderApp';
import { setUpAppTests } from '../app/setUpAppTests';
import { createTestCompany } from '../support/TestCompany';

const { getServer } = setUpAppTests();

const FEE_TEXT = /\bfees?\b|\bnet\b|you receive|3,99|11,97|288,03|96,01/i;

async function openHome(role: 'manager' | 'operator') {
  const company = await createTestCompany(getServer());
  await company.sendSale({ method: 'credit', installments: 3, grossCents: 30_000 });
  await renderApp({ user: await company.addMember(role) });
  await screen.findByText("Today's sales");
  await screen.findByText('Credit 3x');
}

async function openMore() {
  await fireEvent.press(screen.getByRole('tab', { name: 'More' }));
  await screen.findByRole('heading', { name: 'More' });
  expect(screen.queryByText("Today's sales")).toBeNull();
}

function listPayoutEntries() {
  return screen.queryAllByText(/^(withdraw|pay bill|bills)/i).map((entry) => entry.props.children);
}

describe('7. Operator restrictions', () => {
  test('an operator sees no fee on Home or in Sale detail', async () => {
    await openHome('operator');
    expect(screen.queryAllByText(FEE_TEXT)).toEqual([]);

    await fireEvent.press(screen.getByText('Credit 3x'));

    expect(await screen.findByText('Sale approved')).toBeOnTheScreen();
    expect(screen.getByText('R$ 300,00')).toBeOnTheScreen();
    // A read of the fee would show its skeleton, and then the denial.
    expect(screen.queryByLabelText('Loading')).toBeNull();
    expect(screen.queryByText('Try again')).toBeNull();
    expect(screen.queryAllByText(FEE_TEXT)).toEqual([]);
  });

  test('an operator has no Withdraw or Pay bill entry', async () => {
    await openHome('operator');
    expect(listPayoutEntries()).toEqual([]);

    await openMore();

    expect(listPayoutEntries()).toEqual([]);
  });

  test('a manager has both entries, and sees the fee', async () => {
    await openHome('manager');
    expect(listPayoutEntries()).toEqual(['Withdraw', 'Pay bill']);
    expect(screen.getByText('R$ 11,97')).toBeOnTheScreen();

    await openMore();

    expect(listPayoutEntries()).toEqual(['Withdrawals', 'Bills']);
  });
});

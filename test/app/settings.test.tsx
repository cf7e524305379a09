import { screen, waitFor } from '@testing-library/react-native';
import { addCalendarDays, buildBankSlipBarcode, getSaoPauloDate } from '@vintem/domain';

import { getUsers } from '../../functions/src/core/references';
import { UNKNOWN_PIX_KEY } from '../fakeProvider/FakeMerchant';
import { getInboxCode } from '../support/inbox';
import { createTestCompany } from '../support/TestCompany';
import { fillField, pressButton, pressControl } from './interactions';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';

const { getServer } = setUpAppTests();

describe('More', () => {
  test("counts a manager's bills that are due tomorrow, and hides the team", async () => {
    const company = await createTestCompany(getServer());
    const dueDate = addCalendarDays(getSaoPauloDate(new Date()), 1);
    const line = buildBankSlipBarcode({ bankCode: '001', dueDate, amountCents: 5000, freeField: '1'.repeat(25) });
    await company.owner.call('saveBill', { line, unitId: company.unitId });

    await renderApp({ user: await company.addMember('manager'), url: 'vintem://more' });

    expect(await screen.findByText('1 due tomorrow')).toBeOnTheScreen();
    expect(screen.queryByText('Users and permissions')).toBeNull();
  });

  test('gives an operator no link to money or company settings', async () => {
    const company = await createTestCompany(getServer());
    await renderApp({ user: await company.addMember('operator'), url: 'vintem://more' });

    await screen.findByText('1 unit · Operator');
    expect(screen.getByText('Daily closing')).toBeOnTheScreen();
    expect(screen.queryByText(/Withdrawals|Bills|Fees|Reports|Cash forecast|Devices/)).toBeNull();
    await pressButton(/Settings/);
    await screen.findByText('Privacy');
    expect(screen.queryByText(/Company details|Fee table|API keys|Audit log/)).toBeNull();
  });
});

test('offline, the list of companies still names the current one', async () => {
  const { owner } = await createTestCompany(getServer());
  const app = await renderApp({ user: owner, url: 'vintem://more' });
  await screen.findByText('Change');
  await app.setOnline(false);

  await pressButton('Change');

  expect(await screen.findByRole('button', { name: /Padaria Aurora.*In use/ })).toBeOnTheScreen();
});

describe('the language', () => {
  async function selectLanguage(name: string) {
    const { owner } = await createTestCompany(getServer());
    await renderApp({ user: owner, url: 'vintem://settings' });
    await pressButton(/Language/);
    await pressControl('radio', name);
    return getUsers(getServer().context).doc(owner.id);
  }

  test('changes in the app', async () => {
    await selectLanguage('Português');

    expect(await screen.findByText('Configurações')).toBeOnTheScreen();
  });

  test('changes for e-mails', async () => {
    const userReference = await selectLanguage('English');

    await waitFor(async () => expect((await userReference.get()).get('language')).toBe('en'));
  });
});

describe('the trade name', () => {
  async function enterTradeName(tradeName: string) {
    const company = await createTestCompany(getServer());
    await renderApp({ user: company.owner, url: 'vintem://settings/company' });
    await pressButton('Edit');
    await fillField('Trade name', tradeName);
    return company;
  }

  test('is saved without its surrounding spaces', async () => {
    const company = await enterTradeName(' Aurora Pães ');

    await pressButton('Save');

    await screen.findByText('Trade name updated');
    expect((await company.getCompany()).tradeName).toBe('Aurora Pães');
  });

  test('is not discarded without a question', async () => {
    await enterTradeName('Aurora Pães');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Trade name')).toHaveDisplayValue('Aurora Pães');
  });
});

describe('units', () => {
  async function saveUnitName(buttonName: string | RegExp, name: string) {
    await pressButton(buttonName);
    await fillField('Unit name', name);
    await pressButton('Save');
  }

  async function openUnits() {
    const company = await createTestCompany(getServer(), { unitNames: ['Centro', 'Jardins'] });
    await renderApp({ user: company.owner, url: 'vintem://settings/units' });
  }

  test('a unit is added', async () => {
    await openUnits();

    await saveUnitName('Add unit', 'Paulista');

    await screen.findByText('Unit added');
    expect(await screen.findByRole('button', { name: /Paulista/ })).toBeOnTheScreen();
  });

  test('a name in use is refused, whatever its case and spaces', async () => {
    await openUnits();

    await saveUnitName('Add unit', ' CENTRO ');

    expect(await screen.findByText(/already has this name/)).toBeOnTheScreen();
  });

  test('a unit is renamed', async () => {
    await openUnits();

    await saveUnitName(/Jardins/, 'Paulista');

    await screen.findByText('Unit renamed');
    expect(await screen.findByRole('button', { name: /Paulista/ })).toBeOnTheScreen();
  });

  test('an archived unit is restored', async () => {
    await openUnits();
    await pressButton(/Jardins/);
    await pressButton('Archive unit');
    await pressButton('Archive');

    await pressButton('Restore');

    expect(await screen.findByText('2 units')).toBeOnTheScreen();
  });

  test('a suspended company cannot add one', async () => {
    const company = await createTestCompany(getServer());
    await company.applyEvent({ type: 'merchant.suspended', reason: 'Unusual activity.' });
    await renderApp({ user: company.owner, url: 'vintem://settings/units' });

    await screen.findByText('Matriz');
    expect(screen.getByText('Unusual activity.')).toBeOnTheScreen();
    expect(screen.queryByText('Add unit')).toBeNull();
  });
});

describe('the PIX key', () => {
  async function enterNewKey(value: string) {
    const company = await createTestCompany(getServer());
    const app = await renderApp({ user: company.owner, url: 'vintem://settings/company' });
    await pressButton(/PIX key/);
    await fillField('New PIX key', value);
    await pressButton('Continue');
    return { company, app };
  }

  test("changes after the holder's name, biometrics and the mailed code", async () => {
    const { company, app } = await enterNewKey('caixa@aurora.example');

    await screen.findByText('Moinho Sul Ltda');
    await pressButton('Change key');
    await screen.findByLabelText('6-digit code');
    await fillField('6-digit code', await getInboxCode(company.owner.email));

    expect(await screen.findByRole('button', { name: /ca•••••@aurora.example/ })).toBeOnTheScreen();
    expect(app.platform.records.authenticationPrompts).toEqual(['Confirm the new PIX key']);
  });

  test('stays when the identity check fails', async () => {
    const { company, app } = await enterNewKey('caixa@aurora.example');
    app.platform.state.authenticationResult = 'failed';

    await pressButton('Change key');

    await screen.findByText(/could not confirm/);
    expect((await company.getCompany()).settlementPixKeyDisplay).toBe('fi•••••@aurora.example');
  });

  test('is refused at the field when no bank has it', async () => {
    await enterNewKey(UNKNOWN_PIX_KEY.value);

    expect(await screen.findByRole('alert')).toHaveTextContent(/key/);
    expect(screen.queryByText('Check the new key')).toBeNull();
  });
});

test("the suspension banner opens the company's status", async () => {
  const company = await createTestCompany(getServer());
  await company.applyEvent({ type: 'merchant.suspended', reason: 'Unusual activity.' });
  await renderApp({ user: company.owner });

  await pressButton(/Company suspended: read only/);

  expect(await screen.findByText(/lifts the suspension/)).toBeOnTheScreen();
});

test('the simulator gives the amount to charge for a net of 300,00 in 3 installments', async () => {
  const { owner } = await createTestCompany(getServer());
  await renderApp({ user: owner, url: 'vintem://fees' });

  await pressButton('I want to receive');
  await fillField('Amount to receive (R$)', '300');
  await pressButton('3x');

  expect(screen.getByText('R$ 312,47')).toBeOnTheScreen();
  expect(screen.getAllByText('R$ 100,00')).toHaveLength(3);
});

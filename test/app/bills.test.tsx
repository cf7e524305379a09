import { act, screen } from '@testing-library/react-native';

import { buildBill } from '../support/buildBill';
import { fillField, pressButton, pressButtons } from './interactions';
import { CONFIRM, createFundedCompany, interceptRequest, listSentCents } from './payoutActions';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';
import { createTestPlatform, type TestPhoneState } from './testPlatform';

const { getServer } = setUpAppTests();

async function openPayBill(phoneState: Partial<TestPhoneState> = {}) {
  const company = await createFundedCompany(getServer());
  const platform = createTestPlatform(phoneState);
  return { company, platform, app: await renderApp({ user: company.owner, url: 'vintem://bills/pay', platform }) };
}

async function submitLine(line: string) {
  await fillField('Slip line', line);
  await pressButton('Continue');
}

test('a pasted line is paid and appears in the history', async () => {
  const { line, barcode } = buildBill();
  const { company } = await openPayBill({ clipboardText: `Pedido 42: ${line.replace(/\D/g, '')}` });

  await pressButton('Paste');
  await screen.findByDisplayValue(line);
  await pressButtons('Continue', CONFIRM);

  await screen.findByText('Bill paid');
  await pressButton('See bill history');
  expect(await screen.findByRole('button', { name: /Moinho Sul Ltda.*R\$ 40,00/ })).toBeOnTheScreen();
  expect(await company.list('billPayments')).toMatchObject([{ barcode, amountCents: 4_000 }]);
  expect(await company.verifyLedger()).toEqual([]);
});

test('a partial, mistyped, unknown, expired or paid slip gets its own message', async () => {
  const { company } = await openPayBill();
  const [unknownBill, paidBill] = [buildBill(), buildBill()];
  await getServer().provider.setBill(company.id, unknownBill.barcode, null);
  await getServer().provider.setBill(company.id, paidBill.barcode, { isPaid: true });

  await submitLine(paidBill.line.slice(0, -3));
  expect(await screen.findByText(/47 or 48 digits/)).toBeOnTheScreen();
  await submitLine('00190.50096 40144.816069 06809.350314 3 37370000000100');
  expect(await screen.findByText(/Invalid slip line/)).toBeOnTheScreen();

  for (const [line, expectedMessage] of [
    [unknownBill.line, /We couldn't find this slip/],
    [buildBill({ dueInDays: -10 }).line, /This slip has expired/],
    [paidBill.line, /This slip is already paid/],
  ] as const) {
    await submitLine(line);
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    await pressButton('Enter another slip');
    expect(await screen.findByDisplayValue(line)).toBeOnTheScreen();
  }
});

test('a bill above the balance is refused before the biometric prompt', async () => {
  await openPayBill();

  await submitLine(buildBill({ amountCents: 10_001 }).line);

  expect(await screen.findByText('Amount exceeds available balance')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: CONFIRM })).toBeDisabled();
});

test('a slip with no amount asks for one', async () => {
  const { company } = await openPayBill();
  await submitLine(buildBill({ amountCents: null }).line);
  await pressButton(CONFIRM);
  await screen.findByText(/Enter how much you want to pay/);

  await fillField('Amount to pay (R$)', '25,5');
  await pressButton(CONFIRM);

  await screen.findByText('Bill paid');
  expect(await listSentCents(company)).toEqual([2_550]);
});

test('an amount that changes after the lookup is shown with its interest and confirmed again', async () => {
  const { company, platform } = await openPayBill();
  const { line, barcode } = buildBill();
  await submitLine(line);
  await screen.findByText('Moinho Sul Ltda');
  await getServer().provider.setBill(company.id, barcode, { amountCents: 4_125 });

  await pressButton(CONFIRM);
  await screen.findByText(/This slip's amount has changed/);
  await screen.findByLabelText('plus R$ 1,25');
  expect(await listSentCents(company)).toEqual([]);
  await pressButton(CONFIRM);

  await screen.findByText('Bill paid');
  expect(platform.records.authenticationPrompts).toEqual([
    'Confirm the payment of R$ 40,00',
    'Confirm the payment of R$ 41,25',
  ]);
  expect(await listSentCents(company)).toEqual([4_125]);
});

test('a payment whose reply was lost shows its result when Pay bill reopens', async () => {
  const { company, app } = await openPayBill();
  const interception = interceptRequest('payBill');
  await submitLine(buildBill().line);
  await pressButton(CONFIRM);
  const deliverRequest = await interception;
  await app.stop();
  await deliverRequest();

  await app.restart({ url: 'vintem://bills/pay' });

  expect(await screen.findByText('Bill paid')).toBeOnTheScreen();
  expect(await listSentCents(company)).toEqual([4_000]);
});

test('a saved bill is paid from the list, with the amount that was typed', async () => {
  const { company } = await openPayBill();
  await submitLine(buildBill({ amountCents: null }).line);
  await fillField('Amount to pay (R$)', '12');
  await pressButton('Save for later');

  await pressButton(/Moinho Sul Ltda.*R\$ 12,00/);
  await pressButtons('Pay now', CONFIRM);

  await screen.findByText('Bill paid');
  expect(await listSentCents(company)).toEqual([1_200]);
  expect(await company.list('savedBills')).toEqual([]);
});

test('a saved bill is deleted after a question', async () => {
  const company = await createFundedCompany(getServer());
  await company.owner.call('saveBill', { unitId: company.unitId, line: buildBill().line });
  await renderApp({ user: company.owner, url: 'vintem://bills' });

  await pressButton(/Moinho Sul Ltda/);
  await pressButton('Delete bill');
  await screen.findByText('Delete this bill?');
  await pressButton('Delete bill');

  expect(await screen.findByText('No saved bills')).toBeOnTheScreen();
  expect(await company.list('savedBills')).toEqual([]);
});

describe('scanning', () => {
  const { line, barcode } = buildBill();

  test.each([
    ['a barcode', barcode],
    ['recognized text', `Banco 999-7\n${line.replace(/0/g, 'O')}\nVencimento`],
  ])('%s opens the bill, after frames with no slip', async (_, text) => {
    const { platform } = await openPayBill();
    await pressButton(/Scan with the camera/);
    await pressButton('Turn the flashlight on');
    expect(screen.getByTestId('torch')).toBeOnTheScreen();

    await act(async () => ['Recibo do pagador 123', text, text].forEach(platform.scanText));

    await screen.findByText('Moinho Sul Ltda');
    expect(screen.getByText(line)).toBeOnTheScreen();
    expect(platform.records.hapticFeedbacks).toEqual(['success']);
  });

  test('without the camera, a picked image is read and then deleted', async () => {
    const pickedFile = { name: 'boleto.jpg', mimeType: 'image/jpeg', sizeBytes: 1_000 };
    const { platform } = await openPayBill({ cameraPermission: 'denied', pickedFile, imageTexts: ['Bom dia'] });
    await pressButton(/Scan with the camera/);
    await screen.findByText('No access to the camera');
    await pressButton('Choose an image');
    await screen.findByText(/We couldn't find a slip in that image/);

    platform.state.imageTexts = ['1234', barcode];
    await pressButton('Choose an image');

    expect(await screen.findByText('Moinho Sul Ltda')).toBeOnTheScreen();
    expect(platform.listFileUris()).toEqual([]);
  });

  test('without the camera, the line can be typed', async () => {
    await openPayBill({ cameraPermission: 'denied' });
    await pressButton(/Scan with the camera/);

    await pressButton('Type the numbers');
    await submitLine(line);

    expect(await screen.findByText('Moinho Sul Ltda')).toBeOnTheScreen();
  });
});

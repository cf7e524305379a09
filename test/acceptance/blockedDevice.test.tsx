import { screen } from '@testing-library/react-native';

import { pressButton } from '../app/interactions';
import { renderApp } from '../app/renderApp';
import { setUpAppTests } from '../app/setUpAppTests';
import { createTestCompany } from '../support/TestCompany';

const { getServer } = setUpAppTests();

test('9. Blocked device: its sale is refused and the audit log shows the block', async () => {
  const company = await createTestCompany(getServer());
  const { serial } = await company.addDevice({ label: 'Caixa 1' });
  const app = await renderApp({ user: company.owner, url: 'vintem://devices' });

  await pressButton(/Caixa 1/);
  await pressButton('Block device');
  await pressButton('Block');
  await screen.findByRole('button', { name: 'Unblock device' });
  const { saleId } = await company.sendSale({ method: 'debit', grossCents: 4290, deviceSerial: serial });
  await app.restart({ url: 'vintem://audit-log' });

  expect(await company.get('sales', saleId)).toMatchObject({ status: 'refused', statusReason: 'deviceBlocked' });
  expect(await screen.findByText('Ana Souza blocked the device Caixa 1')).toBeOnTheScreen();
  expect(screen.getByText('Payment service refused a sale of R$ 42,90 on the device Caixa 1')).toBeOnTheScreen();
});

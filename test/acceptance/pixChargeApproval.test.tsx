import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../app/renderApp';
import { setUpAppTests } from '../app/setUpAppTests';
import { createTestCompany } from '../support/TestCompany';

const { getServer } = setUpAppTests();
const APPROVAL_TIMEOUT_MS = 5000;

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('4. PIX charge approval', async () => {
  const company = await createTestCompany(getServer());
  await renderApp({ user: company.owner });
  await fireEvent.press(await screen.findByText('Charge'));
  for (const name of ['5', '0', '00', 'Generate PIX']) await pressButton(name);
  await screen.findByRole('img', { name: 'PIX QR code' });
  await pressButton('Back');
  await screen.findByText("Today's sales");
  await screen.findByRole('button', { name: /PIX.*R\$ 50,00.*Pending/i });
  const [{ id, providerRef }] = await company.list('sales');

  await company.applyEvent({ type: 'charge.paid', providerRef, paidCents: 5000 });

  await waitFor(
    () => {
      expect(screen.getByRole('button', { name: /PIX.*R\$ 50,00/i })).not.toHaveTextContent(/Pending|Expired/);
      expect(screen.getAllByLabelText('R$ 49,50')).not.toHaveLength(0);
    },
    { timeout: APPROVAL_TIMEOUT_MS },
  );
  expect(await company.get('sales', id)).toMatchObject({ status: 'approved', grossCents: 5000 });
  expect(await company.verifyLedger()).toEqual([]);
});

import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestCompany } from '../support/TestCompany';
import { takeReadCount } from './readCounter';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';

jest.mock('firebase/firestore', () => jest.requireActual('./readCounter').createCountingFirestore());

const { getServer } = setUpAppTests();

test('reads at most 40 documents for Home and 100 for the sales list, with 3 units and 5 devices', async () => {
  const company = await createTestCompany(getServer(), { unitNames: ['Centro', 'Jardins', 'Moema'] });
  for (let index = 0; index < 5; index += 1) await company.addDevice();
  for (const unitId of company.unitIds) {
    await company.fund(1_000, unitId);
    await Promise.all(Array.from({ length: 22 }, () => company.sendSale({ unitId })));
    // Each refusal raises an alert.
    for (let index = 0; index < 2; index += 1)
      await company.sendSale({ unitId, deviceSerial: randomUUID().slice(0, 8) });
  }

  await renderApp({ user: company.owner });
  await screen.findByText('R$ 6.600,00');
  await screen.findByLabelText('Alerts, 5+ unread');
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toEqual([]));
  expect(takeReadCount()).toBeLessThanOrEqual(40);

  await fireEvent.press(screen.getByText('See all'));
  // The day has more sales than the first page, so this total comes from the summaries.
  await screen.findByText('66 approved · R$ 6.600,00');
  expect(takeReadCount()).toBeLessThanOrEqual(100);
});

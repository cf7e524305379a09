import { screen } from '@testing-library/react-native';
import { addCalendarDays, formatBrazilianDate, getSaoPauloDate } from '@vintem/domain';

import { chooseFilter, pressButton } from '../app/interactions';
import { renderApp } from '../app/renderApp';
import { setUpAppTests } from '../app/setUpAppTests';
import { exportFile, parseCsv } from '../app/exportActions';
import { createTestCompany } from '../support/TestCompany';

const { getServer } = setUpAppTests();

test('8. Statement export', async () => {
  const company = await createTestCompany(getServer(), { settlementPlan: 'd30' });
  const today = getSaoPauloDate(new Date());
  await company.sendSale({ grossCents: 99_900, occurredAt: `${addCalendarDays(today, -1)}T15:00:00.000Z` });
  // A card sale posts two entries, and a transfer, which has no fee, posts one.
  await company.sendSale({ method: 'credit', installments: 3, grossCents: 30_000 });
  await company.sendSale({ method: 'transfer', grossCents: 123_456 });
  const app = await renderApp({ user: company.owner, url: 'vintem://statement' });

  await chooseFilter('Period', 'Today');
  await screen.findByText('R$ 1.534,56');
  await pressButton('Export');
  const file = await exportFile(app, /Spreadsheet/);

  const rows = parseCsv(file.text);
  const date = formatBrazilianDate(today);
  expect(file).toMatchObject({ fileName: `statement-${today}.csv`, mimeType: 'text/csv' });
  expect(rows).toMatchObject([
    { Date: date, Type: 'Sale', Gross: '1234,56', Fee: '0,00', Net: '1234,56', Receivable: '1234,56' },
    { Date: date, Type: 'Sale', Gross: '300,00', Fee: '11,97', Net: '288,03', Receivable: '300,00' },
    { Date: date, Type: 'Fee', Gross: '', Fee: '', Net: '', Receivable: '-11,97' },
  ]);
  expect(await company.list('auditEvents')).toContainEqual(
    expect.objectContaining({ action: 'export.created', target: 'statement' }),
  );
});

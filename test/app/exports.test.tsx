import { screen, waitFor } from '@testing-library/react-native';

import { SalesExportButton } from '@/components/SalesExportButton';

import { createTestCompany } from '../support/TestCompany';
import { pressButton, pressControl } from './interactions';
import { renderApp, type RunningApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';
import { exportFile, parseCsv } from './exportActions';

const { getServer } = setUpAppTests();

test("exports a manager's sales with their fees, and keeps a refused amount out of the gross", async () => {
  const company = await createTestCompany(getServer(), { unitNames: ['Centro', 'Jardins', 'Moema'] });
  const [centroId, jardinsId, moemaId] = company.unitIds;
  await Promise.all(Array.from({ length: 31 }, () => company.sendSale({ unitId: centroId })));
  await company.sendSale({ unitId: moemaId });
  await company.sendSale({ unitId: jardinsId, method: 'credit', installments: 3, grossCents: 30_000, nsu: '000123' });
  await company.sendSale({ unitId: jardinsId, method: 'debit', grossCents: 500, deviceSerial: 'UNKNOWN1' });
  const manager = await company.addMember('manager', [centroId, jardinsId]);
  const app = await renderApp({ user: manager, content: <SalesExportButton filters={{}} /> });

  await pressButton('Export sales');
  const [refusedRow, creditRow, ...pixRows] = parseCsv((await exportFile(app, /Spreadsheet/)).text);

  expect(refusedRow).toMatchObject({ Status: 'Refused', Gross: '', Fee: '', Net: '', 'Not received': '5,00' });
  expect(creditRow).toMatchObject({ Unit: 'Jardins', Gross: '300,00', Fee: '11,97', Net: '288,03', NSU: 'no. 000123' });
  expect(pixRows.map((row) => row.Net)).toEqual(Array(31).fill('99,01'));
});

test('exports a sale once when it matches both search terms', async () => {
  const company = await createTestCompany(getServer());
  const { saleId } = await company.sendSale({ method: 'debit', grossCents: 4200, nsu: '42' });
  await company.sendSale({ grossCents: 900 });
  const { searchTerms } = await company.get('sales', saleId);
  expect(searchTerms).toHaveLength(2);
  const app = await renderApp({ user: company.owner, content: <SalesExportButton filters={{ searchTerms }} /> });

  await pressButton('Export sales');

  expect(parseCsv((await exportFile(app, /Spreadsheet/)).text)).toMatchObject([{ 'Sale ID': saleId }]);
});

describe('receivables', () => {
  /** The installments fall due on 6 January, 5 February and 9 March 2026. */
  async function openReceivables() {
    const company = await createTestCompany(getServer());
    await company.sendSale({
      method: 'credit',
      installments: 3,
      grossCents: 30_000,
      occurredAt: '2026-01-05T15:00:00.000Z',
    });
    await company.settle();
    return renderApp({ user: company.owner, url: 'vintem://receivables?date=2026-02-05' });
  }

  async function exportSettledInstallments(app: RunningApp) {
    await pressButton('Export receivables');
    const { text } = await exportFile(app, /Settled.*reached your balance/);
    return parseCsv(text).map((row) => `${row.Installment}: ${row.Net}`);
  }

  test('exports the month that the calendar shows', async () => {
    const app = await openReceivables();

    expect(await exportSettledInstallments(app)).toEqual(['2 of 3: 96,01']);
  });

  test('exports every date of the status that the list shows', async () => {
    const app = await openReceivables();
    await pressButton('View as a list');
    await pressControl('tab', 'Settled');

    expect(await exportSettledInstallments(app)).toEqual(['3 of 3: 96,01', '2 of 3: 96,01', '1 of 3: 96,01']);
  });

  test('says when there is nothing to export', async () => {
    await openReceivables();

    await pressButton('Export receivables');
    await pressButton(/Withheld/);

    expect(await screen.findByText('There is nothing to export with this choice.')).toBeOnTheScreen();
  });
});

test('writes only the moves of the available balance to OFX, and deletes the previous export', async () => {
  const company = await createTestCompany(getServer());
  await company.fund(25_000);
  await company.sendSale();
  const settlement = (await company.list('statementEntries')).find((entry) => entry.kind === 'settlement');
  const app = await renderApp({ user: company.owner, url: 'vintem://statement' });
  await pressButton('Export');
  await exportFile(app, /Spreadsheet/);

  await pressButton('Export');
  const file = await exportFile(app, /OFX/);

  expect(file.text.match(/(?<=<(TRNAMT|FITID|BALAMT)>)[^<]+/g)).toEqual(['250.00', settlement?.id, '250.00']);
  expect(app.platform.listFileUris()).toEqual([expect.stringMatching(/\.ofx$/)]);
});

describe('while the audit request is in progress', () => {
  async function startExport() {
    const company = await createTestCompany(getServer());
    await company.sendSale();
    const { platform } = await renderApp({ user: company.owner, content: <SalesExportButton filters={{}} /> });
    await pressButton('Export sales');
    const reply = Promise.withResolvers<Response>();
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockReturnValueOnce(reply.promise);
    await pressButton(/Spreadsheet/);
    await screen.findByText('1 row');
    await waitFor(() => expect(fetchSpy).toHaveBeenCalled());
    fetchSpy.mockRestore();
    return { platform, reply };
  }

  test('canceling deletes the file and shares nothing', async () => {
    const { platform, reply } = await startExport();

    await pressButton('Cancel');
    reply.resolve(Response.json({ result: null }));

    await screen.findByRole('button', { name: /Spreadsheet/ });
    expect(platform.listFileUris()).toEqual([]);
    expect(platform.records.sharedFiles).toEqual([]);
  });

  test('a failure deletes the file and shares nothing', async () => {
    const { platform, reply } = await startExport();

    reply.resolve(Response.json({ error: { status: 'INTERNAL', message: 'INTERNAL' } }, { status: 500 }));

    await screen.findByText('Could not export');
    expect(platform.listFileUris()).toEqual([]);
    expect(platform.records.sharedFiles).toEqual([]);
  });
});

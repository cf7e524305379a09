import { fireEvent, screen } from '@testing-library/react-native';
import { addCalendarDays, formatCents, getSaoPauloDate } from '@vintem/domain';

import { createTestCompany, type TestCompany } from '../support/TestCompany';
import { expectFigures } from './expectFigures';
import { chooseFilter, pressButton } from './interactions';
import { createRandomHistory, type History } from './randomHistory';
import { renderApp, type RunningApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';
import { exportFile, parseCsv } from './exportActions';

const TIMEOUT_MS = 240_000;
const EARLIEST_DATE = '2000-01-01';

const { getServer } = setUpAppTests();
let company: TestCompany;
let history: History;

beforeAll(async () => {
  company = await createTestCompany(getServer(), { unitNames: ['Centro', 'Jardins', 'Moema'] });
  history = await createRandomHistory(company, 'agreement');
}, TIMEOUT_MS);

const sumValues = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Recomputes every figure of a period from the recorded events. */
function computeFigures(unitIds: string[], from: string, to: string) {
  const selectItems = <Item extends { unitId: string; date: string }>(items: Item[], firstDate = from) =>
    items.filter(({ unitId, date }) => unitIds.includes(unitId) && date >= firstDate && date <= to);
  const sumGross = (items: { grossCents: number }[]) => sumValues(items.map((item) => item.grossCents));
  const sumFees = (items: { feeCents: number }[]) => sumValues(items.map((item) => item.feeCents));
  const sumMoves = (type: string) =>
    sumValues(selectItems(history.moves).map((move) => (move.type === type ? move.cents : 0)));
  const sales = selectItems(history.sales);
  const closing = sumValues(selectItems(history.moves, EARLIEST_DATE).map((move) => move.cents));

  return {
    count: sales.length,
    gross: sumGross(sales),
    fees: sumFees(sales),
    net: sumGross(sales) - sumFees(sales),
    credit: sumGross(sales.filter((sale) => sale.method === 'credit')),
    refused: sumGross(selectItems(history.refusals)),
    reversed: sumGross(selectItems(history.reversals)),
    returnedFees: sumFees(selectItems(history.reversals)),
    opening: closing - sumValues(selectItems(history.moves).map((move) => move.cents)),
    settlements: sumMoves('settlement'),
    refunds: sumMoves('refund'),
    withdrawals: sumMoves('withdrawal'),
    bills: sumMoves('bill'),
    closing,
  };
}

type Figures = ReturnType<typeof computeFigures>;

/** Exports a CSV and returns a function that sums one of its columns, in cents. */
async function exportSpreadsheet(app: RunningApp, buttonName: string) {
  await pressButton(buttonName);
  const rows = parseCsv((await exportFile(app, /Spreadsheet/)).text);
  return (header: string) => sumValues(rows.map((row) => Number(row[header].replace(',', ''))));
}

async function expectReport(app: RunningApp, expected: Figures) {
  await expectFigures({
    'Total sold': expected.gross,
    'Average ticket': Math.round(expected.gross / expected.count),
    Credit: expected.credit,
    Fees: -expected.fees,
    Net: expected.net,
    'Returned to customers': -expected.reversed,
    'Fees returned': expected.returnedFees,
  });
  const sumColumn = await exportSpreadsheet(app, 'Export report');
  expect(['Sales', 'Gross', 'Fees', 'Net', 'Refunds', 'Fees returned'].map(sumColumn)).toEqual([
    expected.count,
    expected.gross,
    expected.fees,
    expected.net,
    expected.reversed,
    expected.returnedFees,
  ]);
}

function expectBalanceExplanation(expected: Figures) {
  return expectFigures({
    'Opening balance': expected.opening,
    Settlements: expected.settlements,
    Refunds: expected.refunds,
    Withdrawals: expected.withdrawals,
    'Bills paid': expected.bills,
    'Closing balance': expected.closing,
  });
}

async function expectStatement(app: RunningApp, expected: Figures) {
  await expectFigures({ Gross: expected.gross, Fees: expected.fees, Net: expected.net, Balance: expected.closing });
  const sumColumn = await exportSpreadsheet(app, 'Export');
  expect(['Gross', 'Fee', 'Net', 'Available'].map(sumColumn)).toEqual([
    expected.gross,
    expected.fees,
    expected.net,
    expected.closing - expected.opening,
  ]);
}

test('the history leaves a sound ledger', async () => {
  expect(await company.verifyLedger()).toEqual([]);
});

test.each(['owner', 'manager'] as const)(
  'every screen and export agrees with the raw sales for the %s',
  async (role) => {
    const unitIds = role === 'owner' ? company.unitIds : [company.unitIds[1]];
    const user = role === 'owner' ? company.owner : await company.addMember('manager', unitIds);
    const today = getSaoPauloDate(new Date());
    const lastMonthEnd = addCalendarDays(`${today.slice(0, 7)}-01`, -1);
    const day = computeFigures(unitIds, today, today);
    const last30Days = computeFigures(unitIds, addCalendarDays(today, -29), today);
    const previous30Days = computeFigures(unitIds, addCalendarDays(today, -59), addCalendarDays(today, -30));
    const lastMonth = computeFigures(unitIds, `${lastMonthEnd.slice(0, 7)}-01`, lastMonthEnd);
    const allTime = computeFigures(unitIds, EARLIEST_DATE, today);
    const app = await renderApp({ user });

    await expectFigures({ "Today's sales": day.gross, Net: day.net, Fees: day.fees, Available: allTime.closing });

    await pressButton('Reports');
    await chooseFilter('Period', 'Last 30 days');
    await expectReport(app, last30Days);
    await screen.findByText(`from ${formatCents(previous30Days.gross)} to ${formatCents(last30Days.gross)}`);
    await chooseFilter('Period', 'Last 12 months');
    await expectReport(app, allTime);
    await pressButton('Back');

    await pressButton(/^Available/);
    await chooseFilter('Period', 'Last month');
    await expectBalanceExplanation(lastMonth);
    await chooseFilter('Period', 'Last 30 days');
    await expectBalanceExplanation(last30Days);
    await pressButton(/Refunds/);
    await expectFigures({ 'Total for the period': last30Days.refunds });
    await pressButton('Back');
    await pressButton('Back');

    await fireEvent.press(await screen.findByText('Statement'));
    await chooseFilter('Period', 'Last 30 days');
    await expectStatement(app, last30Days);
    await chooseFilter('Period', 'Last month');
    await expectStatement(app, lastMonth);

    await fireEvent.press(screen.getByText('More'));
    await pressButton(/Daily closing/);
    await expectFigures({
      'Total sold so far': day.gross,
      Net: day.net,
      Fees: day.fees,
      Refused: day.refused,
      'Refunds and chargebacks': -day.reversed,
    });

    await pressButton('See sales');
    await chooseFilter('Period', 'Last 30 days');
    const sumColumn = await exportSpreadsheet(app, 'Export sales');
    expect(['Gross', 'Fee', 'Net'].map(sumColumn)).toEqual([last30Days.gross, last30Days.fees, last30Days.net]);
  },
  TIMEOUT_MS,
);

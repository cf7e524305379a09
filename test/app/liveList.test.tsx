import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Sale } from '@vintem/domain';
import { memo } from 'react';
import { Button, Text } from 'react-native';

import { useCompany } from '@/hooks/useCompany';
import { useLiveList } from '@/hooks/useLiveList';
import { buildUnitQuery } from '@/services/live/sources';

import { createTestCompany, type TestCompany } from '../support/TestCompany';
import { renderApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';

const { getServer } = setUpAppTests();
const recordRowRender = jest.fn();

const SaleRow = memo(function SaleRow({ sale }: { sale: Sale }) {
  recordRowRender(sale.grossCents);
  return <Text testID="row">{sale.grossCents}</Text>;
});

/** Newest sale first, three to a page. */
function SaleList() {
  const { scope } = useCompany();
  const source = buildUnitQuery(scope, 'sales', { orderBy: [['occurredAt', 'desc']] });
  const { data, hasMore, loadMore } = useLiveList(source, 3);
  return (
    <>
      {data?.map((sale) => (
        <SaleRow key={sale.id} sale={sale} />
      ))}
      {hasMore && <Button title="More" onPress={loadMore} />}
    </>
  );
}

const BASE_TIME_MS = Date.now() - 3_600_000;

/** A larger amount is a later sale. */
function sendSale(company: TestCompany, grossCents: number) {
  return company.sendSale({ grossCents, occurredAt: new Date(BASE_TIME_MS + grossCents * 1000).toISOString() });
}

function waitForRows(expectedAmounts: number[]) {
  return waitFor(() => expect(screen.getAllByTestId('row').map((row) => row.props.children)).toEqual(expectedAmounts));
}

async function renderTwoPages() {
  const company = await createTestCompany(getServer());
  for (const grossCents of [100, 200, 300, 400, 500, 600, 700]) await sendSale(company, grossCents);
  const app = await renderApp({ user: company.owner, content: <SaleList /> });
  await waitForRows([700, 600, 500]);
  await fireEvent.press(screen.getByText('More', { exact: false }));
  await waitForRows([700, 600, 500, 400, 300, 200]);
  return { app, company };
}

test('stops offering more rows after a partial page', async () => {
  await renderTwoPages();

  await fireEvent.press(screen.getByText('More', { exact: false }));

  await waitForRows([700, 600, 500, 400, 300, 200, 100]);
  expect(screen.queryByText('More', { exact: false })).toBeNull();
});

test('inserts new rows into loaded pages with no gap or duplicate', async () => {
  const { company } = await renderTwoPages();

  await sendSale(company, 800);
  await sendSale(company, 450);
  await waitForRows([800, 700, 600, 500, 450, 400, 300]);
  await fireEvent.press(screen.getByText('More', { exact: false }));

  await waitForRows([800, 700, 600, 500, 450, 400, 300, 200, 100]);
});

test('renders only the new row when a sale arrives', async () => {
  const { company } = await renderTwoPages();
  recordRowRender.mockClear();

  await sendSale(company, 800);

  await waitForRows([800, 700, 600, 500, 400, 300, 200]);
  expect(recordRowRender.mock.calls).toEqual([[800]]);
});

test('keeps its rows offline and catches up on reconnection', async () => {
  const { app, company } = await renderTwoPages();

  await app.setOnline(false);
  await sendSale(company, 800);
  await waitForRows([700, 600, 500, 400, 300, 200]);
  await app.setOnline(true);

  await waitForRows([800, 700, 600, 500, 400, 300, 200]);
});

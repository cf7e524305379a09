import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { Text } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryBoundary } from '@/components/QueryBoundary';
import { WriteButton } from '@/components/WriteButton';
import { useCompany } from '@/hooks/useCompany';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { buildUnitQuery } from '@/services/live/sources';
import { STORED_COPIES_KEY } from '@/services/live/storedCopies';

import { createTestCompany } from '../support/TestCompany';
import { getClosedPort } from './getClosedPort';
import { renderApp, type RunningApp } from './renderApp';
import { setUpAppTests } from './setUpAppTests';

const { getServer } = setUpAppTests();

function SaleTotals() {
  const { can, scope, member } = useCompany();
  const salesQuery = useLiveQuery(buildUnitQuery(scope, 'sales'));
  const feesQuery = useLiveQuery(can('viewFinances') ? buildUnitQuery(scope, 'saleFees') : null);
  return (
    <>
      <OfflineBanner updatedAt={salesQuery.updatedAt} />
      <QueryBoundary query={salesQuery} skeleton={null}>
        {(sales) => <Text>{`${member.role} sees ${sales.map((sale) => sale.grossCents).join()}`}</Text>}
      </QueryBoundary>
      {feesQuery.data?.map((fee) => (
        <Text key={fee.id}>{`fee ${fee.feeCents}`}</Text>
      ))}
      <WriteButton label="Save" onPress={() => {}} />
    </>
  );
}

const content = <SaleTotals />;

async function readStoredText({ platform }: RunningApp): Promise<string> {
  return platform.cipher.decrypt((await AsyncStorage.getItem(STORED_COPIES_KEY)) ?? '');
}

async function renderAsManager() {
  const company = await createTestCompany(getServer());
  await company.sendSale({ method: 'credit', installments: 3, grossCents: 30_000 });
  const manager = await company.addMember('manager');
  const app = await renderApp({ user: manager, content });
  await screen.findByText('manager sees 30000');
  await screen.findByText('fee 1197');
  await waitFor(async () => expect(await readStoredText(app)).toContain('"feeCents":1197'));
  return { app, company, manager };
}

test('a cold start in airplane mode shows the stored data read only, then resumes', async () => {
  const { app, company } = await renderAsManager();
  await app.stop();
  await company.sendSale({ grossCents: 30_000 });
  app.platform.setOnline(false);

  await app.restart({ content });

  expect(await screen.findByText('manager sees 30000')).toBeOnTheScreen();
  expect(screen.getByText(/^No internet · last updated/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'You are offline' })).toBeDisabled();

  await app.setOnline(true);

  expect(await screen.findByText('manager sees 30000,30000')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Save' })).toBeEnabled();
});

test('a cold start with the network up and the server unreachable counts as offline', async () => {
  const { app } = await renderAsManager();
  const port = await getClosedPort();

  await app.restart({ content, ports: { auth: port, firestore: port, functions: port } });

  expect(await screen.findByRole('button', { name: 'You are offline' })).toBeDisabled();
  expect(screen.getByText('manager sees 30000')).toBeOnTheScreen();
});

test('AsyncStorage holds no readable company data', async () => {
  await renderAsManager();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(entries)).not.toMatch(/grossCents|Padaria Aurora/);
});

test('signing out erases the stored copies', async () => {
  const { app } = await renderAsManager();

  await signOut(app.backend.auth);

  await waitFor(async () => expect(await AsyncStorage.getItem(STORED_COPIES_KEY)).toBeNull());
});

test('an operator who signs in after a manager finds no fee in storage', async () => {
  const { app, company } = await renderAsManager();
  const operator = await company.addMember('operator');

  await app.restart({ user: operator, content });

  await screen.findByText('operator sees 30000');
  await waitFor(async () => expect(await readStoredText(app)).toContain('"grossCents":30000'));
  expect(await readStoredText(app)).not.toMatch(/feeCents|netCents/);
});

test('a demotion drops the fees from the screen and from storage', async () => {
  const { app, company, manager } = await renderAsManager();

  await company.owner.call('updateMember', { userId: manager.id, role: 'operator', unitIds: [company.unitId] });

  await screen.findByText('operator sees 30000');
  expect(screen.queryByText('fee 1197')).toBeNull();
  await waitFor(async () => expect(await readStoredText(app)).toContain('"role":"operator"'));
  expect(await readStoredText(app)).not.toMatch(/feeCents|netCents/);
});

test('a corrupt copy is discarded, and the data loads again once online', async () => {
  const { app } = await renderAsManager();
  await app.stop();
  await AsyncStorage.setItem(STORED_COPIES_KEY, 'corrupt');
  app.platform.setOnline(false);

  await app.restart({ content });
  await screen.findByText('No connection');
  await app.setOnline(true);

  expect(await screen.findByText('manager sees 30000')).toBeOnTheScreen();
});

test('a copy older than 30 days is discarded', async () => {
  const { app } = await renderAsManager();
  await app.stop();
  const outdatedText = (await readStoredText(app)).replace(/"updatedAt":"\d{4}/g, '"updatedAt":"2020');
  await AsyncStorage.setItem(STORED_COPIES_KEY, await app.platform.cipher.encrypt(outdatedText));
  app.platform.setOnline(false);

  await app.restart({ content });

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

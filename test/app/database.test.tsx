import { signInWithCustomToken } from 'firebase/auth';

import { createAppServices } from '@/services/core/appServices';
import { createSecurePersistence } from '@/services/core/backend';
import { buildUnitQuery } from '@/services/live/sources';
import { getUserDocument } from '@/services/membership';

import { createEmulatorBackend } from '../../dev/app/createEmulatorBackend';
import { LOOPBACK } from '../../dev/stack/settings';
import { createTestCompany } from '../support/TestCompany';
import type { TestUser } from '../support/TestUser';
import { setUpAppTests } from './setUpAppTests';
import { createTestPlatform } from './testPlatform';

const { getServer } = setUpAppTests();

async function createSignedInServices(user: TestUser) {
  const platform = createTestPlatform();
  const backend = createEmulatorBackend(LOOPBACK, createSecurePersistence(platform.secureStorage));
  await signInWithCustomToken(backend.auth, user.customToken);
  return createAppServices(backend, platform);
}

test('reads every row once, a page at a time', async () => {
  const company = await createTestCompany(getServer());
  for (const grossCents of [100, 200, 300, 400, 500]) await company.sendSale({ grossCents });
  const { database } = await createSignedInServices(company.owner);
  const source = buildUnitQuery({ companyId: company.id, unitIds: null }, 'sales', {
    orderBy: [['occurredAt', 'asc']],
  });

  const pages: number[][] = [];
  for await (const sales of database.readPages(source, 2)) pages.push(sales.map((sale) => sale.grossCents));

  expect(pages).toEqual([[100, 200], [300, 400], [500]]);
});

test('writes a field that the rules allow', async () => {
  const { owner } = await createTestCompany(getServer());
  const { database } = await createSignedInServices(owner);

  await database.updateDocuments([getUserDocument(owner.id)], { name: 'Ana Maria' });

  expect(await database.readDocument(getUserDocument(owner.id))).toMatchObject({ name: 'Ana Maria' });
});

test('fails with a timeout when a request gets no answer', async () => {
  const { owner } = await createTestCompany(getServer());
  const { connection } = await createSignedInServices(owner);

  await expect(connection.sendRequest(() => new Promise(() => {}), 10)).rejects.toMatchObject({ code: 'timeout' });
});

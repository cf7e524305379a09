import { describe, expect, test } from 'vitest';
import { COLLECTIONS, COMPANY_PATH, getUnitField, isAllowed, setUpRules, type Client } from './rulesFixture';

const { clients, signIn, writeDocuments, anonymousClient } = await setUpRules();

/** Returns the collections, and `company`, where `client` can make a read that the company's owner can. */
async function listReadable(client: Client, uid: string): Promise<string[]> {
  const readable = (await isAllowed(client.doc(COMPANY_PATH).get())) ? ['company'] : [];
  for (const { name, scope } of COLLECTIONS) {
    const collection = client.collection(`${COMPANY_PATH}/${name}`);
    const { documentId, query } = {
      company: { documentId: 'sample', query: collection },
      unit: { documentId: 'north', query: collection.where(getUnitField(name), '==', 'north') },
      recipient: { documentId: uid, query: collection.where('recipientId', '==', uid) },
    }[scope];
    if ((await isAllowed(collection.doc(documentId).get())) || (await isAllowed(query.get()))) readable.push(name);
  }
  return readable;
}

async function addMember(uid: string, role: string, unitIds: string[] = []): Promise<Client> {
  await writeDocuments({
    [`users/${uid}`]: { sessionVersion: 2 },
    [`${COMPANY_PATH}/members/${uid}`]: { role, unitIds },
    [`${COMPANY_PATH}/alerts/${uid}`]: { recipientId: uid, read: false },
  });
  return signIn(uid);
}

test('the owner reads the company and every collection', async () => {
  expect(await listReadable(clients.owner, 'owner')).toEqual(['company', ...COLLECTIONS.map(({ name }) => name)]);
});

describe.each([
  { caller: 'a signed-out client', client: anonymousClient },
  { caller: 'a password-only token', client: signIn('owner', { firebase: { sign_in_provider: 'password' } }) },
  { caller: 'a token without codeVerified', client: signIn('owner', { sessionVersion: 2 }) },
  { caller: 'a token without sessionVersion', client: signIn('owner', { codeVerified: true }) },
  { caller: 'a stale sessionVersion', client: signIn('owner', { codeVerified: true, sessionVersion: 1 }) },
])('$caller', ({ client }) => {
  test('reads nothing', async () => {
    expect(await listReadable(client, 'owner')).toEqual([]);
    expect(await isAllowed(client.doc('users/owner').get())).toBe(false);
    expect(await isAllowed(client.doc(`${COMPANY_PATH}/members/owner`).get())).toBe(false);
  });

  test('writes nothing', async () => {
    expect(await isAllowed(client.doc('users/owner').update({ name: 'Bia' }))).toBe(false);
    expect(await isAllowed(client.doc(`${COMPANY_PATH}/alerts/owner`).update({ read: true }))).toBe(false);
  });
});

test('the owner of another company reads nothing', async () => {
  expect(await listReadable(signIn('outsider'), 'outsider')).toEqual([]);
});

test('a removed member loses access with the same token', async () => {
  const client = await addMember('removed', 'owner');
  expect(await isAllowed(client.doc(COMPANY_PATH).get())).toBe(true);

  await writeDocuments({ [`${COMPANY_PATH}/members/removed`]: null });

  expect(await listReadable(client, 'removed')).toEqual([]);
  expect(await isAllowed(client.doc(`${COMPANY_PATH}/alerts/removed`).update({ read: true }))).toBe(false);
});

test('a deleted user loses access with the same token', async () => {
  const client = await addMember('deleted', 'owner');

  await writeDocuments({ 'users/deleted': null });

  expect(await listReadable(client, 'deleted')).toEqual([]);
});

test('a role claim in the token grants nothing', async () => {
  const client = signIn('operator', { codeVerified: true, sessionVersion: 2, role: 'owner' });

  expect(await listReadable(client, 'operator')).toEqual([
    'company',
    'units',
    'devices',
    'alerts',
    'sales',
    'salesSummaries',
  ]);
});

test('a manager of 30 units queries all of them at once', async () => {
  const unitIds = Array.from({ length: 30 }, (_, index) => `unit-${index}`);
  const client = await addMember('regional', 'manager', unitIds);

  for (const { name } of COLLECTIONS.filter(({ scope }) => scope === 'unit')) {
    const query = client.collection(`${COMPANY_PATH}/${name}`).where(getUnitField(name), 'in', unitIds);
    expect(await isAllowed(query.get()), name).toBe(true);
  }
});

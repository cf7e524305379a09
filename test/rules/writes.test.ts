import { roles } from '@vintem/domain';
import { deleteField } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { COLLECTIONS, COMPANY_PATH, isAllowed, setUpRules } from './rulesFixture';

const { clients, signIn, writeDocuments } = await setUpRules();

describe.each(roles)('%s', (role) => {
  const client = clients[role];

  test.each(COLLECTIONS)('cannot create, change or delete in $name', async ({ name, scope }) => {
    const collection = client.collection(`${COMPANY_PATH}/${name}`);
    const document = collection.doc({ company: 'sample', unit: 'north', recipient: role }[scope]);

    expect(await isAllowed(collection.add({ unitId: 'north', recipientId: role, read: false }))).toBe(false);
    expect(await isAllowed(document.update({ reconciled: true }))).toBe(false);
    expect(await isAllowed(document.delete())).toBe(false);
  });

  test('cannot create, change or delete a company', async () => {
    expect(await isAllowed(client.collection('companies').add({ status: 'active' }))).toBe(false);
    expect(await isAllowed(client.doc(COMPANY_PATH).update({ settlementPlan: 'd1' }))).toBe(false);
    expect(await isAllowed(client.doc(COMPANY_PATH).delete())).toBe(false);
  });

  test('cannot give themselves a role or a unit', async () => {
    const changes = { role: 'owner', unitIds: ['west'] };

    expect(await isAllowed(client.doc(`${COMPANY_PATH}/members/${role}`).update(changes))).toBe(false);
    expect(await isAllowed(client.doc(`companies/other/members/${role}`).set(changes))).toBe(false);
  });

  test('marks their own alert as read and unread', async () => {
    const alert = client.doc(`${COMPANY_PATH}/alerts/${role}`);

    expect(await isAllowed(alert.update({ read: true }))).toBe(true);
    expect(await isAllowed(alert.update({ read: false }))).toBe(true);
  });
});

describe('alerts', () => {
  test("an owner cannot mark another member's alert", async () => {
    expect(await isAllowed(clients.owner.doc(`${COMPANY_PATH}/alerts/manager`).update({ read: true }))).toBe(false);
  });

  test.each([{ read: 'yes' }, { read: deleteField() }, { read: true, recipientId: 'owner' }])(
    'refuses the change %o',
    async (changes) => {
      expect(await isAllowed(clients.manager.doc(`${COMPANY_PATH}/alerts/manager`).update(changes))).toBe(false);
    },
  );

  test('marks 100 alerts in one batch', async () => {
    const paths = Array.from({ length: 100 }, (_, index) => `${COMPANY_PATH}/alerts/batch-${index}`);
    await writeDocuments(Object.fromEntries(paths.map((path) => [path, { recipientId: 'manager', read: false }])));
    const batch = clients.manager.batch();
    for (const path of paths) batch.update(clients.manager.doc(path), { read: true });

    expect(await isAllowed(batch.commit())).toBe(true);
  });
});

describe('users', () => {
  const user = clients.operator.doc('users/operator');

  test.each([
    ['a name', { name: 'João da Conceição' }],
    ['a name of 120 characters', { name: 'ã'.repeat(120) }],
    ['a language', { language: 'en' }],
  ])('accepts %s', async (_, changes) => {
    expect(await isAllowed(user.update(changes))).toBe(true);
  });

  test.each([
    ['a blank name', { name: '   ' }],
    ['a name of 121 characters', { name: 'a'.repeat(121) }],
    ['a name that is not a string', { name: 7 }],
    ['a removed name', { name: deleteField() }],
    ['an unknown language', { language: 'es' }],
    ['an e-mail address', { email: 'other@example.com' }],
    ['companyIds', { companyIds: ['other'] }],
    ['sessionVersion', { sessionVersion: 1 }],
    ['an extra field beside a valid name', { name: 'Bia', isAdmin: true }],
  ])('refuses %s', async (_, changes) => {
    expect(await isAllowed(user.update(changes))).toBe(false);
  });

  test("refuses a change to another user's name", async () => {
    expect(await isAllowed(clients.owner.doc('users/operator').update({ name: 'Bia' }))).toBe(false);
  });

  test('refuses to create or delete a user', async () => {
    const data = { name: 'Bia', language: 'en', sessionVersion: 2 };

    expect(await isAllowed(signIn('newcomer').doc('users/newcomer').set(data))).toBe(false);
    expect(await isAllowed(user.delete())).toBe(false);
  });
});

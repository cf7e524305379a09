import { hasPermission, roles } from '@vintem/domain';
import { describe, expect, test } from 'vitest';
import {
  COLLECTIONS,
  COMPANY_PATH,
  FOREIGN_UNIT_ID,
  getUnitField,
  isAllowed,
  MEMBER_UNIT_IDS,
  setUpRules,
} from './rulesFixture';

const { clients } = await setUpRules();

describe.each(roles)('%s', (role) => {
  const client = clients[role];
  const isOwner = role === 'owner';
  const getCollection = (name: string) => client.collection(`${COMPANY_PATH}/${name}`);

  test.each(COLLECTIONS.filter(({ scope }) => scope === 'company'))(
    'reads $name only with $permission',
    async ({ name, permission }) => {
      const expected = hasPermission(role, permission);

      expect(await isAllowed(getCollection(name).doc('sample').get())).toBe(expected);
      expect(await isAllowed(getCollection(name).get())).toBe(expected);
    },
  );

  describe.each(COLLECTIONS.filter(({ scope }) => scope === 'unit'))('$name', ({ name, permission }) => {
    const collection = getCollection(name);
    const unitField = getUnitField(name);

    test(`reads their units only with ${permission}`, async () => {
      const expected = hasPermission(role, permission);

      expect(await isAllowed(collection.doc('north').get())).toBe(expected);
      expect(await isAllowed(collection.where(unitField, '==', 'north').get())).toBe(expected);
      expect(await isAllowed(collection.where(unitField, 'in', MEMBER_UNIT_IDS).get())).toBe(expected);
    });

    test('reads beyond their units only as an owner', async () => {
      expect(await isAllowed(collection.get())).toBe(isOwner);
      expect(await isAllowed(collection.doc(FOREIGN_UNIT_ID).get())).toBe(isOwner);
      expect(await isAllowed(collection.where(unitField, '==', FOREIGN_UNIT_ID).get())).toBe(isOwner);
      expect(await isAllowed(collection.where(unitField, 'in', ['north', FOREIGN_UNIT_ID]).get())).toBe(isOwner);
      expect(await isAllowed(collection.doc('company-wide').get())).toBe(isOwner);
      expect(await isAllowed(collection.where(unitField, '==', null).get())).toBe(isOwner);
    });
  });

  test('reads their own alerts and no others', async () => {
    const alerts = getCollection('alerts');

    expect(await isAllowed(alerts.doc(role).get())).toBe(true);
    expect(await isAllowed(alerts.where('recipientId', '==', role).get())).toBe(true);
    expect(await isAllowed(alerts.doc('outsider').get())).toBe(false);
    expect(await isAllowed(alerts.get())).toBe(false);
  });

  test('reads their own member document', async () => {
    expect(await isAllowed(getCollection('members').doc(role).get())).toBe(true);
  });

  test('reads their company and lists no companies', async () => {
    expect(await isAllowed(client.doc(COMPANY_PATH).get())).toBe(true);
    expect(await isAllowed(client.collection('companies').get())).toBe(false);
  });

  test('reads their own user document and no others', async () => {
    expect(await isAllowed(client.doc(`users/${role}`).get())).toBe(true);
    expect(await isAllowed(client.doc('users/outsider').get())).toBe(false);
    expect(await isAllowed(client.collection('users').get())).toBe(false);
  });

  test('reads a document that does not exist yet only with the permission of its collection', async () => {
    expect(await isAllowed(getCollection('sales').doc('missing').get())).toBe(true);
    expect(await isAllowed(getCollection('saleFees').doc('missing').get())).toBe(role !== 'operator');
  });
});

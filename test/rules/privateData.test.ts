import { expect, test } from 'vitest';
import { COLLECTIONS, COMPANY_PATH, isAllowed, setUpRules } from './rulesFixture';

const ROOT_COLLECTIONS = [
  'accountDeletions',
  'apiKeyHashes',
  'emailCodes',
  'monitoring',
  'taxIdClaims',
  'verifiedEmails',
];
const COMPANY_COLLECTIONS = [
  'chargeRequests',
  'idempotencyRecords',
  'knownPayees',
  'knownPixKeys',
  'payoutGuards',
  'payoutOrders',
  'private',
  'providerReversals',
  'rateLimitShards',
  'removedSavedBills',
  'slipPayers',
  'webhookSecrets',
];
const UNLISTED_PATHS = [
  'unlisted',
  'users/owner/unlisted',
  `${COMPANY_PATH}/unlisted`,
  `${COMPANY_PATH}/sales/north/sales`,
];

const { clients, writeDocuments } = await setUpRules();

test.each([...ROOT_COLLECTIONS, ...COMPANY_COLLECTIONS.map((name) => `${COMPANY_PATH}/${name}`), ...UNLISTED_PATHS])(
  '%s is closed even to an owner',
  async (path) => {
    await writeDocuments({ [`${path}/sample`]: { unitId: 'north', userId: 'owner' } });
    const collection = clients.owner.collection(path);

    expect(await isAllowed(collection.doc('sample').get())).toBe(false);
    expect(await isAllowed(collection.get())).toBe(false);
    expect(await isAllowed(collection.doc('sample').set({}))).toBe(false);
    expect(await isAllowed(collection.doc('sample').delete())).toBe(false);
  },
);

test.each(COLLECTIONS)('a collection-group query of $name is closed even to an owner', async ({ name }) => {
  const group = clients.owner.collectionGroup(name);

  expect(await isAllowed(group.get())).toBe(false);
  expect(await isAllowed(group.where('companyId', '==', 'aurora').where('recipientId', '==', 'owner').get())).toBe(
    false,
  );
});

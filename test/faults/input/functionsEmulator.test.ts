// The platform and the Functions SDK parse a body before the server's code sees it, so these requests go over HTTP.
import { afterAll, expect, test } from 'vitest';
import { FUNCTIONS_URL } from '../../../dev/stack/settings';
import { getCompanies } from '../../../functions/src/core/references';
import { buildSignedRequest } from '../../fakeProvider/signEvents';
import { requestIdToken } from '../../server/accounts/accountFixtures';
import { startSharedServer } from '../../support/startSharedServer';
import { createTestCompany } from '../../support/TestCompany';
import { DEEP_ARRAY_JSON, DEEP_OBJECT_JSON, OVERSIZED_STRING_JSON } from './mutations';

const VALUES = {
  'a deep array': DEEP_ARRAY_JSON,
  'a deep object': DEEP_OBJECT_JSON,
  'an oversized string': OVERSIZED_STRING_JSON,
  'an infinite number': '1e999',
  'an unknown @type': '{"@type":"unknown"}',
  'a bad Int64Value': '{"@type":"type.googleapis.com/google.protobuf.Int64Value","value":"x"}',
  'a __proto__ key': '{"__proto__":{"length":1}}',
  'truncated JSON': '{"a":',
};
const BODIES = ['', 'null', '[]', '{}', '"text"', '\u0000'];

const server = await startSharedServer();
afterAll(() => server.stop());
const company = await createTestCompany(server);
const idToken = await requestIdToken(server, 'signInWithCustomToken', { token: company.owner.customToken });
const { key } = await company.owner.call('createApiKey', { name: 'ERP', scopes: ['charges'], unitIds: null });

function buildRequest(token: string | undefined, body: string): RequestInit {
  return { method: 'POST', headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' }, body };
}

const TARGETS = [
  {
    path: 'manageCompany',
    buildBody: (json: string) =>
      `{"data":{"operation":"addUnit","companyId":"${company.id}","request":{"name":${json}}}}`,
    buildInit: (body: string) => buildRequest(idToken, body),
  },
  {
    path: 'api/v1/charges',
    buildBody: (json: string) => `{"method":"pix","amountCents":5000,"description":${json}}`,
    buildInit: (body: string) => buildRequest(key, body),
  },
  {
    path: 'providerWebhook',
    buildBody: (json: string) =>
      `{"events":[{"type":"merchant.suspended","merchantId":"${company.id}","occurredAt":"${new Date().toISOString()}","reason":${json}}]}`,
    buildInit: (body: string) => buildSignedRequest(body),
  },
];

async function getStatus(path: string, init: RequestInit): Promise<number> {
  const response = await fetch(`${FUNCTIONS_URL}/${path}`, init);
  await response.arrayBuffer();
  return response.status;
}

/** The company's documents, but for its API key, which records each use. */
async function readDocuments(): Promise<unknown[]> {
  const reference = getCompanies(server.context).doc(company.id);
  const collections = (await reference.listCollections()).filter(({ id }) => id !== 'apiKeys');
  const results = await Promise.all(collections.map((collection) => collection.get()));
  return [await reference.get(), ...results.flatMap(({ docs }) => docs)].map((snapshot) => snapshot.data());
}

test.each(TARGETS)('$path answers 4xx to bad bodies and writes nothing', async ({ path, buildBody, buildInit }) => {
  const documents = await readDocuments();
  const bodies = [
    ...Object.entries(VALUES).map(([name, json]) => ({ name, body: buildBody(json) })),
    ...BODIES.map((body) => ({ name: JSON.stringify(body), body })),
  ];

  const violations: string[] = [];
  for (const { name, body } of bodies) {
    const status = await getStatus(path, buildInit(body));
    if (status !== 400 && status !== 413) violations.push(`${name}: ${status}`);
  }

  expect(violations).toEqual([]);
  expect(await readDocuments()).toEqual(documents);
});

test.each(TARGETS)('$path answers 4xx to other content types', async ({ path, buildInit }) => {
  const init = buildInit('a[b][c]=%ZZ');
  const contentTypes = [
    'text/plain',
    'application/x-www-form-urlencoded',
    'multipart/form-data',
    'application/json; charset=x',
  ];

  for (const contentType of contentTypes) {
    const status = await getStatus(path, { ...init, headers: { ...init.headers, 'content-type': contentType } });
    expect([400, 415], contentType).toContain(status);
  }
});

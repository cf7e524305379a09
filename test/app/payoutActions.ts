import type { OperationName } from '@vintem/domain';

import type { LocalServer } from '../support/LocalServer';
import { createTestCompany, type TestCompany } from '../support/TestCompany';

export const CONFIRM = 'Confirm with biometrics';

/** Has R$ 100,00 available. */
export async function createFundedCompany(server: LocalServer) {
  const company = await createTestCompany(server);
  await company.fund(10_000);
  return company;
}

/** The amounts of all the orders that reached the provider. */
export async function listSentCents(company: TestCompany) {
  const { payouts } = await company.server.provider.getState(company.id);
  return payouts.map(({ order }) => order.amountCents);
}

/**
 * Fails the app's next request for `operation` as a broken connection does. Resolves to a function that delivers the
 * request to the server, whose reply the app never sees.
 */
export function interceptRequest(operation: OperationName): Promise<() => Promise<unknown>> {
  const sendRequest = globalThis.fetch;
  return new Promise((resolve) => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
      if (!String(options?.body).includes(`"operation":"${operation}"`)) return sendRequest(url, options);
      fetchSpy.mockRestore();
      resolve(async () => (await sendRequest(url, { ...options, signal: null })).json());
      throw new TypeError('Network request failed');
    });
  });
}

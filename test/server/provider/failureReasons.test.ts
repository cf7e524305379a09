import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createHttpPaymentProvider } from '../../../functions/src/provider/HttpPaymentProvider';
import { setUpTestServer } from '../../support/setUpTestServer';
import { COMPANY_PIX_KEY } from '../../support/TestCompany';

const server = await setUpTestServer();

test('names the status with which the provider refused the API key', async () => {
  const provider = createHttpPaymentProvider({ ...server.context.config, PROVIDER_API_KEY: 'expired-key' });

  await expect(provider.lookupPixKey(randomUUID(), COMPANY_PIX_KEY)).rejects.toMatchObject({
    code: 'providerUnavailable',
    message: 'The payment provider gave no valid answer: status 401',
  });
});

test('names the error of a dropped connection', async () => {
  const merchantId = randomUUID();
  await server.provider.queueBehavior(merchantId, 'lookup', { fault: 'dropRequest' });

  await expect(server.context.provider.lookupPixKey(merchantId, COMPANY_PIX_KEY)).rejects.toMatchObject({
    code: 'providerUnavailable',
    message: 'The payment provider gave no valid answer: no response (TypeError)',
  });
});

import { setTimeout } from 'node:timers/promises';
import { Hono } from 'hono';
import { listenOnLoopback, type LocalListener } from '../../dev/stack/listenOnLoopback';
import { PORTS } from '../../dev/stack/settings';
import { createTestCompany } from '../support/TestCompany';
import { expect, test } from './support/fixtures';

const RECEIVER_PORT_TIMEOUT_MS = 150_000;

/** The server allows one receiver origin, so a test waits while another worker holds its port. */
async function acquireReceiver(endpoint: Hono): Promise<LocalListener> {
  const deadlineMs = Date.now() + RECEIVER_PORT_TIMEOUT_MS;
  for (;;) {
    try {
      return await listenOnLoopback(endpoint, PORTS.webhookReceiver);
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await setTimeout(500);
    }
  }
}

test('creates and revokes an API key', async ({ page, t, server, openApp, capture }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const company = await createTestCompany(server, { unitNames: ['Centro', 'Jardins'] });
  await openApp(company.owner, '/api-keys');
  await expect(page.getByText(t('integrations.apiKeys.empty.title'))).toBeVisible();
  await capture('integrations-keys-empty');

  await company.owner.call('createApiKey', { name: 'ERP', scopes: ['reconcile'], unitIds: null });
  await getButton(t('integrations.apiKeys.create')).click();
  await page.getByLabel(t('integrations.apiKeys.form.name'), { exact: true }).fill('Loja virtual');
  await page.getByRole('checkbox', { name: t('integrations.apiKeys.scopes.charges.description') }).click();
  await capture('integrations-new-key');
  await page.getByRole('radio', { name: t('integrations.apiKeys.form.someUnits') }).click();
  await getButton(t('integrations.apiKeys.create')).click();
  await expect(page.getByText(t('errors.unitsRequired'))).toBeInViewport();
  await page.getByRole('checkbox', { name: 'Jardins' }).click();
  await getButton(t('integrations.apiKeys.create')).click();
  await expect(page.getByText(/^vtm_\w{64}$/)).toBeVisible();
  await capture('integrations-key-secret');

  await getButton(t('common.actions.done')).click();
  await capture('integrations-key-uncopied');
  await getButton(t('integrations.secret.leave')).click();
  await page.getByRole('button', { name: /^Loja virtual/ }).click();
  await expect(page.getByRole('dialog').getByText('Jardins')).toBeVisible();
  await capture('integrations-key-detail');
  await getButton(t('integrations.apiKeys.revoke.action')).click();
  await getButton(t('integrations.apiKeys.revoke.confirm')).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: t('integrations.apiKeys.sections.revoked') })).toBeVisible();
  await capture('integrations-keys');
});

test('adds, tests and removes a webhook', async ({ page, t, server, openApp, capture }) => {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const company = await createTestCompany(server);
  let statusCode: 204 | 500 = 500;
  const endpoint = new Hono().post('*', (http) => http.body(null, statusCode));
  const receiver = await acquireReceiver(endpoint);

  try {
    await openApp(company.owner, '/webhooks');
    await expect(page.getByText(t('integrations.webhooks.empty.title'))).toBeVisible();
    await capture('integrations-webhooks-empty');

    await getButton(t('integrations.webhooks.add')).click();
    await page.getByLabel(t('integrations.webhooks.form.url')).fill('minha loja');
    await getButton(t('common.actions.add')).click();
    await expect(page.getByText(t('errors.invalidWebhookUrl'))).toBeVisible();
    await capture('integrations-new-webhook');
    await page.getByLabel(t('integrations.webhooks.form.url')).fill(`${receiver.url}/loja/integracoes/vintem/eventos`);
    await getButton(t('common.actions.add')).click();
    await getButton(t('integrations.webhooks.secret.copy')).click();
    await expect(page.getByText(t('common.copied'))).toBeVisible();
    await capture('integrations-webhook-secret');
    await getButton(t('common.actions.done')).click();

    await getButton(t('integrations.webhooks.detail.sendTest')).click();
    const failedDelivery = page.getByRole('button', { name: 'HTTP 500' });
    await expect(failedDelivery).toBeVisible();
    statusCode = 204;
    await company.sendSale();
    await expect(page.getByRole('button', { name: 'HTTP 204' })).toBeVisible();
    await capture('integrations-deliveries');
    await failedDelivery.click();
    await capture('integrations-delivery');
    await getButton(t('integrations.deliveries.resend')).click();
    await expect(page.getByRole('dialog').getByText('HTTP 204')).toBeVisible();
    await getButton(t('common.actions.close')).click();

    await getButton(t('common.actions.back')).click();
    await capture('integrations-webhooks');
    await page.getByRole('button', { name: '/loja/' }).click();
    await getButton(t('integrations.webhooks.remove.action')).click();
    await getButton(t('common.actions.remove')).click();
    await expect(page.getByText(t('integrations.webhooks.empty.title'))).toBeVisible();
  } finally {
    receiver.close();
  }
});

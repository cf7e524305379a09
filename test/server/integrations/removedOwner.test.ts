import { expect, test } from 'vitest';
import { getLocalUrl } from '../../../dev/stack/settings';
import type { MemberContext } from '../../../functions/src/core/context';
import { getUsers, requireData } from '../../../functions/src/core/references';
import { addWebhookEndpoint } from '../../../functions/src/integrations/addWebhookEndpoint';
import { createApiKey } from '../../../functions/src/integrations/createApiKey';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createTestCompany } from '../../support/TestCompany';

const server = await setUpTestServer();

/** The context of a call that was authorized just before its owner's removal committed. */
async function createRemovedOwnerContext(): Promise<MemberContext> {
  const company = await createTestCompany(server);
  const { id: userId } = await company.addMember('owner');
  const context = {
    ...server.context,
    user: requireData(await getUsers(server.context).doc(userId).get()),
    company: await company.getCompany(),
    actor: await company.get('members', userId),
  };
  await company.owner.call('removeMember', { userId });
  return context;
}

test('an owner removed during the call gets no API key', async () => {
  const call = createApiKey(await createRemovedOwnerContext(), { name: 'ERP', scopes: [], unitIds: null });

  await expect(call).rejects.toMatchObject({ code: 'permissionDenied' });
});

test('an owner removed during the call adds no webhook endpoint', async () => {
  const call = addWebhookEndpoint(await createRemovedOwnerContext(), { url: getLocalUrl('webhookReceiver') });

  await expect(call).rejects.toMatchObject({ code: 'permissionDenied' });
});

import { DomainError } from '@vintem/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { deleteRevokedAlerts } from '../alerts/deleteRevokedAlerts';
import { writeAudit } from '../audit/writeAudit';
import type { Handler } from '../callables/handler';
import { runCompanyWrite } from '../companies/runCompanyWrite';
import type { AtomicWrite } from '../core/atomicWrite';
import type { ServerContext } from '../core/context';
import { runJobStep } from '../core/job';
import { getCollection, getCompanies, getUsers } from '../core/references';
import { getWebhookSecretReference } from '../integrations/webhookSecrets';
import { getOpenItems } from './openItems';
import { assertRecentPassword } from './passwordToken';

/** Keeps the financial records and ends every access to them. The `closed` status also releases the tax ID. */
export const closeCompany: Handler<'closeCompany'> = async (context, { passwordToken }) => {
  await assertRecentPassword(context, passwordToken);
  const formerMemberIds = await runCompanyWrite(context, async (write, { id, tradeName }) => {
    await assertNothingOpen(context, id);
    write.updateUnchecked(getCompanies(context).doc(id), { status: 'closed', webhookEndpointIds: [] });
    writeAudit(write, context, { action: 'company.closed', target: id, targetLabel: tradeName });
    return revokeAccess(write, context, id);
  });

  // The caller has no access left to retry with. An alert that a failure leaves is unreadable, and expires.
  const companyId = context.company.id;
  await runJobStep(context, { operation: 'closeCompany', companyId }, () =>
    Promise.all(formerMemberIds.map((userId) => deleteRevokedAlerts(context, companyId, userId))),
  );
};

async function assertNothingOpen(context: ServerContext, companyId: string): Promise<void> {
  const openItems = Object.entries(await getOpenItems(context, companyId)).filter(([, value]) => value !== 0);
  if (openItems.length === 0) return;
  const description = openItems.map(([name, value]) => `${name} is ${value}`).join(', ');
  throw new DomainError('companyHasOpenItems', { message: `${description}, expected 0` });
}

/** Returns the IDs of the members that it removes. */
async function revokeAccess(write: AtomicWrite, context: ServerContext, companyId: string): Promise<string[]> {
  const [members, invitations, apiKeys, endpoints, savedBills] = await Promise.all([
    getCollection(context, companyId, 'members').get(),
    getCollection(context, companyId, 'invitations').get(),
    getCollection(context, companyId, 'apiKeys').where('revoked', '==', false).get(),
    getCollection(context, companyId, 'webhookEndpoints').get(),
    getCollection(context, companyId, 'savedBills').get(),
  ]);

  for (const { id } of members.docs) {
    write.updateUnchecked(getUsers(context).doc(id), { companyIds: FieldValue.arrayRemove(companyId) });
  }
  for (const { ref } of apiKeys.docs) write.updateUnchecked(ref, { revoked: true });
  for (const { id } of endpoints.docs) write.deleteUnchecked(getWebhookSecretReference(context, companyId, id));
  for (const { ref } of [...members.docs, ...invitations.docs, ...endpoints.docs, ...savedBills.docs]) {
    write.deleteUnchecked(ref);
  }
  return members.docs.map(({ id }) => id);
}

import { writeAudit } from '../audit/writeAudit';
import type { Handler } from '../callables/handler';
import { serializeOnCompany } from '../companies/runCompanyWrite';
import { runAtomically, type AtomicWrite } from '../core/atomicWrite';
import type { UserContext } from '../core/context';
import { encryptText } from '../core/cryptography';
import { runJobStep } from '../core/job';
import { getCollection, getUsers, requireData } from '../core/references';
import { revokeOwnership } from '../members/ownership';
import { eraseAccount, getAccountDeletions } from './accountDeletions';
import { assertRecentPassword } from './passwordToken';
import { getVerifiedEmailReference } from './verifiedEmails';

export const deleteAccount: Handler<'deleteAccount'> = async (context, { passwordToken }) => {
  const { id: userId, email } = context.user;
  await assertRecentPassword(context, passwordToken);

  await runAtomically(context, async (write) => {
    // Joining a company changes the user document, so this delete conflicts with it.
    const userSnapshot = await getUsers(context).doc(userId).get();
    for (const companyId of requireData(userSnapshot).companyIds) await leaveCompany(write, context, companyId);
    write.delete(userSnapshot);
    write.deleteUnchecked(getVerifiedEmailReference(context, email));
    write.set(getAccountDeletions(context).doc(userId), {
      requestedAt: context.getNow().toISOString(),
      encryptedEmail: encryptText(context.config, email, userId),
    });
  });

  // The caller has no session left to retry with, so finishAccountDeletions resumes a pass that fails.
  await runJobStep(context, { operation: 'deleteAccount', userId }, () => eraseAccount(context, userId));
};

async function leaveCompany(write: AtomicWrite, context: UserContext, companyId: string): Promise<void> {
  const company = await serializeOnCompany(write, context, companyId);
  const snapshot = await getCollection(context, companyId, 'members').doc(context.user.id).get();
  const member = snapshot.data();
  if (!member) return;
  await revokeOwnership(write, context, member, 'soleOwner');

  write.delete(snapshot);
  const auditContext = { ...context, company, actor: member };
  writeAudit(write, auditContext, { action: 'member.left', target: member.id, role: member.role });
}

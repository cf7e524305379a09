import type { Handler } from '../callables/handler';
import type { UserContext } from '../core/context';
import { getCollection, getCollectionGroup, getCompanies, readAll } from '../core/references';

const MAX_EXPORTED_RECORDS = 5000;

/** The person's own data. Sales and balances belong to the company, and have their own exports. */
export const exportPersonalData: Handler<'exportPersonalData'> = async (context) => {
  const { id, name, email, language, createdAt } = context.user;
  const [memberships, invitations, activity] = await Promise.all([
    listMemberships(context),
    listInvitations(context),
    listActivity(context),
  ]);
  const personalData = {
    exportedAt: context.getNow().toISOString(),
    profile: { id, name, email, language, createdAt },
    memberships,
    invitations,
    activity: activity.slice(0, MAX_EXPORTED_RECORDS),
    hasOlderActivity: activity.length > MAX_EXPORTED_RECORDS,
  };
  return { json: JSON.stringify(personalData, null, 2) };
};

async function listMemberships(context: UserContext): Promise<object[]> {
  const memberships = await Promise.all(
    context.user.companyIds.map(async (companyId) => {
      const [company, memberSnapshot] = await readAll(context, [
        getCompanies(context).doc(companyId),
        getCollection(context, companyId, 'members').doc(context.user.id),
      ]);
      const member = memberSnapshot.data();
      if (!member) return [];
      const { role, unitIds, createdAt } = member;
      return [{ companyId, tradeName: company.data()?.tradeName, role, unitIds, joinedAt: createdAt }];
    }),
  );
  return memberships.flat();
}

async function listInvitations(context: UserContext): Promise<object[]> {
  const query = getCollectionGroup(context, 'invitations').where('email', '==', context.user.email);
  return (await query.limit(MAX_EXPORTED_RECORDS).get()).docs.map((snapshot) => {
    const { companyId, role, createdAt, expiresAt } = snapshot.data();
    return { companyId, role, createdAt, expiresAt };
  });
}

/** Newest first, with one event more than the limit if there is one. `targetLabel` can name others, so it stays out. */
async function listActivity(context: UserContext): Promise<object[]> {
  const query = getCollectionGroup(context, 'auditEvents').where('userId', '==', context.user.id).orderBy('at', 'desc');
  return (await query.limit(MAX_EXPORTED_RECORDS + 1).get()).docs.map((snapshot) => {
    const { at, companyId, action, amountCents } = snapshot.data();
    return { at, companyId, action, amountCents };
  });
}

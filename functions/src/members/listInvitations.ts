import { isCompanyReadOnly, type Invitation, type InvitationOffer } from '@vintem/domain';
import type { UserContext } from '../core/context';
import { getCollection, getCollectionGroup, getCompanies, readAll, requireData } from '../core/references';
import { isInvitationValid } from './invitations';

const MAX_OFFERS = 20;

/** The invitations that the caller can accept now, newest first. */
export async function listInvitations(context: UserContext): Promise<InvitationOffer[]> {
  const invitations = await getCollectionGroup(context, 'invitations')
    .where('email', '==', context.user.email)
    .orderBy('expiresAt', 'desc')
    .limit(MAX_OFFERS)
    .get();
  const offers = await Promise.all(invitations.docs.map((snapshot) => buildOffer(context, snapshot.data())));
  return offers.filter((offer) => offer !== null);
}

async function buildOffer(context: UserContext, invitation: Invitation): Promise<InvitationOffer | null> {
  if (!(await isInvitationValid(context, invitation))) return null;
  const { id, companyId, role, unitIds } = invitation;
  const company = requireData(await getCompanies(context).doc(companyId).get());
  if (isCompanyReadOnly(company)) return null;

  const unitReferences = unitIds.map((unitId) => getCollection(context, companyId, 'units').doc(unitId));
  const unitNames = (await readAll(context, unitReferences)).map((snapshot) => requireData(snapshot).name);
  return { id, companyId, tradeName: company.tradeName, role, unitNames };
}

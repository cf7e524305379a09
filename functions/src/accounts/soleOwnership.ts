import type { Handler } from '../callables/handler';
import type { UserContext } from '../core/context';
import { getCollection, getCompanies, requireData } from '../core/references';
import { getOpenItems } from './openItems';

export async function isSoleOwner(context: UserContext, companyId: string): Promise<boolean> {
  const owners = await getCollection(context, companyId, 'members').where('role', '==', 'owner').limit(2).get();
  return owners.size === 1 && owners.docs[0]?.id === context.user.id;
}

export const listSolelyOwnedCompanies: Handler<'listSolelyOwnedCompanies'> = async (context) => {
  const companies = await Promise.all(
    context.user.companyIds.map(async (companyId) => {
      if (!(await isSoleOwner(context, companyId))) return null;
      const { tradeName } = requireData(await getCompanies(context).doc(companyId).get());
      return { companyId, tradeName, ...(await getOpenItems(context, companyId)) };
    }),
  );
  return companies.filter((company) => company !== null);
};

import type { Handler } from '../callables/handler';
import { getCompanies, requireData } from '../core/references';
import { isSoleOwner } from '../members/ownership';
import { getOpenItems } from './openItems';

export const listSolelyOwnedCompanies: Handler<'listSolelyOwnedCompanies'> = async (context) => {
  const companies = await Promise.all(
    context.user.companyIds.map(async (companyId) => {
      if (!(await isSoleOwner(context, companyId, context.user.id))) return null;
      const { tradeName } = requireData(await getCompanies(context).doc(companyId).get());
      return { companyId, tradeName, ...(await getOpenItems(context, companyId)) };
    }),
  );
  return companies.filter((company) => company !== null);
};

import type { Bill, OperationRequest } from '@vintem/domain';
import { assertCompanyActive } from '../../core/access';
import type { MemberContext } from '../../core/context';
import { requirePayableBill, requireSlip } from './payableBill';

export async function lookupBill(context: MemberContext, request: OperationRequest<'lookupBill'>): Promise<Bill> {
  assertCompanyActive(context.company);
  return requirePayableBill(context, requireSlip(context, request.line));
}

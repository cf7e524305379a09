import type { CompanyCollections, DateRange, PayoutKind, PayoutStatus } from '@vintem/domain';

import { buildDayFilters } from './dayFilters';
import { buildDocument, buildUnitQuery, type DocumentSource, type QuerySource, type UnitScope } from './live/sources';

const COLLECTION_BY_KIND = { withdrawal: 'withdrawals', bill: 'billPayments', refund: 'saleRefunds' } as const;

export type PayoutOfKind<Kind extends PayoutKind> = CompanyCollections[(typeof COLLECTION_BY_KIND)[Kind]];

/** `payoutId` is the request's idempotency key, so it can be listened to before the payout exists. */
export function getPayoutDocument<Kind extends PayoutKind>(
  companyId: string,
  kind: Kind,
  payoutId: string,
): DocumentSource<PayoutOfKind<Kind>> {
  return buildDocument(companyId, COLLECTION_BY_KIND[kind], payoutId);
}

/** Newest first. */
export function getPayoutsQuery<Kind extends PayoutKind>(
  scope: UnitScope,
  kind: Kind,
  { range, status }: { range: DateRange | null; status: PayoutStatus | null },
): QuerySource<PayoutOfKind<Kind>> {
  return buildUnitQuery(scope, COLLECTION_BY_KIND[kind], {
    where: [status !== null && ['status', '==', status], ...buildDayFilters('createdAt', range)],
    orderBy: [['createdAt', 'desc']],
  });
}

import type { CompanyOpenItems } from '@vintem/domain';

export function hasOpenItems(items: CompanyOpenItems): boolean {
  return [items.availableCents, items.receivableCents, items.pendingChargeCount, items.openPayoutCount].some(
    (figure) => figure !== 0,
  );
}

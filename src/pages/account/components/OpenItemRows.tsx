import type { CompanyOpenItems } from '@vintem/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount, IconCircle, ListRow, RowGroup } from '@/components/ui';

import { hasOpenItems } from '../openItems';

interface OpenItemRowsProps {
  items: CompanyOpenItems;
  /** Further rows. */
  children?: ReactNode;
}

/** Lists what keeps a company from being closed, and how to resolve each. */
export function OpenItemRows({ items, children }: OpenItemRowsProps): ReactElement {
  const { t } = useTranslation();
  const { availableCents, receivableCents, pendingChargeCount, openPayoutCount } = items;

  return (
    <RowGroup>
      {!hasOpenItems(items) && (
        <ListRow
          leading={<IconCircle icon="checkmark" tone="positive" />}
          title={t('account.openItems.none')}
          subtitle={t('account.openItems.noneHint')}
        />
      )}
      {availableCents !== 0 && (
        <ListRow
          leading={<IconCircle icon="wallet-outline" tone="warning" />}
          title={t('account.openItems.balance')}
          subtitle={t(availableCents > 0 ? 'account.openItems.balanceHint' : 'account.openItems.negativeBalanceHint')}
          trailing={<Amount cents={availableCents} />}
        />
      )}
      {receivableCents !== 0 && (
        <ListRow
          leading={<IconCircle icon="calendar-outline" tone="warning" />}
          title={t('account.openItems.receivables')}
          subtitle={t('account.openItems.receivablesHint')}
          trailing={<Amount cents={receivableCents} />}
        />
      )}
      {pendingChargeCount !== 0 && (
        <ListRow
          leading={<IconCircle icon="hourglass-outline" tone="warning" />}
          title={t('account.openItems.charges')}
          subtitle={t('account.openItems.chargesHint')}
          trailing={pendingChargeCount}
        />
      )}
      {openPayoutCount !== 0 && (
        <ListRow
          leading={<IconCircle icon="arrow-up" tone="warning" />}
          title={t('account.openItems.payouts')}
          subtitle={t('account.openItems.payoutsHint')}
          trailing={openPayoutCount}
        />
      )}
      {children}
    </RowGroup>
  );
}

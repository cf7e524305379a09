import type { CompanyOpenItems } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { SectionHeader } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOptionalCompany } from '@/hooks/useCompany';
import { useSession } from '@/hooks/useSession';

import { OpenItemRows } from './OpenItemRows';

export function SolelyOwnedCompany({ items }: { items: CompanyOpenItems }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { switchCompany } = useSession();
  const isCurrent = useOptionalCompany()?.company.id === items.companyId;

  return (
    <>
      <SectionHeader title={items.tradeName} />
      <OpenItemRows items={items}>
        {isCurrent && (
          <MenuRow
            icon="people-outline"
            title={t('account.deleteAccount.addOwner')}
            onPress={() => navigation.navigate('Members')}
          />
        )}
        {isCurrent ? (
          <MenuRow
            icon="close-circle-outline"
            title={t('account.closeCompany.title')}
            onPress={() => navigation.navigate('CloseCompany')}
          />
        ) : (
          <MenuRow
            icon="swap-horizontal-outline"
            title={t('account.deleteAccount.openCompany')}
            onPress={() => switchCompany(items.companyId)}
          />
        )}
      </OpenItemRows>
    </>
  );
}

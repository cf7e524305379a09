import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/MenuRow';
import { SignOutSheet } from '@/components/SignOutSheet';
import { Button, RowGroup, Screen, SectionHeader, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useSession } from '@/hooks/useSession';
import { LanguageRow } from './components/LanguageRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { can } = useCompany();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen title={t('settings.title')}>
      {can('viewFinances') && <CompanySection />}
      {can('manageIntegrations') && <IntegrationsSection />}
      <UserSection />
      <Button
        variant="destructive"
        icon="log-out-outline"
        label={t('shell.signOut')}
        onPress={() => setIsConfirmingSignOut(true)}
      />
      <Text variant="caption" tone="secondary" className="text-center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
      <SignOutSheet
        isOpen={isConfirmingSignOut}
        onClose={() => setIsConfirmingSignOut(false)}
        message={t('settings.signOut.message')}
      />
    </Screen>
  );
}

function CompanySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { activeUnits, can } = useCompany();

  return (
    <>
      <SectionHeader size="small" title={t('settings.sections.company')} />
      <RowGroup>
        {can('manageCompany') && (
          <MenuRow
            icon="business-outline"
            title={t('settings.company.title')}
            onPress={() => navigation.navigate('CompanySettings')}
          />
        )}
        {can('manageCompany') && (
          <MenuRow
            icon="storefront-outline"
            title={t('settings.units.title')}
            trailing={activeUnits.length}
            onPress={() => navigation.navigate('Units')}
          />
        )}
        <MenuRow
          icon="pricetags-outline"
          title={t('settings.feeTable')}
          onPress={() => navigation.navigate('Fees', { tab: 'table' })}
        />
        {can('viewAuditLog') && (
          <MenuRow icon="reader-outline" title={t('audit.title')} onPress={() => navigation.navigate('AuditLog')} />
        )}
      </RowGroup>
    </>
  );
}

function IntegrationsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <>
      <SectionHeader size="small" title={t('settings.sections.integrations')} />
      <RowGroup>
        <MenuRow
          icon="key-outline"
          title={t('integrations.apiKeys.title')}
          onPress={() => navigation.navigate('ApiKeys')}
        />
        <MenuRow
          icon="git-network-outline"
          title={t('integrations.webhooks.title')}
          onPress={() => navigation.navigate('Webhooks')}
        />
      </RowGroup>
    </>
  );
}

function UserSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user } = useSession();

  return (
    <>
      <SectionHeader size="small" title={t('settings.sections.user')} />
      <RowGroup>
        <MenuRow
          icon="person-circle-outline"
          title={t('account.title')}
          subtitle={user.email}
          onPress={() => navigation.navigate('Account')}
        />
        <MenuRow
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <LanguageRow />
      </RowGroup>
    </>
  );
}

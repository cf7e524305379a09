import type { ApiKey } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmOperationSheet } from '@/components/ConfirmOperationSheet';
import { Banner, DetailCard, DetailRow, Sheet } from '@/components/ui';
import { WriteButton } from '@/components/WriteButton';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useUnitNames } from '@/hooks/useUnitNames';

export function ApiKeySheet({ apiKey, onClose }: { apiKey: ApiKey; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useDateFormat();
  const formatUnitNames = useUnitNames();
  const [isRevoking, setIsRevoking] = useState(false);

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={apiKey.name}
      nestedSheet={
        isRevoking && (
          <ConfirmOperationSheet
            operation="revokeApiKey"
            request={{ apiKeyId: apiKey.id }}
            title={t('integrations.apiKeys.revoke.title', { name: apiKey.name })}
            message={t('integrations.apiKeys.revoke.message')}
            confirmLabel={t('integrations.apiKeys.revoke.confirm')}
            successMessage={t('integrations.apiKeys.revoke.done')}
            onClose={() => setIsRevoking(false)}
            onSuccess={onClose}
          />
        )
      }
      footer={
        !apiKey.revoked && (
          <WriteButton
            variant="destructive"
            label={t('integrations.apiKeys.revoke.action')}
            onPress={() => setIsRevoking(true)}
          />
        )
      }
    >
      {apiKey.revoked && <Banner icon="ban-outline" message={t('integrations.apiKeys.revoke.done')} />}
      <DetailCard>
        <DetailRow label={t('integrations.apiKeys.prefix')} value={apiKey.prefix} />
        <DetailRow
          label={t('integrations.apiKeys.permissions')}
          value={apiKey.scopes.map((scope) => t(`integrations.apiKeys.scopes.${scope}.label`)).join(', ')}
        />
        <DetailRow label={t('settings.units.title')} value={formatUnitNames(apiKey.unitIds)} />
        <DetailRow label={t('integrations.apiKeys.createdAt')} value={formatRelativeDateTime(apiKey.createdAt)} />
        <DetailRow
          label={t('integrations.apiKeys.lastUse')}
          value={apiKey.lastUsedAt ? formatRelativeDateTime(apiKey.lastUsedAt) : t('integrations.apiKeys.neverUsed')}
        />
      </DetailCard>
    </Sheet>
  );
}

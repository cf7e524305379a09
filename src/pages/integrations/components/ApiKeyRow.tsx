import type { ApiKey } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { joinTextParts } from '@/lib/saleText';

export function ApiKeyRow({ apiKey, onPress }: { apiKey: ApiKey; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useDateFormat();
  const lastUse =
    apiKey.lastUsedAt === null
      ? t('integrations.apiKeys.neverUsed')
      : t('integrations.apiKeys.lastUsed', { dateTime: formatRelativeDateTime(apiKey.lastUsedAt) });

  return (
    <ListRow
      leading={apiKey.revoked ? <IconCircle icon="ban-outline" tone="neutral" /> : <IconCircle icon="key-outline" />}
      title={apiKey.name}
      subtitle={joinTextParts([`${apiKey.prefix}…`, lastUse])}
      hasChevron
      onPress={onPress}
    />
  );
}

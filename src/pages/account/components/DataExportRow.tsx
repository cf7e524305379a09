import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useToday } from '@/hooks/useNow';
import { useOperation } from '@/hooks/useOperation';
import { usePlatform } from '@/platform/PlatformContext';
import { showToast } from '@/store/toast';

export function DataExportRow(): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { files, sharing } = usePlatform();
  const isOffline = useIsOffline();
  const today = useToday();
  const exportPersonalData = useOperation('exportPersonalData');

  const dataExport = useMutation({
    async mutationFn() {
      const { json } = await exportPersonalData.mutateAsync({});
      await files.clearExportDirectory();
      const uri = await files.createExportFile(t('account.data.fileName', { date: today }));
      await files.appendText(uri, json);
      await sharing.shareFile({ uri, mimeType: 'application/json', uti: 'public.json' });
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  function getSubtitle(): string {
    if (dataExport.isPending) return t('account.data.exporting');
    return isOffline ? t('common.offline') : t('account.data.exportHint');
  }

  return (
    <MenuRow
      icon="download-outline"
      title={t('account.data.export')}
      subtitle={getSubtitle()}
      isDisabled={isOffline || dataExport.isPending}
      onPress={() => dataExport.mutate()}
    />
  );
}

import type { Sale } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, IconCircle, ListRow, RowGroup, Sheet } from '@/components/ui';
import { usePlatform } from '@/platform/PlatformContext';
import { showToast } from '@/store/toast';

export function SaleMenu({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const [openSheet, setOpenSheet] = useState<'menu' | 'refund' | null>(null);

  async function copySaleId(): Promise<void> {
    setOpenSheet(null);
    await clipboard.copyText(sale.id);
    showToast(t('common.copied'));
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('sales.actions.more')} onPress={() => setOpenSheet('menu')} />
      <Sheet isOpen={openSheet === 'menu'} onClose={() => setOpenSheet(null)} title={t('sales.actions.more')}>
        <RowGroup>
          <ListRow
            leading={<IconCircle icon="copy-outline" />}
            title={t('sales.actions.copyId')}
            subtitle={sale.id}
            onPress={() => void copySaleId()}
          />
        </RowGroup>
      </Sheet>
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { Badge, Button, CopyField, QrCode, Screen, Text } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';

import { formatCountdown, type ChargeSale } from '../chargeSale';
import { useCodeSharing } from '../hooks/useCodeSharing';
import { CancelChargeButton } from './CancelChargeButton';
import { ChargeHeading } from './ChargeHeading';

interface PendingPixProps {
  sale: ChargeSale;
  code: string;
}

export function PendingPix({ sale, code }: PendingPixProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { copyCode, shareCode } = useCodeSharing(code);

  return (
    <Screen
      title={t('charges.titles.pix')}
      footer={
        <>
          <Button icon="share-outline" label={t('charges.pix.share')} onPress={shareCode} />
          <CancelChargeButton saleId={sale.id} />
        </>
      }
    >
      <OfflineBanner />
      <ChargeHeading sale={sale} />
      <QrCode value={code} label={t('charges.pix.qrCode')} />
      <View className="items-center gap-2.5">
        <CountdownBadge expiresAt={sale.charge.expiresAt} />
        <Text variant="caption" tone="secondary" className="text-center">
          {isOffline ? t('charges.pix.offlineHint') : t('charges.pix.hint')}
        </Text>
      </View>
      <CopyField label={t('charges.pix.code')} value={code} onCopy={copyCode} />
    </Screen>
  );
}

function CountdownBadge({ expiresAt }: { expiresAt: string }): ReactElement {
  const { t } = useTranslation();
  const time = formatCountdown(Date.parse(expiresAt) - useNow(1000).getTime());
  return <Badge tone="warning" icon="time-outline" label={t('charges.pix.countdown', { time })} />;
}

import { CODE_RESEND_INTERVAL_MS } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNow } from '@/hooks/useNow';
import { showToast } from '@/store/toast';

import { Text, TextLink } from './ui';

const INTERVAL_SECONDS = CODE_RESEND_INTERVAL_MS / 1000;

/** Mount it when a code has just been sent: the countdown starts then, and again after each resend. */
export function ResendCodeLink({ onResend }: { onResend: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const now = useNow(1000);
  const [sentAtMs, setSentAtMs] = useState(now.getTime());
  const [isSending, setIsSending] = useState(false);
  const elapsedSeconds = Math.max(0, Math.floor((now.getTime() - sentAtMs) / 1000));

  async function resendCode(): Promise<void> {
    setIsSending(true);
    try {
      await onResend();
      setSentAtMs(Date.now());
      showToast(t('shell.code.resent'));
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
    setIsSending(false);
  }

  return (
    <View className="min-h-11 items-center justify-center">
      {elapsedSeconds < INTERVAL_SECONDS ? (
        <Text variant="caption" tone="secondary" className="text-center" style={{ fontVariant: ['tabular-nums'] }}>
          {t('shell.code.resendIn', { time: `0:${String(INTERVAL_SECONDS - elapsedSeconds).padStart(2, '0')}` })}
        </Text>
      ) : (
        <TextLink label={t('shell.code.resend')} onPress={resendCode} isDisabled={isSending || isOffline} />
      )}
    </View>
  );
}

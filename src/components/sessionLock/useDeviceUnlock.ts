import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppServices } from '@/hooks/useAppServices';
import { usePlatform } from '@/platform/PlatformContext';
import type { DeviceAuthenticationMethod } from '@/platform/types';

interface DeviceUnlock {
  /** Undefined until the phone has answered. */
  method: DeviceAuthenticationMethod | undefined;
  hasFailed: boolean;
  isPrompting: boolean;
  showPrompt(): void;
}

/** Unlocks with the phone's PIN or biometrics, and opens that prompt by itself once per lock. */
export function useDeviceUnlock(): DeviceUnlock {
  const { t } = useTranslation();
  const { sessionLock } = useAppServices();
  const { deviceAuthentication } = usePlatform();
  const methodQuery = useQuery({ queryKey: ['deviceAuthenticationMethod'], queryFn: deviceAuthentication.getMethod });
  const method = methodQuery.isError ? 'none' : methodQuery.data;

  const { mutate, data, isError, isPending } = useMutation({
    mutationFn: () =>
      deviceAuthentication.authenticate({ message: t('account.lock.prompt'), cancelLabel: t('common.actions.cancel') }),
    onSuccess(result) {
      if (result === 'confirmed') sessionLock.unlock();
    },
  });

  useEffect(() => {
    if (method !== undefined && method !== 'none' && sessionLock.claimAutomaticPrompt()) mutate();
  }, [method, mutate, sessionLock]);

  return { method, hasFailed: isError || data === 'failed', isPrompting: isPending, showPrompt: () => mutate() };
}

import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/hooks/useIsOffline';

import { Button } from './ui';

/** A Button for an action that needs the server. While offline it is disabled and says so. */
export function WriteButton(props: ComponentProps<typeof Button>): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (!isOffline || props.isLoading) return <Button {...props} />;
  return <Button {...props} label={t('common.offline')} icon="cloud-offline-outline" isDisabled />;
}

import { CODE_LIFETIME_MS } from '@vintem/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from './ui';

/** `lead` replaces the words before the address. */
export function CodeSentText({ email, lead }: { email: string; lead?: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <Text tone="secondary">
      {lead ?? t('shell.code.sentTo')} <Text weight="semibold">{email}</Text>
      {t('shell.code.lifetime', { minutes: CODE_LIFETIME_MS / millisecondsInMinute })}
    </Text>
  );
}

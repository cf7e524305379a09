import type { AuditEvent } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle, Text, useFormatAmount } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';

import { getActionIcon } from '../auditCategories';
import { formatAuditAction, formatAuditActor } from '../auditText';

/** Unlike a ListRow, it never truncates its text. */
export function AuditEventRow({ event }: { event: AuditEvent }): ReactElement {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const { formatTime, formatShortDate } = useDateFormat();

  return (
    <View accessible className="flex-row gap-3 px-4 py-3">
      <IconCircle icon={getActionIcon(event.action)} tone={event.userId === null ? 'neutral' : 'primary'} />
      <View className="flex-1 gap-0.5">
        <Text>
          <Text weight="semibold">{formatAuditActor(t, event)}</Text>{' '}
          {formatAuditAction(event, { t, formatAmount, formatDate: formatShortDate })}
        </Text>
        <Text variant="caption" tone="secondary">
          {formatTime(event.at)}
        </Text>
      </View>
    </View>
  );
}

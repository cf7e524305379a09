import { getSaoPauloTime, type SalesSummary } from '@vintem/domain';
import { clsx } from 'clsx';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatAmount } from '@/components/ui';
import { useNow } from '@/hooks/useNow';

import { listHourlySales } from '../hourlySales';

const MAX_WIDE_BAR_COUNT = 13;

interface HourlyChartProps {
  summaries: SalesSummary[];
  deviceId: string | null;
  isToday: boolean;
}

/** One bar an hour, with the current hour in the accent color. Renders nothing before the first sale. */
export function HourlyChart({ summaries, deviceId, isToday }: HourlyChartProps): ReactElement | null {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const now = useNow(millisecondsInMinute);

  const currentHour = isToday ? getSaoPauloTime(now).hour : null;
  const bars = listHourlySales(summaries, { deviceId, currentHour });
  const [peak] = [...bars].sort((first, second) => second.cents - first.cents);
  if (peak === undefined) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={t('home.today.chart', { hour: peak.hour, amount: formatAmount(peak.cents) })}
      className={clsx(
        'h-[42px] w-[30%] flex-row items-end',
        bars.length > MAX_WIDE_BAR_COUNT ? 'gap-0.5' : 'gap-[3px]',
      )}
    >
      {bars.map(({ hour, cents }) => (
        <View
          key={hour}
          className={clsx('min-h-[3px] flex-1 rounded-[3px]', hour === currentHour ? 'bg-accent' : 'bg-white/35')}
          style={{ height: `${(cents / peak.cents) * 100}%` }}
        />
      ))}
    </View>
  );
}

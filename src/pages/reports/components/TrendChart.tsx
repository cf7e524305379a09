import { getMonth, getMonthRange, type DateRange } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';

import { Text, useFormatAmount } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useThemeColors } from '@/hooks/useThemeColors';

import { formatAxisDate } from '../chartScale';
import type { Granularity } from '../reportPlan';
import type { TrendPoint } from '../reportTotals';
import { Chart, type ChartGeometry, type ChartPoint } from './Chart';

const MAX_WEEKDAY_LABEL_COUNT = 7;
const BAR_WIDTH_RATIO = 0.66;
const MAX_BAR_WIDTH = 40;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_RADIUS = 5;

interface TrendChartProps {
  trend: TrendPoint[];
  granularity: Granularity;
}

export function TrendChart({ trend, granularity }: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const formatAmount = useFormatAmount();
  const { formatRange, formatMonthTitle, formatShortMonth, formatShortWeekday } = useDateFormat();

  function getLabels(range: DateRange): Omit<ChartPoint, 'cents'> {
    const { from, to } = range;
    if (granularity === 'month') {
      const month = getMonth(from);
      const isWholeMonth = from === getMonthRange(month).from && to === getMonthRange(month).to;
      return {
        axisLabel: formatShortMonth(month).slice(0, 3),
        title: isWholeMonth ? formatMonthTitle(month) : formatRange(range),
      };
    }
    const hasWeekdays = granularity === 'day' && trend.length <= MAX_WEEKDAY_LABEL_COUNT;
    return { axisLabel: hasWeekdays ? formatShortWeekday(from) : formatAxisDate(t, from), title: formatRange(range) };
  }

  const points = trend.map(({ range, grossCents }) => ({ cents: grossCents, ...getLabels(range) }));
  const peakCents = Math.max(...points.map((point) => point.cents));
  const peakIndex = points.findIndex((point) => point.cents === peakCents);
  const summary = t(`reports.trend.peak.${granularity}`, {
    period: points[peakIndex]?.title,
    amount: formatAmount(peakCents),
  });

  function renderBars({ getX, getY, slotWidth, selectedIndex }: ChartGeometry): ReactElement[] {
    const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
    return points.map(({ cents }, index) => {
      const barHeight = Math.max(getY(0) - getY(cents), MIN_BAR_HEIGHT);
      return (
        <Rect
          key={index}
          x={getX(index) - barWidth / 2}
          y={getY(0) - barHeight}
          width={barWidth}
          height={barHeight}
          rx={Math.min(barWidth / 3, barHeight / 2, MAX_BAR_RADIUS)}
          fill={cents === 0 ? colors.border : colors.chart}
          opacity={index === selectedIndex || cents === 0 ? 1 : 0.42}
        />
      );
    });
  }

  return (
    <>
      <Chart points={points} defaultIndex={peakIndex} label={t(`reports.trend.label.${granularity}`)}>
        {renderBars}
      </Chart>
      <Text variant="caption" tone="secondary">
        {summary}
      </Text>
    </>
  );
}

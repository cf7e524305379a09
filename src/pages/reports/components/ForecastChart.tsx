import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { useDateFormat } from '@/hooks/useDateFormat';
import { useThemeColors } from '@/hooks/useThemeColors';

import { FORECAST_DAY_COUNT, type CashForecast } from '../cashForecast';
import { formatAxisDate } from '../chartScale';
import { Chart, type ChartGeometry } from './Chart';

const STROKE_WIDTH = 2;
const MARKER_RADIUS = 5;

export function ForecastChart({ forecast }: { forecast: CashForecast }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useDateFormat();
  const balancesCents = forecast.days.map((day) => day.balanceCents);
  const negativeIndex = forecast.firstNegativeDay && forecast.days.indexOf(forecast.firstNegativeDay);
  const points = forecast.days.map(({ date, balanceCents }) => ({
    cents: balanceCents,
    axisLabel: formatAxisDate(t, date),
    title: formatRelativeDay(date),
  }));

  return (
    <Chart
      points={points}
      defaultIndex={negativeIndex ?? balancesCents.indexOf(forecast.lowestBalanceCents)}
      label={t('reports.forecast.chart', { dayCount: FORECAST_DAY_COUNT })}
    >
      {(geometry) => <BalanceSeries balancesCents={balancesCents} negativeIndex={negativeIndex} {...geometry} />}
    </Chart>
  );
}

interface BalanceSeriesProps extends ChartGeometry {
  balancesCents: number[];
  negativeIndex: number | null;
}

/** A step line over a tinted area, drawn twice: clipped above zero in the chart color, and below it in red. */
function BalanceSeries({ balancesCents, negativeIndex, getX, getY, selectedIndex }: BalanceSeriesProps): ReactElement {
  const colors = useThemeColors();
  const clipId = useId();
  const zeroY = getY(0);
  const line = balancesCents
    .map((cents, index) => (index === 0 ? `M${getX(0)} ${getY(cents)}` : `H${getX(index)} V${getY(cents)}`))
    .join(' ');
  const area = `${line} V${zeroY} H${getX(0)} Z`;
  const boundaryY = zeroY + STROKE_WIDTH / 2;
  const regions = [
    { id: `${clipId}positive`, color: colors.chart, y: 0, height: boundaryY },
    { id: `${clipId}negative`, color: colors.negative, y: boundaryY, height: '100%' },
  ];

  function renderMarker(index: number): ReactElement {
    const cents = balancesCents[index] ?? 0;
    const color = cents < 0 ? colors.negative : colors.chart;
    return (
      <Circle
        key={index}
        cx={getX(index)}
        cy={getY(cents)}
        r={MARKER_RADIUS}
        fill={color}
        stroke={colors.surface}
        strokeWidth={STROKE_WIDTH}
      />
    );
  }

  return (
    <>
      <Defs>
        {regions.map(({ id, y, height }) => (
          <ClipPath key={id} id={id}>
            <Rect x={0} y={y} width="100%" height={height} />
          </ClipPath>
        ))}
      </Defs>
      {regions.map(({ id, color }) => (
        <G key={id} clipPath={`url(#${id})`}>
          <Path d={area} fill={color} fillOpacity={0.16} />
          <Path d={line} fill="none" stroke={color} strokeWidth={STROKE_WIDTH} strokeLinejoin="round" />
        </G>
      ))}
      {[...new Set([negativeIndex ?? selectedIndex, selectedIndex])].map(renderMarker)}
    </>
  );
}

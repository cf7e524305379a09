import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text, useFormatAmount } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useThemeColors } from '@/hooks/useThemeColors';
import { usePreferencesStore } from '@/store/preferences';

import { buildValueAxis, listLabelIndexes } from '../chartScale';

const HEIGHT = 184;
const PLOT_TOP = 36;
const PLOT_BOTTOM = HEIGHT - 24;
const VALUE_AXIS_WIDTH = 46;
const LABEL_HEIGHT = 16;
/** With room for the gap between labels. */
const LABEL_WIDTH_PER_CHARACTER = 9;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface ChartPoint {
  cents: number;
  axisLabel: string;
  /** Names the point in the tooltip. */
  title: string;
}

export interface ChartGeometry {
  /** The center of the point's slot. */
  getX(index: number): number;
  getY(cents: number): number;
  slotWidth: number;
  selectedIndex: number;
}

interface ChartProps {
  points: ChartPoint[];
  /** Selected until the user touches the chart. */
  defaultIndex: number;
  /** The text alternative. */
  label: string;
  /** Draws the series as SVG elements. */
  children: (geometry: ChartGeometry) => ReactNode;
}

/** Axes, grid and tooltip. A touch or a drag selects the nearest point, and a screen reader steps through them. */
export function Chart({ points, defaultIndex, label, children }: ChartProps): ReactElement {
  const colors = useThemeColors();
  const formatAmount = useFormatAmount();
  const { formatCompactAmount } = useDateFormat();
  const areAmountsHidden = usePreferencesStore((state) => state.areAmountsHidden);
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);

  const { minCents, maxCents, ticksCents } = buildValueAxis(points.map((point) => point.cents));
  const plotLeft = areAmountsHidden ? 0 : VALUE_AXIS_WIDTH;
  const slotWidth = (width - plotLeft) / points.length;
  const getX = (index: number): number => plotLeft + (index + 0.5) * slotWidth;
  const getY = (cents: number): number =>
    PLOT_BOTTOM - ((cents - minCents) / (maxCents - minCents)) * (PLOT_BOTTOM - PLOT_TOP);

  const selectedIndex = touchedIndex ?? defaultIndex;
  const selectedPoint = points[selectedIndex];
  const selectionText = selectedPoint && `${selectedPoint.title} · ${formatAmount(selectedPoint.cents)}`;
  const selectIndex = (index: number): void => setTouchedIndex(clampValue(index, 0, points.length - 1));
  const selectTouch = ({ nativeEvent }: GestureResponderEvent): void =>
    selectIndex(Math.floor((nativeEvent.locationX - plotLeft) / slotWidth));

  const labelWidth = Math.max(...points.map((point) => point.axisLabel.length)) * LABEL_WIDTH_PER_CHARACTER;
  const labelIndexes = listLabelIndexes(points.length, Math.floor((width - plotLeft) / labelWidth));

  return (
    <View
      accessible
      // iOS gives `role="slider"` no trait, so VoiceOver would not send the step actions.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={points.length - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={selectionText}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={(event) =>
        selectIndex(selectedIndex + (event.nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      // A covered screen reports width 0.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouch}
      onResponderMove={selectTouch}
      style={{ height: HEIGHT }}
    >
      {width > 0 && (
        // `locationX` is relative to the touched view, so no child may receive the touch.
        <View aria-hidden className="pointer-events-none absolute inset-0 select-none">
          <Svg width={width} height={HEIGHT}>
            {ticksCents.map((cents) => (
              <Line key={cents} x1={plotLeft} x2={width} y1={getY(cents)} y2={getY(cents)} stroke={colors.border} />
            ))}
            {selectedPoint && (
              <Line
                x1={getX(selectedIndex)}
                x2={getX(selectedIndex)}
                y1={PLOT_TOP / 2}
                y2={getY(selectedPoint.cents)}
                stroke={colors.secondary}
                strokeDasharray="2 3"
              />
            )}
            {children({ getX, getY, slotWidth, selectedIndex })}
          </Svg>
          {!areAmountsHidden &&
            ticksCents.map((cents) => (
              <View key={cents} className="absolute left-0" style={{ top: getY(cents) - LABEL_HEIGHT / 2 }}>
                <Text variant="micro" weight="regular" tone="secondary">
                  {formatCompactAmount(cents)}
                </Text>
              </View>
            ))}
          {labelIndexes.map((index) => (
            <View
              key={index}
              className="absolute bottom-0 items-center"
              style={{ left: getX(index) - labelWidth, width: 2 * labelWidth }}
            >
              <Text variant="micro" weight="regular" tone={index === selectedIndex ? 'default' : 'secondary'}>
                {points[index]?.axisLabel}
              </Text>
            </View>
          ))}
          {selectedPoint && (
            <Tooltip x={getX(selectedIndex)} chartWidth={width}>
              {selectionText}
            </Tooltip>
          )}
        </View>
      )}
    </View>
  );
}

interface TooltipProps {
  x: number;
  chartWidth: number;
  children: ReactNode;
}

/** Stays above the plot, where it covers no data and no finger covers it. */
function Tooltip({ x, chartWidth, children }: TooltipProps): ReactElement {
  const [width, setWidth] = useState(0);
  const left = clampValue(x - width / 2, 0, chartWidth - width);

  return (
    <View
      className="absolute left-0 top-1 rounded-[8px] bg-foreground px-2.5 py-1"
      // A transform leaves the whole chart width available to the text.
      style={{ transform: [{ translateX: left }], opacity: width === 0 ? 0 : 1 }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Text variant="micro" weight="semibold" tone="inverse" numberOfLines={1}>
        {children}
      </Text>
    </View>
  );
}

function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}

import type { TFunction } from 'i18next';

const MIN_TICK_STEP_CENTS = 100;
const MAX_TICK_INTERVAL_COUNT = 4;
const TICK_STEP_FACTORS = [1, 2, 5, 10];

interface ValueAxis {
  minCents: number;
  maxCents: number;
  /** Round amounts within the bounds, ascending. Zero is always one of them. */
  ticksCents: number[];
}

export function buildValueAxis(valuesCents: number[]): ValueAxis {
  const minCents = Math.min(0, ...valuesCents);
  const maxCents = Math.max(minCents < 0 ? 0 : MIN_TICK_STEP_CENTS, ...valuesCents);
  const minStep = Math.max((maxCents - minCents) / MAX_TICK_INTERVAL_COUNT, MIN_TICK_STEP_CENTS);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (TICK_STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 1);

  const firstMultiple = Math.ceil(minCents / step);
  const tickCount = Math.floor(maxCents / step) - firstMultiple + 1;
  const ticksCents = Array.from({ length: tickCount }, (_, index) => (firstMultiple + index) * step);
  return { minCents, maxCents, ticksCents };
}

/** Evenly spaced indexes, at most `maxLabelCount`, with the same margin at both ends. */
export function listLabelIndexes(pointCount: number, maxLabelCount: number): number[] {
  const stride = Math.ceil(pointCount / Math.max(maxLabelCount, 1));
  const labelCount = Math.floor(pointCount / stride);
  const offset = Math.floor((pointCount - 1 - (labelCount - 1) * stride) / 2);
  return Array.from({ length: labelCount }, (_, index) => offset + index * stride);
}

/** "10/01" for 10 January. */
export function formatAxisDate(t: TFunction, date: string): string {
  return t('reports.axisDate', { day: date.slice(8), month: date.slice(5, 7) });
}

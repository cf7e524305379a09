import { sumBy, type SalesSummary } from '@vintem/domain';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MIN_BAR_COUNT = 9;

interface HourlySales {
  hour: number;
  cents: number;
}

interface HourlySalesOptions {
  deviceId: string | null;
  /** Null for a day that has ended. */
  currentHour: number | null;
}

/** The hours from the first sale to the current hour, or to the last sale. A day with no sales has none. */
export function listHourlySales(
  summaries: SalesSummary[],
  { deviceId, currentHour }: HourlySalesOptions,
): HourlySales[] {
  const deviceEntries = summaries
    .flatMap((summary) => Object.entries(summary.hourlyCents ?? {}))
    .filter(([deviceKey]) => deviceId === null || deviceKey === deviceId);
  const hourlySales = HOURS.map((hour) => ({
    hour,
    cents: sumBy(deviceEntries, ([, centsByHour]) => centsByHour[hour] ?? 0),
  }));
  const hoursWithSales = hourlySales.filter(({ cents }) => cents > 0).map(({ hour }) => hour);
  if (hoursWithSales.length === 0) return [];

  const lastHour = Math.max(...hoursWithSales, currentHour ?? 0);
  const firstHour = Math.max(0, Math.min(...hoursWithSales, lastHour - MIN_BAR_COUNT + 1));
  return hourlySales.slice(firstHour, Math.max(lastHour + 1, MIN_BAR_COUNT));
}

import { listSalesCells } from '@vintem/domain';

import { useDaySummaries } from '@/hooks/useDaySummaries';
import type { LiveResult } from '@/lib/queryResult';

import { buildDailyClosing, type DailyClosing } from '../dailyClosing';

export function useDailyClosing(date: string, deviceId: string | null): LiveResult<DailyClosing> {
  const { data, ...query } = useDaySummaries(date);
  const cells = data && { salesCells: listSalesCells(data.salesSummaries), ledgerCells: data.ledgerCells };
  return { ...query, data: cells && buildDailyClosing(cells, deviceId) };
}

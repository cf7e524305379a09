import type { DateRange } from '@vintem/domain';

export type SalesParams = {
  SaleDetail: { saleId: string };
};

export type SalesTabParams = { deviceId?: string | null; range?: DateRange } | undefined;

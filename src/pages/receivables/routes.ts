import { isCalendarDate } from '@vintem/domain';

import type { RouteDefinition } from '@/navigation/types';

import { ReceivablesScreen } from './ReceivablesScreen';

export const receivablesRoutes: RouteDefinition[] = [
  {
    name: 'Receivables',
    component: ReceivablesScreen,
    access: 'viewFinances',
    path: 'receivables',
    parse: { date: (value) => (isCalendarDate(value) ? value : undefined) },
  },
];

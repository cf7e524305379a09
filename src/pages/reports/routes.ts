import type { RouteDefinition } from '@/navigation/types';

import { BalanceExplanationScreen } from './BalanceExplanationScreen';
import { CashForecastScreen } from './CashForecastScreen';
import { DailyClosingScreen } from './DailyClosingScreen';
import { ReportsScreen } from './ReportsScreen';

export const reportsRoutes: RouteDefinition[] = [
  { name: 'Reports', component: ReportsScreen, access: 'viewFinances', path: 'reports' },
  { name: 'DailyClosing', component: DailyClosingScreen, access: 'viewSales', path: 'closing' },
  { name: 'BalanceExplanation', component: BalanceExplanationScreen, access: 'viewFinances', path: 'balance' },
  { name: 'CashForecast', component: CashForecastScreen, access: 'viewFinances', path: 'forecast' },
];

import type { RouteDefinition } from '@/navigation/types';

import { BalanceExplanationScreen } from './BalanceExplanationScreen';
import { CashForecastScreen } from './CashForecastScreen';
import { DailyClosingScreen } from './DailyClosingScreen';
import { ReportsScreen } from './ReportsScreen';

/** From iOS 26, a drag to the right anywhere goes back, which would take over a drag across a chart. */
const CHART_OPTIONS = { fullScreenGestureEnabled: false };

export const reportsRoutes: RouteDefinition[] = [
  { name: 'Reports', component: ReportsScreen, access: 'viewFinances', path: 'reports', options: CHART_OPTIONS },
  { name: 'DailyClosing', component: DailyClosingScreen, access: 'viewSales', path: 'closing' },
  { name: 'BalanceExplanation', component: BalanceExplanationScreen, access: 'viewFinances', path: 'balance' },
  {
    name: 'CashForecast',
    component: CashForecastScreen,
    access: 'viewFinances',
    path: 'forecast',
    options: CHART_OPTIONS,
  },
];

import type { RouteDefinition } from '@/navigation/types';

import { StatementEntriesScreen } from './StatementEntriesScreen';
import { StatementScreen } from './StatementScreen';

export const statementRoutes: RouteDefinition[] = [
  { name: 'Statement', component: StatementScreen, access: 'viewFinances', path: 'statement' },
  { name: 'StatementEntries', component: StatementEntriesScreen, access: 'viewFinances' },
];

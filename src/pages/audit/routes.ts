import type { RouteDefinition } from '@/navigation/types';

import { AuditLogScreen } from './AuditLogScreen';

export const auditRoutes: RouteDefinition[] = [
  { name: 'AuditLog', component: AuditLogScreen, access: 'viewAuditLog', path: 'audit-log' },
];

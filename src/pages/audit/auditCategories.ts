import { auditActions, type AuditAction } from '@vintem/domain';

import type { IconName } from '@/components/ui';

export const auditCategories = [
  'withdrawals',
  'bills',
  'sales',
  'devices',
  'members',
  'company',
  'integrations',
  'documents',
] as const;
export type AuditCategory = (typeof auditCategories)[number];

/** `prefixes` are the part of an action's name before the dot. */
const CATEGORY_DEFINITIONS: Record<AuditCategory, { icon: IconName; prefixes: string[] }> = {
  withdrawals: { icon: 'arrow-up-outline', prefixes: ['withdrawal'] },
  bills: { icon: 'barcode-outline', prefixes: ['bill'] },
  sales: { icon: 'receipt-outline', prefixes: ['sale', 'charge'] },
  devices: { icon: 'phone-portrait-outline', prefixes: ['device'] },
  members: { icon: 'people-outline', prefixes: ['member', 'invitation'] },
  company: { icon: 'storefront-outline', prefixes: ['company', 'unit'] },
  integrations: { icon: 'key-outline', prefixes: ['apiKey', 'webhook'] },
  documents: { icon: 'document-text-outline', prefixes: ['receipt', 'closing', 'export'] },
};

function isInCategory(action: AuditAction, category: AuditCategory): boolean {
  return CATEGORY_DEFINITIONS[category].prefixes.some((prefix) => action.startsWith(`${prefix}.`));
}

export function listCategoryActions(category: AuditCategory): AuditAction[] {
  return auditActions.filter((action) => isInCategory(action, category));
}

export function getCategoryIcon(category: AuditCategory): IconName {
  return CATEGORY_DEFINITIONS[category].icon;
}

export function getActionIcon(action: AuditAction): IconName {
  return getCategoryIcon(auditCategories.find((category) => isInCategory(action, category)) ?? 'company');
}

import { idSchema, type AuditEvent } from '@vintem/domain';
import type { TFunction } from 'i18next';

const NAMED_EXPORT_KINDS = ['statement', 'sales', 'receivables', 'reports'] as const;

export type AuditActor = Pick<AuditEvent, 'userId' | 'userName'>;

interface AuditTextOptions {
  t: TFunction;
  formatAmount: (cents: number) => string;
  formatDate: (date: string) => string;
}

export function formatAuditActor(t: TFunction, { userId, userName }: AuditActor): string {
  if (userId === null) return t('audit.actors.provider');
  if (userName === null) return t('audit.actors.deletedUser');
  // An API key's ID is a UUID, and a Firebase Authentication UID is not.
  return idSchema.safeParse(userId).success ? t('audit.actors.apiKey', { name: userName }) : userName;
}

/** The rest of the sentence that starts with the actor: "blocked the device Caixa 1". */
export function formatAuditAction(event: AuditEvent, options: AuditTextOptions): string {
  const { t, formatAmount } = options;
  const { action, targetLabel, amountCents, role } = event;
  const key = action === 'sale.refused' && targetLabel === null ? 'sale.refusedWithoutDevice' : action;

  return t(`audit.actions.${key}`, {
    target: formatTarget(event, options),
    amount: amountCents === null ? '' : formatAmount(amountCents),
    role: role === null ? '' : t(`audit.roles.${role}`),
  });
}

function formatTarget({ action, target, targetLabel }: AuditEvent, { t, formatDate }: AuditTextOptions): string {
  if (action === 'closing.shared') return formatDate(target);
  if (action === 'export.created') {
    return t(`audit.exports.${NAMED_EXPORT_KINDS.find((kind) => kind === target) ?? 'other'}`);
  }
  // Deleting an account clears the labels that held its name or e-mail address.
  return targetLabel ?? t('audit.deletedTarget');
}

import { auditActions, formatCents, languages, type AuditEvent, type Language } from '@vintem/domain';
import { expect, test } from 'vitest';

import { createDateFormat } from '@/lib/dateFormat';
import { createI18n } from '@/lib/i18n';

import { formatAuditAction, formatAuditActor } from './auditText';

function formatAction(overrides: Partial<AuditEvent>, language: Language = 'en'): string {
  const { t } = createI18n(language);
  const event: AuditEvent = {
    id: 'event',
    companyId: 'company',
    userId: 'user',
    userName: 'Ana Souza',
    action: 'device.blocked',
    target: '2027-01-08',
    targetLabel: 'Caixa 1',
    amountCents: 4290,
    role: 'manager',
    at: '2027-01-11T12:00:00.000Z',
    ...overrides,
  };
  const formatDate = createDateFormat(t, '2027-01-11').formatShortDate;
  return formatAuditAction(event, { t, formatAmount: formatCents, formatDate });
}

test.each([
  [{ userId: 'kT3xQ9mZr2Vb7LpA1sYw5NcE8HdF', userName: 'Ana Souza' }, 'Ana Souza'],
  [{ userId: 'kT3xQ9mZr2Vb7LpA1sYw5NcE8HdF', userName: null }, 'Deleted user'],
  [{ userId: '0b0e7c1c-5f0a-4c57-9d0e-3a1f6f1f2b9a', userName: 'ERP' }, 'API key “ERP”'],
  [{ userId: null, userName: null }, 'Payment service'],
])('names the actor %o', (actor, expected) => {
  expect(formatAuditActor(createI18n('en').t, actor)).toBe(expected);
});

test.each(languages)('every action has its own complete text in %s', (language) => {
  const texts = auditActions.map((action) => formatAction({ action }, language));

  expect(texts.filter((text) => /audit\.|{{/.test(text))).toEqual([]);
  expect(new Set(texts).size).toBe(auditActions.length);
});

test.each<[Partial<AuditEvent>, string]>([
  [{ action: 'sale.refused' }, 'refused a sale of R$ 42,90 on the device Caixa 1'],
  [{ action: 'sale.refused', targetLabel: null }, 'refused a sale of R$ 42,90'],
  [{ action: 'invitation.sent', targetLabel: 'dora@example.com' }, 'invited dora@example.com as a manager'],
  [{ action: 'member.removed', targetLabel: null }, 'removed a deleted user from the team'],
  [{ action: 'closing.shared', targetLabel: null }, 'shared the daily closing of Jan 8'],
  [{ action: 'export.created', target: 'statement', targetLabel: null }, 'exported the statement'],
  [{ action: 'export.created', target: 'unknown', targetLabel: null }, 'exported company data'],
])('describes %o', (event, expected) => {
  expect(formatAction(event)).toBe(expected);
});

import type { FeeRule } from '@vintem/domain';

const CREDIT_RATES_BP = [299, 349, 399, 479, 549, 619, 699, 779, 859, 939, 1019, 1099];

/** The table that the fake provider gives a company on approval. */
export const STANDARD_FEE_RULES: Omit<FeeRule, 'id'>[] = [
  ...CREDIT_RATES_BP.map((rateBp, index) => ({
    method: 'credit' as const,
    installments: index + 1,
    rateBp,
    fixedCents: 0,
  })),
  { method: 'debit', installments: 1, rateBp: 149, fixedCents: 0 },
  { method: 'pix', installments: 1, rateBp: 99, fixedCents: 0 },
  { method: 'slip', installments: 1, rateBp: 0, fixedCents: 349 },
  { method: 'transfer', installments: 1, rateBp: 0, fixedCents: 0 },
];

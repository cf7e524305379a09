import { expect, test } from 'vitest';
import { buildEmptyDraft, buildResubmissionDraft, getApplicationSchema } from './application';

const resubmissionDraft = buildResubmissionDraft({ id: 'company', legalName: 'Aurora Ltda', tradeName: 'Aurora' });

test('a new company requires every answer', () => {
  const draft = buildEmptyDraft('company');

  const { error } = getApplicationSchema(draft).safeParse(draft);

  expect(error?.issues.map((issue) => issue.message)).toEqual(['invalidTaxId', 'required', 'required', 'required']);
});

test('a resubmission outputs null for a blank tax ID and PIX key', () => {
  expect(getApplicationSchema(resubmissionDraft).parse(resubmissionDraft)).toEqual({
    taxId: null,
    legalName: 'Aurora Ltda',
    tradeName: 'Aurora',
    pixKey: null,
  });
});

test('a resubmission validates a corrected tax ID', () => {
  const draft = { ...resubmissionDraft, taxId: '12.ABC.345/01DE-36' };

  expect(getApplicationSchema(draft).safeParse(draft).error?.issues[0]?.message).toBe('invalidCnpj');
});

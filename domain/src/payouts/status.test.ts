import { expect, test } from 'vitest';
import { payoutStatuses } from './documents';
import { canChangePayoutStatus } from './status';

test.each([
  ['requested', ['processing', 'paid', 'failed']],
  ['processing', ['paid', 'failed']],
  ['paid', ['failed']],
  ['failed', []],
] as const)('a %s payout can become %j', (from, expectedStatuses) => {
  expect(payoutStatuses.filter((to) => canChangePayoutStatus(from, to))).toEqual(expectedStatuses);
});

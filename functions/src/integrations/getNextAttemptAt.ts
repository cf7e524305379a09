import type { WebhookDelivery } from '@vintem/domain';

const FIRST_DELAY_MS = 60_000;
const MAX_DELAY_MS = 6 * 3_600_000;
const RETRY_PERIOD_MS = 3 * 86_400_000;

/** After a failed attempt: the delay doubles, and the last attempt is at the end of the period. Null after that. */
export function getNextAttemptAt(
  delivery: Pick<WebhookDelivery, 'attemptCount' | 'createdAt'>,
  now: Date,
): string | null {
  const deadlineMs = Date.parse(delivery.createdAt) + RETRY_PERIOD_MS;
  if (now.getTime() >= deadlineMs) return null;
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (delivery.attemptCount - 1), MAX_DELAY_MS);
  return new Date(Math.min(now.getTime() + delayMs, deadlineMs)).toISOString();
}

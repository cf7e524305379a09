import { formatDecimalCents } from '@vintem/domain';

/** 50000 gives "50.000", grouped as amounts are in every language. */
export function formatCount(count: number): string {
  return formatDecimalCents(count * 100).slice(0, -',00'.length);
}

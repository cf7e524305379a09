import { assertIntegerInRange } from './assertIntegerInRange';

type FeeTerms = { rateBp: number; fixedCents: number };

// BigInt, because cents multiplied by basis points can exceed Number.MAX_SAFE_INTEGER.
const BP_SCALE = BigInt(10_000);
const HALF_BP_SCALE = BigInt(5_000);

/** Returns grossCents × rateBp / 10000, rounded half up, plus fixedCents. The result can exceed grossCents. */
export function computeFeeCents(grossCents: number, { rateBp, fixedCents }: FeeTerms): number {
  assertIntegerInRange('grossCents', grossCents, 0);
  assertIntegerInRange('rateBp', rateBp, 0, 10_000);
  assertIntegerInRange('fixedCents', fixedCents, 0);

  return Number((BigInt(grossCents) * BigInt(rateBp) + HALF_BP_SCALE) / BP_SCALE) + fixedCents;
}

/** Returns the smallest gross amount whose net amount is at least netCents. */
export function computeGrossForNetCents(netCents: number, { rateBp, fixedCents }: FeeTerms): number {
  assertIntegerInRange('netCents', netCents, 0);
  assertIntegerInRange('rateBp', rateBp, 0, 9_999);
  assertIntegerInRange('fixedCents', fixedCents, 0);

  const targetCents = netCents + fixedCents;
  if (targetCents === 0) return 0;

  // With half-up rounding, net >= netCents exactly when gross × (10000 − rateBp) > targetCents × 10000 − 5000.
  return Number((BigInt(targetCents) * BP_SCALE - HALF_BP_SCALE) / (BP_SCALE - BigInt(rateBp))) + 1;
}

import type { FeeChange } from '@vintem/domain';

export type FeeDirection = 'increased' | 'decreased' | 'changed' | 'added';

/** `changed` when the rate and the fixed part move in opposite directions, so the effect depends on the amount. */
export function getFeeDirection({ previous, current }: Pick<FeeChange, 'previous' | 'current'>): FeeDirection {
  if (previous === null) return 'added';
  const isAnyPartHigher = current.rateBp > previous.rateBp || current.fixedCents > previous.fixedCents;
  const isAnyPartLower = current.rateBp < previous.rateBp || current.fixedCents < previous.fixedCents;
  if (isAnyPartHigher === isAnyPartLower) return 'changed';
  return isAnyPartHigher ? 'increased' : 'decreased';
}

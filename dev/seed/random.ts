import { createHash } from 'node:crypto';

export interface Random {
  /** From `min` to `max`, inclusive. */
  getInteger: (min: number, max: number) => number;
  pickItem: <T>(items: readonly T[]) => T;
  getDigits: (length: number) => string;
}

/** The same seed gives the same sequence. */
export function createRandom(seed: string): Random {
  let callCount = 0;

  function getInteger(min: number, max: number): number {
    callCount += 1;
    return min + (createHash('sha256').update(`${seed}:${callCount}`).digest().readUIntBE(0, 6) % (max - min + 1));
  }

  return {
    getInteger,
    pickItem(items) {
      const item = items[getInteger(0, items.length - 1)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
    getDigits: (length) => Array.from({ length }, () => getInteger(0, 9)).join(''),
  };
}

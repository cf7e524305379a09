import { expect, test } from 'vitest';
import { serialSchema } from './operations';

test.each([' pb 0923184', 'S/N: PB0923184', 's/n pb0923184'])('reads the serial "%s" as PB0923184', (input) => {
  expect(serialSchema.parse(input)).toBe('PB0923184');
});

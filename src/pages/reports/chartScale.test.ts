import { expect, test } from 'vitest';

import { buildValueAxis, listLabelIndexes } from './chartScale';

test.each([
  [
    [310_000, 640_210],
    [0, 200_000, 400_000, 600_000],
  ],
  [
    [-250_000, 900_000],
    [0, 500_000],
  ],
  [
    [-90_000, -1],
    [-50_000, 0],
  ],
  [
    [0, 0],
    [0, 100],
  ],
])('the values %j have the ticks %j', (valuesCents, expected) => {
  expect(buildValueAxis(valuesCents).ticksCents).toEqual(expected);
});

test.each([
  [7, 10, [0, 1, 2, 3, 4, 5, 6]],
  [30, 6, [2, 7, 12, 17, 22, 27]],
  [12, 0, [5]],
])('%i points with at most %i labels label %j', (pointCount, maxLabelCount, expected) => {
  expect(listLabelIndexes(pointCount, maxLabelCount)).toEqual(expected);
});

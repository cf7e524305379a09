import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns the previous object, and its previous parts, for as long as they are deeply equal to `value`. */
export function useStableValue<Value>(value: Value): Value {
  const [previousValue, setPreviousValue] = useState(value);
  const stableValue = replaceEqualDeep(previousValue, value);
  if (stableValue !== previousValue) setPreviousValue(stableValue);
  return stableValue;
}

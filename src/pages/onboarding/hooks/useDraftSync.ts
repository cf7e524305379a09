import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';

/** Reports each change of a step's form, valid or not, so that a restart loses no typed text. */
export function useDraftSync<Values extends FieldValues>(
  subscribe: UseFormSubscribe<Values>,
  onChange: (values: Values) => void,
): void {
  const reportValues = useEffectEvent(onChange);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => reportValues(values) }),
    [subscribe],
  );
}

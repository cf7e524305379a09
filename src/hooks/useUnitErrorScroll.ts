import { useEffect, useRef, type RefObject } from 'react';
import type { FieldValues, FormState } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/**
 * Returns the `scrollViewRef` of a Screen whose form ends with a UnitChecklist. A checklist cannot take focus, so a
 * submission that fails only on `unitIds` scrolls to its error.
 */
export function useUnitErrorScroll<Values extends FieldValues>({
  errors,
  submitCount,
}: FormState<Values>): RefObject<KeyboardAwareScrollViewRef | null> {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isOnlyUnitError = 'unitIds' in errors && Object.keys(errors).length === 1;

  useEffect(() => {
    if (isOnlyUnitError) scrollViewRef.current?.scrollToEnd();
  }, [isOnlyUnitError, submitCount]);

  return scrollViewRef;
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';

/** While `onBack` is given, the iOS swipe and Android's back button call it instead of leaving the screen. */
export function useStepBack(onBack: (() => void) | undefined): void {
  const isEnabled = useIsFocused() && onBack !== undefined;
  useDiscardConfirmation(false, onBack);

  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  // On the root route, Android's back button dispatches no navigation action and would close the app.
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}

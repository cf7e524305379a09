import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';

/** The header's button and Android's back button dispatch GO_BACK; the iOS swipe dispatches POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Returns a sheet, to render in the screen, that asks before going back discards typed input. While `onPreviousStep`
 * is given, going back calls it instead. Leaving by `replace` or `popTo`, as after a save, never asks.
 */
export function useDiscardConfirmation(hasUnsavedInput: boolean, onPreviousStep?: () => void): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput || onPreviousStep !== undefined, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else if (onPreviousStep) onPreviousStep();
    else setBlockedAction(action);
  });

  function discardInput(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  if (blockedAction === null) return null;
  return (
    <ConfirmSheet
      isOpen
      onClose={() => setBlockedAction(null)}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      isDestructive
      onConfirm={() => discardInput(blockedAction)}
    />
  );
}

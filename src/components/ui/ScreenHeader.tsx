import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { TextSlot } from './Text';

export interface ScreenHeaderProps {
  /** `large` is for the tabs, `close` for results, and `none` omits the header. */
  header?: 'back' | 'large' | 'close' | 'none';
  /** Text, or an element such as the unit picker. */
  title?: ReactNode;
  headerActions?: ReactNode;
  /** Replaces `navigation.goBack` on the back or close button. */
  onBack?: () => void;
}

export function ScreenHeader({ header = 'back', title, headerActions, onBack }: ScreenHeaderProps): ReactElement {
  if (header === 'none') return <View className="h-3" />;

  return (
    <View className="min-h-[58px] flex-row items-center gap-2.5 px-5 py-1.5">
      {header === 'back' && (
        <View className="-ml-3 -mr-2.5">
          {onBack ? <ExitButton kind="back" onPress={onBack} /> : <GoBackButton kind="back" />}
        </View>
      )}
      <View className="flex-1">
        <TextSlot role="heading" variant={header === 'large' ? 'title' : 'heading'} numberOfLines={2}>
          {title}
        </TextSlot>
      </View>
      {headerActions}
      {header === 'close' && (onBack ? <ExitButton kind="close" onPress={onBack} /> : <GoBackButton kind="close" />)}
    </View>
  );
}

/** Separate from ExitButton so that a screen with `onBack` also renders outside a navigator. */
function GoBackButton({ kind }: { kind: 'back' | 'close' }): ReactElement {
  const navigation = useNavigation();
  return <ExitButton kind={kind} onPress={() => navigation.goBack()} />;
}

function ExitButton({ kind, onPress }: { kind: 'back' | 'close'; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  if (kind === 'close') return <IconButton icon="close" label={t('common.actions.close')} onPress={onPress} />;
  return (
    <IconButton icon="chevron-back" iconSize={26} variant="plain" label={t('common.actions.back')} onPress={onPress} />
  );
}

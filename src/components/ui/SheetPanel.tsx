import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { BackgroundContext } from './layout';
import { SlideIn } from './SlideIn';
import { Text } from './Text';

const BACKDROP_MIN_HEIGHT = 24;
const BOTTOM_PADDING = 12;

export interface SheetPanelProps {
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  title: string;
  /** Scrolls when it overflows, and is unmounted while the sheet is closed. */
  children?: ReactNode;
  /** Pinned below the content, above the keyboard. */
  footer?: ReactNode;
}

export function SheetPanel({ onClose, title, children, footer }: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <BackgroundContext value="surface">
      <View className="flex-1 bg-black/50" onAccessibilityEscape={onClose}>
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
          <View
            aria-hidden
            className="grow"
            style={{ minHeight: insets.top + BACKDROP_MIN_HEIGHT }}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <SlideIn offsetY={80} style={{ flexShrink: 1 }}>
            <View
              className="shrink rounded-t-sheet bg-surface"
              style={{ paddingBottom: insets.bottom + BOTTOM_PADDING }}
            >
              <View className="flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-3">
                <Text role="heading" variant="heading" numberOfLines={3} className="flex-1">
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  iconSize={22}
                  variant="plain"
                  tone="secondary"
                  label={t('common.actions.close')}
                  onPress={onClose}
                />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                className="grow-0"
                contentContainerClassName="gap-3.5 px-5 pb-2"
              >
                {children}
              </ScrollView>
              {footer ? <View className="gap-2.5 px-5 pt-2">{footer}</View> : null}
            </View>
          </SlideIn>
        </KeyboardAvoidingView>
      </View>
    </BackgroundContext>
  );
}

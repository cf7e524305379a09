import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  BACKGROUND_CLASS_NAMES,
  BackgroundContext,
  SCREEN_PADDING,
  useBottomInset,
  type BackgroundName,
} from './layout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useRefreshControl } from './useRefreshControl';

/** Keeps the focused field's error line visible above the footer. */
const FIELD_MESSAGE_CLEARANCE = 48;
const FOOTER_PADDING = 12;

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** `surface` is for forms and keypads. */
  background?: BackgroundName;
  /** Set to false when the content is a GroupedList, which scrolls itself. */
  isScrollable?: boolean;
  /** Pinned below the header, for a ChipBar, a SearchField or a StepProgress. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Lays out its children in a column with the screen padding and a gap of 14. A `grow` child takes the free height. */
export function Screen({
  children,
  background = 'background',
  isScrollable = true,
  toolbar,
  footer,
  onRefresh,
  scrollViewRef,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <BackgroundContext value={background}>
      <View
        className={clsx('flex-1', BACKGROUND_CLASS_NAMES[background])}
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <ScreenHeader {...headerProps} />
        {toolbar ? <View className="gap-2 px-5 pb-2.5">{toolbar}</View> : null}
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={(footer ? footerHeight : 0) + FIELD_MESSAGE_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={{ flexGrow: 1 }}
          >
            <View
              className="grow gap-3.5 px-5"
              style={{ paddingBottom: footer ? FOOTER_PADDING : bottomInset + SCREEN_PADDING }}
            >
              {children}
            </View>
          </KeyboardAwareScrollView>
        ) : (
          <View className="flex-1 gap-3.5 px-5">{children}</View>
        )}
        {footer ? (
          <KeyboardStickyView offset={{ opened: bottomInset }}>
            <View
              className={clsx('gap-2.5 px-5 pt-2', BACKGROUND_CLASS_NAMES[background])}
              style={{ paddingBottom: bottomInset + FOOTER_PADDING }}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </BackgroundContext>
  );
}

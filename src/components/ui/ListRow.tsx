import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { useIsCompactWidth, useIsLargeText } from './layout';
import { Text, TextSlot } from './Text';

interface ListRowProps {
  title: string;
  titleTone?: 'default' | 'negative';
  subtitle?: ReactNode;
  /** An IconCircle, or an Icon in a menu. */
  leading?: ReactNode;
  /** Text or elements, stacked and right-aligned: an Amount, a Badge. */
  trailing?: ReactNode;
  /** A control of its own, such as a Checkbox or a TextLink. It stays outside the row's press target. */
  control?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  titleTone,
  subtitle,
  leading,
  trailing,
  control,
  hasChevron = false,
  onPress,
  isDisabled = false,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isCompactMenuRow = useIsCompactWidth() && hasChevron && !subtitle;
  const isStacked = isLargeText || isCompactMenuRow;
  const rowClassName = clsx('min-h-[49px] flex-1 flex-row items-center gap-3 py-[11px] pl-4', !control && 'pr-4');

  const content = (
    <>
      {leading}
      <View className={clsx('flex-1', isStacked ? 'gap-1' : 'flex-row items-center gap-2')}>
        <View className={clsx('gap-0.5', !isStacked && 'flex-1')}>
          <Text
            weight={subtitle ? 'semibold' : 'medium'}
            tone={isDisabled ? 'secondary' : titleTone}
            numberOfLines={isLargeText ? 4 : 2}
          >
            {title}
          </Text>
          <TextSlot variant="caption" tone="secondary" numberOfLines={isLargeText ? 6 : 3}>
            {subtitle}
          </TextSlot>
        </View>
        {trailing ? (
          <View className={isStacked ? 'items-start gap-0.5' : 'max-w-[55%] items-end gap-px'}>
            <TextSlot variant="label" weight="regular" tone="secondary" numberOfLines={2}>
              {trailing}
            </TextSlot>
          </View>
        ) : null}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} tone="secondary" />}
    </>
  );

  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          disabled={isDisabled}
          onPress={() => onPress()}
          className={clsx(rowClassName, 'active:opacity-60')}
        >
          {content}
        </Pressable>
      ) : (
        <View className={rowClassName}>{content}</View>
      )}
      {control ? <View className="pl-2 pr-4">{control}</View> : null}
    </View>
  );
}

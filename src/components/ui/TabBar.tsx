import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export type TabIconName = 'home' | 'receipt' | 'wallet' | 'notifications' | 'grid' | 'pix';

const MIN_BOTTOM_PADDING = 6;

interface TabBarProps extends BottomTabBarProps {
  /** The icon of each route, by route name. The `pix` tab is raised. */
  icons: Record<string, TabIconName>;
}

/** Reads each screen's `title`, `tabBarBadge` and `tabBarAccessibilityLabel` options, and emits `tabPress`. */
export function TabBar({ state, descriptors, navigation, insets, icons }: TabBarProps): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const label = options?.title ?? route.name;
        const icon = icons[route.name];
        const isSelected = index === state.index;

        function openTab(): void {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={options?.tabBarAccessibilityLabel ?? label}
            aria-selected={isSelected}
            onPress={openTab}
            className="min-h-[54px] flex-1 items-center justify-end gap-1 pb-0.5 active:opacity-80"
          >
            {icon && <TabIcon name={icon} isSelected={isSelected} badge={options?.tabBarBadge} />}
            <Text
              variant="micro"
              weight={isSelected ? 'bold' : 'medium'}
              tone={isSelected ? 'primary' : 'secondary'}
              numberOfLines={1}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

interface TabIconProps {
  name: TabIconName;
  isSelected: boolean;
  badge: string | number | undefined;
}

function TabIcon({ name, isSelected, badge }: TabIconProps): ReactElement {
  if (name === 'pix') {
    return (
      <View className="-mt-[26px] h-[60px] w-[60px] items-center justify-center rounded-full border-4 border-surface bg-primary shadow-md">
        <Icon name="pix" size={26} tone="onPrimary" />
      </View>
    );
  }
  return (
    <View>
      <Icon name={isSelected ? name : `${name}-outline`} size={24} tone={isSelected ? 'primary' : 'secondary'} />
      {badge ? (
        <View className="absolute -top-1 left-3.5 w-10 flex-row">
          <View className="min-w-[18px] items-center rounded-full border-2 border-surface bg-negative px-1">
            <Text variant="micro" weight="bold" tone="onPrimary">
              {badge}
            </Text>
          </View>
        </View>
      ) : null}
    </View>
  );
}

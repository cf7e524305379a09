import { FlashList } from '@shopify/flash-list';
import { replaceEqualDeep } from '@tanstack/react-query';
import { clsx } from 'clsx';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import { SCREEN_PADDING, useBottomInset } from './layout';
import { buildListEntries, type ListEntry } from './listEntries';
import { RowDivider } from './RowGroup';
import { SectionHeader } from './SectionHeader';
import { SlideIn } from './SlideIn';
import { useRefreshControl } from './useRefreshControl';

/** Within this offset the list follows new rows; past it, the visible rows keep their position. */
const FOLLOW_NEW_ROWS_OFFSET = 24;

interface GroupedListProps<Item> {
  /** Sorted so that the items of a group are consecutive. */
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Must keep its identity between renders (module level or `useCallback`), or every row renders again. */
  renderItem: (item: Item) => ReactElement;
  /** Without it, all rows form one card with no header. */
  getGroupKey?: (item: Item) => string;
  getGroupTitle?: (groupKey: string) => string;
  /** Text or an element at the right of a group's title. */
  renderGroupSummary?: (groupKey: string) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown below the header when `items` is empty. */
  empty?: ReactNode;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
  onRefresh?: () => unknown;
}

/** A virtualized list for a Screen with `isScrollable={false}`. */
export function GroupedList<Item>({
  items,
  getKey,
  renderItem,
  getGroupKey,
  getGroupTitle,
  renderGroupSummary,
  header,
  footer,
  empty,
  onEndReached,
  isLoadingMore = false,
  onRefresh,
}: GroupedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const prependedKey = usePrependedKey(items.map(getKey));

  function renderEntry({ item: entry }: { item: ListEntry<Item> }): ReactElement {
    if (entry.type === 'header') {
      const title = getGroupTitle?.(entry.groupKey) ?? entry.groupKey;
      return (
        <View className="pb-3.5">
          <SectionHeader size="small" title={title} trailing={renderGroupSummary?.(entry.groupKey)} />
        </View>
      );
    }
    return (
      <MemoizedRow
        item={entry.item}
        isFirst={entry.isFirst}
        isLast={entry.isLast}
        isNew={entry.key === prependedKey}
        renderItem={renderItem}
      />
    );
  }

  return (
    <View className="-mx-5 flex-1">
      <FlashList
        data={buildListEntries(items, getKey, getGroupKey)}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: FOLLOW_NEW_ROWS_OFFSET }}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingTop: 1, paddingBottom: bottomInset }}
        ListHeaderComponent={header ? <View className="gap-3.5 pb-3.5">{header}</View> : null}
        ListEmptyComponent={<View>{empty}</View>}
        ListFooterComponent={
          <View className="gap-3.5 pb-2">
            {isLoadingMore && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />}
            {footer}
          </View>
        }
      />
    </View>
  );
}

/** Returns the key of the first row if it was inserted above the previous first row. */
function usePrependedKey(keys: string[]): string | undefined {
  const [firstKey] = keys;
  const [previous, setPrevious] = useState({ firstKey, isPrepended: false });
  if (previous.firstKey === firstKey) return previous.isPrepended ? firstKey : undefined;

  setPrevious({ firstKey, isPrepended: keys.some((key) => key === previous.firstKey) });
  return undefined;
}

interface RowProps<Item> {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
  isNew: boolean;
  renderItem: (item: Item) => ReactElement;
}

function Row<Item>({ item, isFirst, isLast, isNew, renderItem }: RowProps<Item>): ReactElement {
  return (
    <View className={clsx(isLast && 'pb-3.5')}>
      <View
        className={clsx(
          'overflow-hidden border-x border-border bg-surface',
          // FlashList ignores a one-point change in a row's height, so the top border must not add to it.
          isFirst && '-mt-px rounded-t-card border-t',
          // Rows overlap by one point, which covers FlashList's rounding of their heights.
          isLast ? 'rounded-b-card border-b' : '-mb-px pb-px',
        )}
      >
        {isNew ? <SlideIn offsetY={-24}>{renderItem(item)}</SlideIn> : renderItem(item)}
        {!isLast && <RowDivider />}
      </View>
    </View>
  );
}

// Props are compared by value because each snapshot creates new item objects. `memo` drops the type parameter.
const MemoizedRow = memo(Row, (previous, next) => replaceEqualDeep(previous, next) === previous) as typeof Row;

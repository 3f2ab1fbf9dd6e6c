import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, RefreshControl, View } from 'react-native';

import { useColors } from '@/lib/theme/useTheme';

import { FormScrollView } from './FormScrollView';
import { UnknownZoneNotice } from './UnknownZoneNotice';

export interface ScreenList<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** An item adds its own bottom margin. Item components are recycled, so they must not keep per-item state. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** Tells apart items of different layouts, such as section headers and rows. */
  getItemType?: (item: Item) => string;
  onEndReached?: () => void;
  footer?: ReactNode;
}

export interface ScreenBodyProps<Item> {
  /** Stacked with the standard padding and gap, above `list`. */
  children?: ReactNode;
  /** Virtualized rows. Pass it on every render, even while empty, or the header remounts. */
  list?: ScreenList<Item>;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

interface LayoutProps {
  /** Full-width content that scrolls away with the rest. */
  top: ReactNode;
  bottomInset: number;
  isRefreshOnHeader?: boolean;
}

/** The scrolling part of TabScreen and DetailScreen. */
export function ScreenBody<Item>({ children, list, onRefresh, top, ...layout }: ScreenBodyProps<Item> & LayoutProps) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    // An iOS number pad or multiline field has no key that closes the keyboard. Android has its back button.
    keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
    contentContainerStyle: { paddingBottom: 16 + layout.bottomInset },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
        tintColor={layout.isRefreshOnHeader ? colors.onHeader : colors.accent}
        style={{ zIndex: 1 }}
      />
    ),
  } as const;

  const content = (
    <>
      {top}
      <View className="gap-3 px-4 pt-4">
        <UnknownZoneNotice />
        {children}
        {/* Adds the gap above the list only when the children render something. */}
        {list && <View />}
      </View>
    </>
  );

  if (!list) return <FormScrollView {...scrollProps}>{content}</FormScrollView>;
  return (
    <FlashList
      {...scrollProps}
      data={list.items}
      keyExtractor={list.getKey}
      getItemType={list.getItemType}
      renderItem={({ item, index }) => <View className="px-4">{list.renderItem(item, index)}</View>}
      onEndReached={list.onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={content}
      ListFooterComponent={<View className="gap-3 px-4">{list.footer}</View>}
    />
  );
}

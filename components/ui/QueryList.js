import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { fixedColors } from '../../lib/theme';
import { EmptyState } from './EmptyState';
import { Entrance } from './Entrance';
import { QueryPlaceholder } from './QueryView';

const CONTENT_STYLE = { padding: 10 };
// By default FlashList scrolls to keep the old first row in view, which would hide a new one.
const SCROLL_ANCHORING = { disabled: true };

function getItemId(item) {
  return String(item.id);
}

/** A virtualized list for a Screen with `isScrollable={false}`. */
export function List({
  items,
  renderItem,
  getKey = getItemId,
  header,
  columnCount = 1,
  ...listProps
}) {
  return (
    <Entrance effect="fade" style={{ flex: 1 }}>
      <FlashList
        key={columnCount}
        data={items}
        numColumns={columnCount}
        keyExtractor={getKey}
        renderItem={({ item }) => (
          // The key keeps a row's state from moving to another item when its cell is recycled.
          <View key={getKey(item)} className="grow p-1.5">
            {renderItem(item)}
          </View>
        )}
        ListHeaderComponent={header ? <View className="gap-3 p-1.5">{header}</View> : null}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        {...listProps}
      />
    </Entrance>
  );
}

/** A List with a query's loading, error and paging states. `empty` holds EmptyState's props. */
export function QueryList({ query, items = query.data, empty, ...listProps }) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <List
      items={items ?? []}
      ListEmptyComponent={
        <View className="p-1.5">
          {items ? <EmptyState {...empty} /> : <QueryPlaceholder query={query} />}
        </View>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator aria-label="Loading more" color={fixedColors.accent} />
        ) : null
      }
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      onEndReachedThreshold={1}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      {...listProps}
    />
  );
}

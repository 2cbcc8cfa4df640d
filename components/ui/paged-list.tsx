import { FlashList } from "@shopify/flash-list";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { ScrollView, View } from "react-native";
import { flattenPages } from "@/lib/api/query-options";
import { QueryView, StaleDataNotice } from "./query-view";
import { ListSkeleton } from "./skeleton";

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
}

/** A virtualised list with every query state, paging and pull to refresh. It goes in a ListScreen. */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  emptyState,
  header,
}: PagedListProps<Item>): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = query.data ? flattenPages(query.data) : [];

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  if (items.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow gap-3 pb-4">
        {header}
        <QueryView query={query} skeleton={<ListSkeleton />}>
          {() => emptyState}
        </QueryView>
      </ScrollView>
    );
  }
  return (
    <>
      <StaleDataNotice query={query} />
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => <View className="pb-3">{renderItem(item)}</View>}
        ListHeaderComponent={header && <View className="gap-3 pb-3">{header}</View>}
        ListFooterComponent={query.isFetchingNextPage ? <ListSkeleton rowCount={1} /> : null}
        onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        // The default keeps the first visible row in place, which hides a new row above it.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
    </>
  );
}

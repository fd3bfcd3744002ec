import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { SIZE } from "@/constants/theme";
import { HeaderExtension } from "./Header";
import { layout, Stack } from "./layout";
import { Spinner } from "./States";
import { usePullToRefresh } from "./usePullToRefresh";

export interface Paging {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: (options: { cancelRefetch: false }) => Promise<unknown>;
  refetch: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  items: Item[];
  paging?: Paging;
  renderItem: (item: Item, index: number) => ReactElement;
  top?: ReactNode;
  empty: ReactElement;
  joinsHeader?: boolean;
}

/** A virtualised body that loads the next page near its end. */
export function PagedList<Item extends { id: string }>({
  items,
  paging,
  renderItem,
  top,
  empty,
  joinsHeader,
}: PagedListProps<Item>) {
  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => <View style={styles.item}>{renderItem(item, index)}</View>}
      ListHeaderComponent={
        <Stack style={[styles.item, !joinsHeader && styles.top]}>
          {joinsHeader && <HeaderExtension />}
          {top}
        </Stack>
      }
      ListEmptyComponent={<View style={layout.fill}>{empty}</View>}
      ListFooterComponent={paging?.isFetchingNextPage ? <Spinner /> : null}
      onEndReached={() =>
        paging?.hasNextPage && void paging.fetchNextPage({ cancelRefetch: false })
      }
      refreshControl={usePullToRefresh(paging?.refetch, joinsHeader)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 8 },
  item: { paddingHorizontal: SIZE.gutter, paddingBottom: 10 },
  top: { paddingTop: SIZE.gutter },
});

import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { SIZE } from "@/constants/theme";
import { Button } from "./Button";
import { HeaderExtension } from "./Header";
import { layout, Stack } from "./layout";
import { Spinner } from "./States";
import { Text } from "./Text";
import { usePullToRefresh } from "./usePullToRefresh";

export interface Paging {
  hasNextPage: boolean;
  isError: boolean;
  /** Not even the first page has come. */
  isLoadingError: boolean;
  fetchNextPage: (options: { cancelRefetch: false }) => Promise<unknown>;
  refetch: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  items: Item[];
  paging?: Paging;
  /** For a screen that shows more than the pages. */
  onRefresh?: () => Promise<unknown>;
  renderItem: (item: Item, index: number) => ReactElement;
  top?: ReactNode;
  empty: ReactElement;
  joinsHeader?: boolean;
}

/** A virtualized body that loads the next page near its end. */
export function PagedList<Item extends { id: string }>({
  items,
  paging,
  onRefresh = paging?.refetch,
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
      ListFooterComponent={paging && items.length > 0 ? <ListEnd paging={paging} /> : null}
      onEndReached={() => paging?.hasNextPage && !paging.isError && void loadMore(paging)}
      refreshControl={usePullToRefresh(onRefresh, joinsHeader)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const loadMore = (paging: Paging) =>
  paging.hasNextPage ? paging.fetchNextPage({ cancelRefetch: false }) : paging.refetch();

/** Keeps a list that goes on from looking as if it had ended. */
function ListEnd({ paging }: { paging: Paging }) {
  const { t } = useTranslation();
  if (!paging.hasNextPage && !paging.isLoadingError) return null;
  if (!paging.isError) return <Spinner />;
  return (
    <Stack gap={8} style={styles.item}>
      <Text variant="caption" color="quiet" centered>
        {t("history.restNotLoaded")}
      </Text>
      <Button
        variant="soft"
        icon="refresh"
        label={t("action.tryAgain")}
        onPress={() => loadMore(paging)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 8 },
  item: { paddingHorizontal: SIZE.gutter, paddingBottom: 10 },
  top: { paddingTop: SIZE.gutter },
});

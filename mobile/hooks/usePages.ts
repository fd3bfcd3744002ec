import type { Page } from "@onceover/core";
import { useInfiniteQuery } from "@tanstack/react-query";

/** A list that lives on the server alone. */
export function usePages<Item>(
  name: string,
  fetchPage: (cursor: string | null) => Promise<Page<Item>>,
) {
  const request = useInfiniteQuery({
    queryKey: [name],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
  return { items: request.data?.pages.flatMap(({ items }) => items) ?? [], request };
}

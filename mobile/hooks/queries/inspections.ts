import { infiniteQueryOptions, queryOptions } from "@tanstack/react-query";
import type { Services } from "@/services";
import type { ListQuery, PageStart } from "@/services/history";

export const inspectionListQuery = ({ history }: Services, query: ListQuery) =>
  infiniteQueryOptions({
    queryKey: ["inspections", query],
    queryFn: ({ pageParam }) => history.fetchPage(query, pageParam),
    initialPageParam: null as PageStart | null,
    getNextPageParam: ({ next }) => next,
  });

export const inspectionQuery = ({ history }: Services, id: string) =>
  queryOptions({ queryKey: ["inspection", id], queryFn: () => history.fetchOne(id) });

import type { Page } from "@onceover/core";
import { infiniteQueryOptions, queryOptions } from "@tanstack/react-query";
import type { Services } from "@/services";

const ASK_AGAIN_EVERY_MS = 5000;

export const teamQuery = ({ api }: Services, locationId: string) =>
  queryOptions({
    queryKey: ["team", locationId],
    queryFn: () => Promise.all([api.members(locationId), api.invites(locationId)]),
  });

/** While a request is pending it is asked after, so screens move on by themselves. */
export const ownRequestsQuery = ({ api, account }: Services) =>
  queryOptions({
    queryKey: ["ownRequests"],
    async queryFn() {
      const requests = await api.ownRequests();
      // After the list, so that an approval is never seen without the location that it made.
      await account.refresh();
      return requests;
    },
    refetchInterval: ({ state }) =>
      state.data?.some(({ status }) => status === "pending") ? ASK_AGAIN_EVERY_MS : false,
  });

export const operatorListQuery = <Item>(
  key: string[],
  fetchPage: (cursor: string | null) => Promise<Page<Item>>,
) =>
  infiniteQueryOptions({
    queryKey: ["operator", ...key],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });

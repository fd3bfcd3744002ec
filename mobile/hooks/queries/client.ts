import { MutationCache, QueryClient } from "@tanstack/react-query";

export function createQueryClient() {
  const client: QueryClient = new QueryClient({
    // A failed read shows the phone's own copy at once, so it is neither paused nor repeated.
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
    // A write is done once every list on screen shows it.
    mutationCache: new MutationCache({ onSuccess: () => client.invalidateQueries() }),
  });
  return client;
}

import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";

const ASK_AGAIN_EVERY_MS = 5000;

/** The user's location requests. While one is pending it is asked after, so screens move on by themselves. */
export function useOwnRequests() {
  const { api, account } = useServices();
  const request = useQuery({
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
  // A rejection is settled by any later request.
  const unsettled = request.data?.filter(
    ({ status }, index) => status === "pending" || (status === "rejected" && index === 0),
  );
  return { unsettled: unsettled ?? [], request };
}

import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";
import { ownRequestsQuery } from "./queries/accounts";

export function useOwnRequests() {
  const request = useQuery(ownRequestsQuery(useServices()));
  // A rejection is settled by any later request.
  const unsettled = request.data?.filter(
    ({ status }, index) => status === "pending" || (status === "rejected" && index === 0),
  );
  return { unsettled: unsettled ?? [], request };
}

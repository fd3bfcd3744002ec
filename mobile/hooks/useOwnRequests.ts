import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";
import { ownRequestsQuery } from "./queries/accounts";

export function useOwnRequests() {
  const request = useQuery(ownRequestsQuery(useServices()));
  const unsettled = request.data?.filter(
    ({ status, dismissed }) => status !== "approved" && !dismissed,
  );
  return { unsettled: unsettled ?? [], request };
}

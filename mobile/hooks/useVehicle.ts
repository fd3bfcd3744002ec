import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";
import { useLocation } from "./useSession";

/** What the phone knows of a car at once, then what the server says. */
export function useVehicle(mva: string) {
  const { fleet } = useServices();
  const car = { locationId: useLocation().id, mva };
  const { isSuccess, isFetching } = useQuery({
    queryKey: ["vehicle", car],
    queryFn: () => fleet.fetch(car),
    gcTime: 0,
  });
  return {
    known: fleet.getCached(car, { isOffline: !isSuccess || isFetching }),
    isAsking: isFetching,
  };
}

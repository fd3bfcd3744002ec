import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useServices } from "@/contexts/ServicesContext";
import { WAIT_FOR_SERVER_MS } from "@/services/walkAround";
import { vehicleQuery } from "./queries/vehicles";
import { useLocation } from "./useSession";

/** What the phone knows of a car at once, then what the server says. */
export function useVehicle(mva: string) {
  const services = useServices();
  const car = { locationId: useLocation().id, mva };
  // Coming back to a screen asks again.
  const request = useQuery({ ...vehicleQuery(services, car), enabled: useIsFocused() });
  const { isSuccess, isFetching } = request;
  const isOverdue = useHasLasted(isFetching, WAIT_FOR_SERVER_MS);
  useStore(services.stores.fleetParts);

  return {
    known: services.fleet.getCached(car, { isConfirmed: isSuccess && !isFetching }),
    isChecking: isFetching && !isOverdue,
    request,
  };
}

function useHasLasted(isOn: boolean, milliseconds: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasLasted(isOn), isOn ? milliseconds : 0);
    return () => clearTimeout(timer);
  }, [isOn, milliseconds]);
  return hasLasted;
}

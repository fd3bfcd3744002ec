import type { VehicleRef } from "@onceover/core";
import { queryOptions } from "@tanstack/react-query";
import type { Services } from "@/services";

export const vehicleQuery = ({ fleet }: Services, car: VehicleRef) =>
  queryOptions({ queryKey: ["vehicle", car], queryFn: () => fleet.fetch(car), gcTime: 0 });

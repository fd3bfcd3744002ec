import { useSession } from "./useSession";

/** A location's name, for a user who has several and so could be at the wrong one. */
export function useStoreName(locationId: string): string | undefined {
  const { locations } = useSession();
  return locations.length > 1 ? locations.find(({ id }) => id === locationId)?.name : undefined;
}

import type { Location } from "@onceover/core";
import { currentLocation, type LocationNotice, type SessionState } from "@/stores/session";

const without = <Item extends { id: string }>(items: Item[], others: { id: string }[]) =>
  items.filter(({ id }) => !others.some((other) => other.id === id));

export const noticesOf = (
  change: LocationNotice["change"],
  locations: Pick<Location, "id" | "name">[],
) => locations.map(({ id, name }) => ({ id, name, change }));

/** The phone stays at its location unless the user has lost it, and they are told what changed. */
export function withLocations(session: SessionState, locations: Location[]): Partial<SessionState> {
  const lost = without(session.locations, locations);
  const added = without(locations, session.locations);
  if (lost.length + added.length === 0) return { locations };

  const before = currentLocation(session);
  const chosenLocationId = before?.id ?? session.user?.currentLocationId ?? null;
  return {
    locations,
    chosenLocationId: currentLocation({ locations, chosenLocationId })?.id ?? null,
    notices: [
      ...without(session.notices, [...lost, ...added]),
      ...noticesOf("lost", lost),
      // A first location opens Home, which says enough.
      ...noticesOf("added", before ? added : []),
    ],
  };
}

export const withoutNotice = ({ notices }: SessionState, id: string) => ({
  notices: without(notices, [{ id }]),
});

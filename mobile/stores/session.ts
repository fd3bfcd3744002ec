import { idSchema, locationSchema, userSchema, type Location } from "@onceover/core";
import { z } from "zod";

export const sessionSchema = z.object({
  user: userSchema.nullable(),
  locations: z.array(locationSchema),
  /** This phone's own choice; the server's is only the default at sign-in. */
  chosenLocationId: idSchema.nullable(),
  clockCorrectionMs: z.number(),
});

export type SessionState = z.infer<typeof sessionSchema>;

export const SIGNED_OUT: SessionState = {
  user: null,
  locations: [],
  chosenLocationId: null,
  clockCorrectionMs: 0,
};

export const currentLocation = ({
  locations,
  chosenLocationId,
}: SessionState): Location | undefined =>
  locations.find(({ id }) => id === chosenLocationId) ?? locations[0];

export const isMemberOf = ({ user }: SessionState, locationId: string): boolean =>
  user?.locationIds.includes(locationId) ?? false;

export const serverNow = ({ clockCorrectionMs }: SessionState): Date =>
  new Date(Date.now() + clockCorrectionMs);

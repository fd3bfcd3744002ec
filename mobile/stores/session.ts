import {
  idSchema,
  lastingCorrection,
  locationSchema,
  orNull,
  userSchema,
  type Location,
} from "@onceover/core";
import { z } from "zod";

const locationNoticeSchema = locationSchema.pick({ id: true, name: true }).extend({
  change: z.enum(["added", "lost"]),
});

/** How much of a user's work is on this phone alone. */
const keptWorkSchema = z.object({ drafts: z.int(), unsent: z.int() });

export const sessionSchema = z.object({
  user: userSchema.nullable(),
  locations: z.array(locationSchema),
  /** This phone's own choice; the server's is only the default at sign-in. */
  chosenLocationId: idSchema.nullable(),
  clockCorrectionMs: z.number(),
  /** When that was measured, by the phone's clock. */
  clockCheckedAt: z.number().default(0),
  /** What has happened to the user's locations, until they dismiss it. */
  notices: z.array(locationNoticeSchema).default([]),
  /** Set when the server ended the last session, and not the user. */
  lapsed: orNull(keptWorkSchema),
});

export type LocationNotice = z.infer<typeof locationNoticeSchema>;
export type KeptWork = z.infer<typeof keptWorkSchema>;
export type SessionState = z.infer<typeof sessionSchema>;

export const SIGNED_OUT: SessionState = {
  user: null,
  locations: [],
  chosenLocationId: null,
  clockCorrectionMs: 0,
  clockCheckedAt: 0,
  notices: [],
  lapsed: null,
};

export const currentLocation = ({
  locations,
  chosenLocationId,
}: Pick<SessionState, "locations" | "chosenLocationId">): Location | undefined =>
  locations.find(({ id }) => id === chosenLocationId) ?? locations[0];

export const isMemberOf = ({ user }: SessionState, locationId: string): boolean =>
  user?.locationIds.includes(locationId) ?? false;

export const serverNow = ({ clockCorrectionMs, clockCheckedAt }: SessionState): Date =>
  new Date(Date.now() + lastingCorrection(clockCorrectionMs, clockCheckedAt, Date.now()));

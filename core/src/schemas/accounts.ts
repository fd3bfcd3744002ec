import { z } from "zod";
import { LIMITS } from "../limits";
import { compactCode } from "../mva";
import { emailSchema, idSchema, instantSchema, lineSchema, orNull, sha256Schema } from "./fields";

export const SIGN_IN_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 8;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Empty until a new user gives it. */
  displayName: z.string(),
  role: z.enum(["employee", "manager", "operator"]),
  locationIds: z.array(idSchema),
  currentLocationId: idSchema.nullable(),
  createdAt: instantSchema,
});

export const codeRequestSchema = z.object({ email: emailSchema });

export const verificationSchema = codeRequestSchema.extend({
  code: z
    .string("Enter the six digits")
    .overwrite(compactCode)
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), "Enter the six digits"),
});

export const sessionSchema = z.object({
  token: z.string(),
  user: userSchema,
  /** For a user with no location: the last one that they were removed from. */
  removedFrom: orNull(z.object({ id: idSchema, name: z.string() })),
});

export const revocationSchema = z.object({ tokenHash: sha256Schema });

export const displayNameSchema = lineSchema("Enter your name", LIMITS.nameLength);

export const profileChangeSchema = z.object({
  displayName: displayNameSchema.optional(),
  currentLocationId: idSchema.optional(),
});

export const memberSchema = userSchema.pick({
  id: true,
  email: true,
  displayName: true,
  role: true,
});

export const inviteSchema = z.object({
  code: z.string(),
  locationId: idSchema,
  role: z.literal("employee"),
  expiresAt: instantSchema,
  usedBy: idSchema.nullable(),
});

export const redemptionSchema = z.object({
  code: z
    .string("Enter the invite code")
    .overwrite(compactCode)
    .regex(
      new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
      `An invite code is ${INVITE_CODE_LENGTH} letters and digits`,
    ),
});

export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type ProfileChange = z.infer<typeof profileChangeSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Invite = z.infer<typeof inviteSchema>;

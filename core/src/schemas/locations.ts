import { z } from "zod";
import { LIMITS } from "../limits";
import { memberSchema } from "./accounts";
import { pageQuerySchema } from "./envelopes";
import {
  emailSchema,
  idSchema,
  instantSchema,
  lineSchema,
  orNull,
  phoneSchema,
  textSchema,
} from "./fields";

const contactSchema = memberSchema.pick({ displayName: true, email: true });

export const companySchema = z.object({
  id: idSchema,
  name: z.string(),
  phone: z.string(),
  address: z.string(),
  /** The API path of the logo. It changes whenever the logo does. */
  logoPath: z.string().nullable(),
  ownerId: idSchema,
});

export const locationSchema = z.object({
  id: idSchema,
  name: z.string(),
  companyId: idSchema,
  address: z.string(),
  phone: z.string(),
  status: z.enum(["pending", "active", "rejected", "suspended"]),
  trialEndsAt: instantSchema.nullable(),
  memberCount: z.int(),
  createdBy: idSchema,
  company: companySchema,
  /** The manager who was named last. */
  manager: contactSchema.nullable(),
  managers: z.array(memberSchema.omit({ role: true })).default([]),
  /** Where to ask about the trial or a suspension. */
  supportEmail: orNull(z.string()),
});

export const locationQuerySchema = pageQuerySchema.extend({
  q: textSchema(LIMITS.searchLength).optional(),
});

export const storeDetailsSchema = z.object({
  name: lineSchema("Enter the store name", LIMITS.nameLength),
  companyName: lineSchema("Enter the company name", LIMITS.nameLength),
  address: lineSchema("Enter the address", LIMITS.addressLength),
  phone: phoneSchema,
});

export const locationDetailsSchema = storeDetailsSchema.omit({ companyName: true });

export const companyDetailsSchema = storeDetailsSchema.omit({ name: true });

/** `name` stands for the company's name when `companyName` is absent. */
export const companyChangeSchema = storeDetailsSchema.partial().extend({
  // A multipart form sends its booleans as text.
  removeLogo: z.union([z.boolean(), z.stringbool()]).optional(),
});

export const newLocationRequestSchema = storeDetailsSchema.extend({
  /** The requester's own earlier request, whose logo this one keeps unless it brings another. */
  logoFromRequestId: idSchema.nullish(),
  /** The rejected request that this one corrects, and so dismisses. */
  replacesId: idSchema.nullish(),
  /** The requester's own company, in case it has been renamed since they read its name. */
  companyId: idSchema.nullish(),
});

export const locationRequestSchema = z.object({
  id: idSchema,
  requesterId: idSchema,
  requester: contactSchema,
  name: z.string(),
  companyName: z.string(),
  address: z.string(),
  phone: z.string(),
  /** The API path of the logo, for the requester and the operator. */
  logoPath: z.string().nullable(),
  status: z.enum(["pending", "approved", "rejected"]),
  reason: z.string().nullable(),
  /** Whether the requester is done with a rejection. */
  dismissed: z.boolean().default(false),
  createdAt: instantSchema,
});

export const locationRequestQuerySchema = pageQuerySchema.extend({
  status: locationRequestSchema.shape.status.optional(),
});

export const approvalSchema = z.object({ trialEndsAt: instantSchema });

export const rejectionSchema = z.object({
  reason: textSchema(LIMITS.noteLength).min(1, "Give the reason"),
});

export const newLocationSchema = storeDetailsSchema.extend({
  managerEmail: emailSchema,
  trialEndsAt: instantSchema,
});

/** A manager may change the details, and only an operator the rest. */
export const locationChangeSchema = locationDetailsSchema.partial().extend({
  trialEndsAt: instantSchema.nullable().optional(),
  status: z.enum(["active", "suspended"]).optional(),
  managerEmail: emailSchema.optional(),
});

const bare = (text: string) =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]|[\p{P}\s]/gu, "")
    .toLowerCase();

/** "O’Neil Rentals, Inc." and "o'neil rentals inc" are one company. */
export const readsAlike = (a: string, b: string): boolean => bare(a) === bare(b);

export type Company = z.infer<typeof companySchema>;
export type CompanyDetails = z.infer<typeof companyDetailsSchema>;
export type CompanyChange = z.infer<typeof companyChangeSchema>;
export type Location = z.infer<typeof locationSchema>;
export type LocationChange = z.infer<typeof locationChangeSchema>;
export type LocationQuery = z.infer<typeof locationQuerySchema>;
export type LocationRequest = z.infer<typeof locationRequestSchema>;
export type LocationRequestQuery = z.infer<typeof locationRequestQuerySchema>;
export type NewLocationRequest = z.infer<typeof newLocationRequestSchema>;
export type NewLocation = z.infer<typeof newLocationSchema>;
export type StoreDetails = z.infer<typeof storeDetailsSchema>;

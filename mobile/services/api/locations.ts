import {
  companySchema,
  locationRequestSchema,
  locationSchema,
  pageOf,
  type CompanyChange,
  type LocationChange,
  type StoreDetails,
} from "@onceover/core";
import { authorization, type Send } from "./client";
import { everyPage, FILE_TIMEOUT_MS, fileMarked, formOf } from "./shapes";

export const locationCalls = (send: Send) => ({
  ownLocations: (token: string) =>
    everyPage(send, locationSchema, "/locations", authorization(token)),
  ownRequests: () => everyPage(send, locationRequestSchema, "/location-requests"),
  requestLocation: (fields: StoreDetails & { logo?: Blob; logoFromRequestId?: string }) =>
    send(locationRequestSchema, {
      method: "post",
      url: "/location-requests",
      data: formOf(fields),
      timeout: FILE_TIMEOUT_MS,
    }),

  changeCompany: (id: string, fields: CompanyChange & { logo?: Blob }) =>
    send(companySchema, {
      method: "patch",
      url: `/companies/${id}`,
      data: formOf(fields),
      timeout: FILE_TIMEOUT_MS,
    }),
  downloadLogo: (url: string) => send(fileMarked("PNG"), { url, responseType: "arraybuffer" }),

  pendingRequests: (cursor: string | null) =>
    send(pageOf(locationRequestSchema), {
      url: "/location-requests",
      params: { status: "pending", cursor },
    }),
  approveRequest: (id: string, trialEndsAt: string) =>
    send(locationSchema, {
      method: "post",
      url: `/operator/requests/${id}/approve`,
      data: { trialEndsAt },
    }),
  rejectRequest: (id: string, reason: string) =>
    send(locationRequestSchema, {
      method: "post",
      url: `/operator/requests/${id}/reject`,
      data: { reason },
    }),
  allLocations: (cursor: string | null) =>
    send(pageOf(locationSchema), { url: "/locations", params: { cursor } }),
  changeLocation: (id: string, data: LocationChange) =>
    send(locationSchema, { method: "patch", url: `/locations/${id}`, data }),
});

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
import { everyPage, FILE_TIMEOUT_MS, fileMarked, formOf, noContent } from "./shapes";

type RequestForm = StoreDetails & {
  logo?: Blob;
  logoFromRequestId?: string;
  replacesId?: string;
  companyId?: string;
};

export const locationCalls = (send: Send) => ({
  ownLocations: (token: string) =>
    everyPage(send, locationSchema, "/locations", authorization(token)),
  ownRequests: () => everyPage(send, locationRequestSchema, "/location-requests"),
  requestLocation: (fields: RequestForm) =>
    send(locationRequestSchema, {
      method: "post",
      url: "/location-requests",
      data: formOf(fields),
      timeout: FILE_TIMEOUT_MS,
    }),
  dismissRequest: (id: string) =>
    send(noContent, { method: "post", url: `/location-requests/${id}/dismiss` }),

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
  searchLocations: (q: string, cursor: string | null) =>
    send(pageOf(locationSchema), { url: "/locations", params: { q, cursor } }),
  changeLocation: (id: string, data: LocationChange) =>
    send(locationSchema, { method: "patch", url: `/locations/${id}`, data }),
});

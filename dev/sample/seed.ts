import {
  summarizeVehicle,
  unseenVehicle,
  type Invite,
  type Location,
  type LocationRequest,
  type Session,
} from "@onceover/core";
import axios, { type AxiosInstance } from "axios";
import { addHours } from "date-fns";
import sharp from "sharp";
import type { DevServer } from "../server/devServer";
import { sampleInspection } from "./inspection";
import { LOGINS } from "./logins";
import { sampleReport, type PhotographedRecord } from "./report";
import { SAMPLE_LOGO_SVG } from "./scenes";
import { WEEK } from "./week";

const STORE = {
  name: "Harbor Street",
  companyName: "Bayline Rentals",
  address: "410 Harbor Street, San Diego",
  phone: "(619) 555-0142",
};
const LETTERHEAD = {
  companyName: STORE.companyName,
  companyAddress: STORE.address,
  companyPhone: STORE.phone,
  locationName: STORE.name,
  locationAddress: STORE.address,
  locationPhone: STORE.phone,
  logoPath: null,
};

const fileOf = (bytes: Uint8Array) => new Blob([new Uint8Array(bytes)]);

async function signIn(server: DevServer, email: string, displayName: string) {
  const api = axios.create({ baseURL: server.url, adapter: "fetch", env: { FormData } });
  await api.post("/auth/code", { email });
  const { data: session } = await api.post<Session>("/auth/verify", {
    email,
    code: server.takeCode(email),
  });
  api.defaults.headers.Authorization = `Bearer ${session.token}`;
  await api.patch("/me", { displayName });
  return { api, createdBy: session.user.id, inspectorName: displayName };
}

async function openStore(server: DevServer, logo: Buffer) {
  const operator = await signIn(server, LOGINS.operator, "Sample Operator");
  const manager = await signIn(server, LOGINS.manager, "Sam Rivera");
  const employee = await signIn(server, LOGINS.employee, "Jo Okafor");

  const { data: request } = await manager.api.postForm<LocationRequest>("/location-requests", {
    ...STORE,
    logo: fileOf(logo),
  });
  const trialEndsAt = addHours(new Date(), 14 * 24);
  const { data: location } = await operator.api.post<Location>(
    `/operator/requests/${request.id}/approve`,
    { trialEndsAt },
  );
  const { data: invite } = await manager.api.post<Invite>(`/locations/${location.id}/invites`);
  await employee.api.post("/invites/redeem", invite);
  return { locationId: location.id, manager, employee };
}

async function upload(api: AxiosInstance, { record, photos }: PhotographedRecord, pdf: Buffer) {
  await api.post("/inspections", record);
  for (const { id, step, bytes } of [...photos, { id: record.id, step: "report", bytes: pdf }])
    await api.postForm(`/inspections/${record.id}/files`, {
      photoId: id,
      step,
      file: fileOf(bytes),
    });
}

/** Opens a store with a team and a week of inspections, through the API as phones would. */
export async function seed(server: DevServer) {
  const logo = await sharp(Buffer.from(SAMPLE_LOGO_SVG)).png().toBuffer();
  const { locationId, manager, employee } = await openStore(server, logo);

  for (const { barcode: mva, paint, visits } of WEEK) {
    let vehicle = unseenVehicle({ locationId, mva });
    const earlier: PhotographedRecord[] = [];
    for (const visit of visits) {
      const { api, ...inspector } = visit.kind === "checkout" ? employee : manager;
      const inspection = await sampleInspection(vehicle, paint, { ...visit, ...inspector });
      const report = await sampleReport(inspection, earlier, { ...LETTERHEAD, logo });
      await upload(api, inspection, await server.print(report));

      const orderedAt = new Date(inspection.record.completedAt).toISOString();
      vehicle = summarizeVehicle(vehicle, [{ ...inspection.record, orderedAt }]);
      earlier.push(inspection);
    }
  }
}

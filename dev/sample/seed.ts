import type { InspectionRecord, Invite, Location, LocationRequest, Session } from "@onceover/core";
import axios from "axios";
import { addHours } from "date-fns";
import sharp from "sharp";
import { reportHtml } from "@/services/report/document";
import { dataUri } from "@/services/report/html";
import type { DevServer } from "../server/devServer";
import { reportFonts, sampleInspection } from "./inspection";
import { LOGINS } from "./logins";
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

/** Opens a store with a team and a week of inspections, through the API as phones would. */
export async function seed(server: DevServer) {
  const logo = await sharp(Buffer.from(SAMPLE_LOGO_SVG)).png().toBuffer();
  const stationery = {
    letterhead: LETTERHEAD,
    logo: dataUri("image/png", logo.toString("base64")),
    fonts: await reportFonts(),
  };
  const { locationId, manager, employee } = await openStore(server, logo);

  for (const { mva, paint, visits } of WEEK) {
    let previous: InspectionRecord | undefined;
    for (const visit of visits) {
      const { api, ...inspector } = visit.kind === "checkout" ? employee : manager;
      const { record, photos } = await sampleInspection(
        { mva, locationId, ...inspector },
        paint,
        visit,
        previous,
      );
      const embedded = photos.map(
        ({ id, bytes }) => [id, dataUri("image/jpeg", bytes.toString("base64"))] as const,
      );
      const pdf = await server.print(
        reportHtml({ ...stationery, record, photos: Object.fromEntries(embedded) }),
      );

      await api.post("/inspections", record);
      for (const { id, step, bytes } of [
        ...photos,
        { id: record.id, step: "report", bytes: pdf },
      ]) {
        await api.postForm(`/inspections/${record.id}/files`, {
          photoId: id,
          step,
          file: fileOf(bytes),
        });
      }
      previous = record;
    }
  }
}

import { randomUUID } from "node:crypto";
import { STEP_IDS, type Damage, type InspectionKind, type PhotoStep } from "@onceover/core";
import { withPin, type CapturePurpose } from "@/services/walkAround";
import type { Draft } from "@/stores/draft";
import { currentLocation } from "@/stores/session";
import type { Reachable } from "../../../backend/test/support";
import type { Phone } from "./phone";
import { photograph } from "./pictures";

// What an inspector does, in the calls that the screens make for it.

export async function signInOn({ app }: Phone, server: Reachable, { email }: { email: string }) {
  await app.api.requestCode(email);
  await app.account.signIn(email, await server.codeFor(email));
  await app.refresh();
}

export const locationOf = ({ app }: Phone) => currentLocation(app.stores.session.getState());

export const latest = ({ app }: Phone, { id }: { id: string }) => app.stores.drafts.get(id);

export const getCached = (phone: Phone, mva = "A12345") =>
  phone.app.fleet.getCached({ locationId: locationOf(phone).id, mva });

export const start = (phone: Phone, mva = "A12345", kind: InspectionKind = "checkout") =>
  phone.app.walkAround.start(locationOf(phone), kind, getCached(phone, mva));

type ShotOptions = Partial<CapturePurpose> & { bytes?: Buffer; words?: string[]; takenAt?: Date };

/** Comes back when the step would advance, which is before the photo is stamped. */
export async function pressShutter(
  phone: Phone,
  draft: Draft,
  step: PhotoStep,
  { bytes, words, takenAt = new Date(), ...purpose }: ShotOptions = {},
) {
  const uri = phone.disk.temporary(bytes ?? (await photograph({ words })));
  await phone.app.walkAround.saveCapture(draft, { ...purpose, step }, { uri, takenAt });
}

/** Takes a photo, and gives it once it is stamped. */
export async function shoot(phone: Phone, draft: Draft, step: PhotoStep, options?: ShotOptions) {
  await pressShutter(phone, draft, step, options);
  await phone.app.walkAround.processPending(draft.id);
  return latest(phone, draft).photos.findLast((photo) => photo.step === step);
}

export async function pin(phone: Phone, draft: Draft, photoId: string, more?: Partial<Damage>) {
  const place = { id: randomUUID(), photoId, x: 0.25, y: 0.75 };
  const damage = { ...place, type: "dent", isNew: false, note: null, closeUpPhotoId: null };
  await phone.app.walkAround.edit(draft.id, withPin({ ...damage, ...more } as Damage));
  return damage;
}

/** Enters the readings, taps Finish, and gives the frozen record. */
export async function finish(phone: Phone, draft: Draft, mileage?: number | null) {
  const typed = mileage !== undefined && { mileage, mileageSource: "manual" as const };
  await phone.app.walkAround.edit(draft.id, { fuel: "3/4", ...typed });
  await phone.app.walkAround.finish(draft.id);
  return phone.app.stores.unsent.get(draft.id).record;
}

/** A whole walk-around, long enough for the server's answer on the previous mileage to come. */
export async function inspect(
  phone: Phone,
  { mva = "A12345", mileage = 48213, photos = 1, kind = "checkout" as InspectionKind } = {},
) {
  const draft = await start(phone, mva, kind);
  await phone.app.walkAround.confirmPrevious(draft).catch(() => {});
  for (const step of STEP_IDS.slice(0, photos)) await pressShutter(phone, draft, step);
  return finish(phone, draft, mileage);
}

export async function inspectAndUpload(phone: Phone, options?: Parameters<typeof inspect>[1]) {
  const record = await inspect(phone, options);
  await phone.app.uploads.flush();
  return record;
}

import type { Inspection, InspectionRecord } from "@onceover/core";
import type { AuthenticatedContext } from "../context";
import type { ContentRow, Transaction } from "../models";
import { problems } from "../problems";
import { requireMember } from "./access";
import { findInspection, presentInspection, recordOf } from "./inspections";
import { changeHistory, searchColumnsOf } from "./vehicleHistory";

/** Takes a finished inspection, once. An ended trial or a suspension never refuses one. */
export function receiveRecord(
  context: AuthenticatedContext,
  record: InspectionRecord,
  clockCorrectionMs: number,
): Promise<Inspection> {
  const { models, clock, caller } = context;
  requireMember(caller, record.locationId);

  return models.transaction(async (tx) => {
    await tx.lock(record.id);
    const known = await tx.inspections.find(record.id);
    if (!known) await addRecord(context, tx, record, clockCorrectionMs);
    else if (known.locationId !== record.locationId) throw problems.recordChanged();
    else if (known.content) await receiveAgain(tx, known.content, record, clock());
    return presentInspection(await findInspection({ models: tx, caller }, record.id));
  });
}

async function addRecord(
  { clock, caller }: AuthenticatedContext,
  tx: Transaction,
  record: InspectionRecord,
  clockCorrectionMs: number,
) {
  const { id, locationId, mva, completedAt, mileage, previousMileage, previousMileageAt } = record;
  const inspectorName = await inspectorNameOf(tx, record);
  const now = clock();
  const readings = { completedAt, mileage, previousMileage, previousMileageAt };
  const arrival = { receivedAt: now, clockCorrectionMs, orderedAt: now, deletedAt: null };

  await changeHistory(tx, record, now, () =>
    tx.inspections.add(
      { id, locationId, mva, ...readings, ...arrival, ...searchColumnsOf(record) },
      { id, record, inspectorName, sentBy: caller.id, files: {}, mileageVoid: null, revised: null },
    ),
  );
}

async function inspectorNameOf(
  tx: Transaction,
  { locationId, createdBy, inspectorName }: InspectionRecord,
) {
  const member = await tx.memberships.findPresentOrPast(locationId, createdBy);
  if (member) return inspectorName || member.displayName;
  // A restore forgets the accounts made since its backup, and their work must not be lost too.
  if (inspectorName && !(await tx.users.find(createdBy))) return inspectorName;
  const message = "The inspector has never been on this location's team";
  throw problems.invalidInput({ path: "createdBy", message });
}

/** Keeps the fields that the server did not know when it stored the first copy. */
async function receiveAgain(
  tx: Transaction,
  stored: ContentRow,
  record: InspectionRecord,
  now: Date,
) {
  if (!isPartOf(stored.record, record)) throw problems.recordChanged();
  if (isPartOf(record, recordOf(stored))) return;
  await changeHistory(tx, record, now, () => tx.inspections.updateContent(record.id, { record }));
}

/** Whether two JSON values are the same, but for keys that only `whole` has. */
function isPartOf(part: unknown, whole: unknown): boolean {
  if (!(part instanceof Object && whole instanceof Object)) return part === whole;
  // An array's own keys include its length.
  return Reflect.ownKeys(part).every((key) =>
    isPartOf(Reflect.get(part, key), Reflect.get(whole, key)),
  );
}

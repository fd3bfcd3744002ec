import { recordSchema, vehicleId, type Inspection, type InspectionRecord } from "@onceover/core";
import type { Call } from "../context";
import type { ContentRow, InspectionRow, Transaction } from "../models";
import { problems } from "../problems";
import { requireMember } from "./access";
import { orderHistory } from "./historyOrder";
import { presentInspection } from "./inspections";
import { refreshVehicle } from "./vehicles";

type Arrival = Pick<InspectionRow, "receivedAt" | "clockCorrectionMs">;

/** Takes a finished inspection, once. An ended trial or a suspension never refuses one. */
export function receiveRecord(
  { models, clock, caller }: Call,
  record: InspectionRecord,
  clockCorrectionMs: number,
): Promise<Inspection> {
  const { id, locationId, createdBy } = record;
  requireMember(caller, locationId);
  const arrival = { receivedAt: clock(), clockCorrectionMs };

  return models.transaction(async (tx) => {
    await tx.lock(id);
    const known = await tx.inspections.find(id);
    if (known) {
      const { content, orderedAt } = known;
      if (!content && known.locationId === locationId) throw problems.inspectionDeleted();
      if (!content || !isSameRecord(content.record, record)) throw problems.recordChanged();
      return presentInspection({ content, orderedAt });
    }

    const inspector = await tx.memberships.findPresentOrPast(locationId, createdBy);
    if (!inspector) {
      const message = "The inspector has never been on this location's team";
      throw problems.invalidInput({ path: "createdBy", message });
    }
    const inspectorName = record.inspectorName || inspector.displayName;
    const content = { id, record, inspectorName, sentBy: caller.id, files: {} };
    return presentInspection({ content, orderedAt: await addToHistory(tx, content, arrival) });
  });
}

// Parsing again fills in any field that the schema has gained since the first copy was stored.
const isSameRecord = (stored: InspectionRecord, sent: InspectionRecord) =>
  JSON.stringify(recordSchema.parse(stored)) === JSON.stringify(sent);

/** Stores an inspection, moves any that its arrival puts elsewhere, and gives its own place. */
async function addToHistory(tx: Transaction, content: ContentRow, arrival: Arrival) {
  const { id, locationId, mva, completedAt, mileage, previousMileage, previousMileageAt } =
    content.record;
  const readings = { completedAt, mileage, previousMileage, previousMileageAt };
  let orderedAt = arrival.receivedAt;
  const arrived = { id, locationId, mva, ...readings, ...arrival, orderedAt, deletedAt: null };

  await tx.lock(vehicleId(locationId, mva));
  const before = await tx.inspections.historyOf(locationId, mva);
  const placesBefore = new Map(before.map((row) => [row.id, row.orderedAt.getTime()]));
  const history = orderHistory([...before, arrived]);
  for (const row of history) {
    if (row.id === id) {
      orderedAt = row.orderedAt;
      await tx.inspections.add(row, content);
    } else if (row.orderedAt.getTime() !== placesBefore.get(row.id)) {
      await tx.inspections.move(row.id, row.orderedAt);
    }
  }
  await refreshVehicle(tx, { locationId, mva }, history, arrival.receivedAt);
  return orderedAt;
}

import { recordSchema, vehicleId, type Inspection, type InspectionRecord } from "@onceover/core";
import { isEqual } from "date-fns";
import type { AuthenticatedContext } from "../context";
import type { ContentRow, InspectionRow, Transaction } from "../models";
import { problems } from "../problems";
import { requireMember } from "./access";
import { orderHistory } from "./historyOrder";
import { presentInspection } from "./inspections";
import { refreshVehicle } from "./vehicles";

type Arrival = Pick<InspectionRow, "receivedAt" | "clockCorrectionMs">;

/** Takes a finished inspection, once. An ended trial or a suspension never refuses one. */
export function receiveRecord(
  { models, clock, caller }: AuthenticatedContext,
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
    const orderedAt = await addToHistory(tx, rowOf(record, arrival), content);
    return presentInspection({ content, orderedAt });
  });
}

// Parsing again fills in any field that the schema has gained since the first copy was stored.
const isSameRecord = (stored: InspectionRecord, sent: InspectionRecord) =>
  JSON.stringify(recordSchema.parse(stored)) === JSON.stringify(sent);

function rowOf(record: InspectionRecord, arrival: Arrival): InspectionRow {
  const { id, locationId, mva, completedAt, mileage, previousMileage, previousMileageAt } = record;
  const readings = { completedAt, mileage, previousMileage, previousMileageAt };
  const place = { orderedAt: arrival.receivedAt, deletedAt: null };
  return { id, locationId, mva, ...readings, ...arrival, ...place };
}

/** Stores an inspection, moves any that its arrival puts elsewhere, and gives its own place. */
async function addToHistory(tx: Transaction, arrived: InspectionRow, content: ContentRow) {
  const { locationId, mva, receivedAt } = arrived;
  await tx.lock(vehicleId(locationId, mva));
  const earlier = await tx.inspections.historyOf(locationId, mva);
  const history = [...earlier, arrived];
  const placed = orderHistory(history);

  await tx.inspections.add(placed(arrived), content);
  for (const row of earlier) {
    const { orderedAt } = placed(row);
    if (!isEqual(orderedAt, row.orderedAt)) await tx.inspections.move(row.id, orderedAt);
  }
  await refreshVehicle(tx, arrived, history.map(placed), receivedAt);
  return placed(arrived).orderedAt;
}

import pLimit from "p-limit";
import type { Stores } from "@/stores";
import type { Account } from "../account";
import { ApiError, isRefusal } from "../api";
import type { InspectionRef } from "../paths";

// iOS opens four connections to a host; the fourth is for new records and the screen in hand.
const FILES_AT_ONCE = 3;

// Made once, since with no signal it is thrown for each of hundreds of inspections at every try.
const NOT_SENT = new ApiError();

export type Lane = <Result>(
  inspection: InspectionRef,
  work: () => Promise<Result>,
) => Promise<Result>;
export type Lanes = ReturnType<typeof createLanes>;

// A Wi-Fi portal turns down everything, and so does the server to someone who has left the team.
const isAboutTheRequest = (error: unknown) =>
  isRefusal(error) && error.problem !== null && error.problem.code !== "not_found";

/** Uploads take turns in these. While the server is out of reach, each turn fails at once. */
export function createLanes({ hasAccessTo }: Stores, account: Account) {
  let isOutOfReach = false;

  function requireWayTo({ locationId }: InspectionRef) {
    if (isOutOfReach || !hasAccessTo(locationId)) throw NOT_SENT;
  }

  function lane(width: number): Lane {
    const serially = pLimit(width);
    return (inspection, work) =>
      serially(() => {
        requireWayTo(inspection);
        return work();
      });
  }

  /** Passes a request's failure on only if the server is there; it then holds up no other. */
  function requestLane(width: number): Lane {
    const inLane = lane(width);
    return (inspection, request) =>
      inLane(inspection, async () => {
        try {
          return await request();
        } catch (error) {
          if (isAboutTheRequest(error)) throw error;
          await account.check().catch(() => {
            isOutOfReach = true;
            throw NOT_SENT;
          });
          requireWayTo(inspection);
          throw error;
        }
      });
  }

  return {
    /** Records go in order, and never wait behind files, so teammates get the mileage at once. */
    newRecords: requestLane(1),
    files: requestLane(FILES_AT_ONCE),
    /** Few are under way at once, so that each is whole early and no print queue builds up. */
    inspections: lane(FILES_AT_ONCE),
    reopen: () => void (isOutOfReach = false),
  };
}

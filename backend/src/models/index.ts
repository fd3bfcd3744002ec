import { sql } from "drizzle-orm";
import type { Pool } from "pg";
import { orUnavailable, Problem } from "../problems";
import { companyModel } from "./companies";
import { databaseOn, type Database } from "./database";
import { discardModel } from "./discards";
import { inspectionModel } from "./inspections";
import { inviteModel } from "./invites";
import { locationRequestModel } from "./locationRequests";
import { locationModel } from "./locations";
import { logoModel } from "./logos";
import { membershipModel } from "./memberships";
import { sessionModel } from "./sessions";
import { signInModel } from "./signIns";
import { userModel } from "./users";
import { vehicleModel } from "./vehicles";

export type { HistoryRow } from "./inspections";
export type { StoredInspection } from "./inspectionSearch";
export type { RequestWithRequester } from "./locationRequests";
export type { LocationOverview } from "./locations";
export type { Seat } from "./memberships";
export type { Position, Slice } from "./slice";
export type * from "./tables";

const queriesOn = (db: Database) => ({
  users: userModel(db),
  signIns: signInModel(db),
  sessions: sessionModel(db),
  logos: logoModel(db),
  companies: companyModel(db),
  locations: locationModel(db),
  locationRequests: locationRequestModel(db),
  memberships: membershipModel(db),
  invites: inviteModel(db),
  inspections: inspectionModel(db),
  vehicles: vehicleModel(db),
  discards: discardModel(db),
});

export type Queries = ReturnType<typeof queriesOn>;

export interface Transaction extends Queries {
  /**
   * Waits for every other transaction that holds this key, on any server. To rule out deadlock,
   * take a user or an inspection first, then an invite or a vehicle, then a location.
   */
  lock(key: string): Promise<unknown>;
}

export interface Models extends Queries {
  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  ping(): Promise<unknown>;
}

const transactionOn = (db: Database): Transaction => ({
  ...queriesOn(db),
  lock: (key) => db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`),
});

export const createModels = (pool: Pool): Models => ({
  ...queriesOn(databaseOn(pool)),

  ping: () => pool.query("select 1"),

  // Given the pool itself, Drizzle would never hand back a connection that broke at BEGIN.
  async transaction(work) {
    const client = await orUnavailable(pool.connect());
    let mayBeBroken = false;
    try {
      return await databaseOn(client).transaction((tx) => work(transactionOn(tx)));
    } catch (error) {
      mayBeBroken = !(error instanceof Problem);
      throw error;
    } finally {
      client.release(mayBeBroken);
    }
  },
});

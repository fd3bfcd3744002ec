import type { Models, Queries } from "../../../backend/src/models";
import { accountModels } from "./accounts";
import { inspectionModels } from "./inspections";
import { locationModels } from "./locations";
import { emptyTables, type Immediate } from "./tables";
import { teamModels } from "./teams";

type Query = (...args: never[]) => unknown;

const mapValues = <From, To>(object: Record<string, From>, change: (value: From) => To) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/** As from a database, each answer comes later and is a copy. */
const likeDatabase = (models: Immediate<keyof Queries>) =>
  mapValues<Record<string, Query>, unknown>(models, (model) =>
    mapValues(
      model,
      (query): Query =>
        (...args) =>
          Promise.resolve(structuredClone(query(...args))),
    ),
  ) as Queries;

/** The server's models on plain arrays. Transactions take turns, and are never rolled back. */
export function createMemoryModels(): Models {
  const tables = emptyTables();
  const queries = likeDatabase({
    ...accountModels(tables),
    ...locationModels(tables),
    ...teamModels(tables),
    ...inspectionModels(tables),
  });
  const atOnce = () => Promise.resolve();
  let lastTurn: Promise<unknown> = atOnce();

  return {
    ...queries,
    ping: atOnce,
    transaction(work) {
      const turn = lastTurn.then(() => work({ ...queries, lock: atOnce }));
      lastTurn = turn.catch(atOnce);
      return turn;
    },
  };
}

import { vehicleId } from "@onceover/core";
import { buildRecord, formOf, inDays, newEmail, STORE_DETAILS } from "../support";

/** Who asks, in the order of the table's columns. */
export const ASKERS = [
  "stranger",
  "newUser",
  "removed",
  "otherManager",
  "operator",
  "employee",
  "manager",
];

/** What each route answers each asker about the world's store. */
// prettier-ignore
export const ANSWERS = {
  //                                         str. new  rem. oth. op.  emp. man.
  "GET /health":                            [204, 204, 204, 204, 204, 204, 204],
  "GET /health/media":                      [204, 204, 204, 204, 204, 204, 204],
  "GET /privacy":                           [200, 200, 200, 200, 200, 200, 200],
  "GET /terms":                             [200, 200, 200, 200, 200, 200, 200],
  "POST /auth/code":                        [204, 204, 204, 204, 204, 204, 204],
  "POST /auth/verify":                      [401, 401, 401, 401, 401, 401, 401],
  "POST /auth/sign-out":                    [401, 204, 204, 204, 204, 204, 204],
  "POST /auth/revoke":                      [204, 204, 204, 204, 204, 204, 204],
  "GET /me":                                [401, 200, 200, 200, 200, 200, 200],
  "PATCH /me":                              [401, 404, 404, 404, 404, 200, 200],
  "DELETE /me":                             [401, 204, 204, 204, 204, 204, 204],
  "GET /location-requests":                 [401, 200, 200, 200, 200, 200, 200],
  "POST /location-requests":                [401, 200, 200, 200, 403, 403, 200],
  "GET /location-requests/:id/logo":        [401, 404, 404, 404, 200, 404, 200],
  "POST /location-requests/:id/dismiss":    [401, 404, 404, 404, 404, 404, 204],
  "POST /operator/requests/:id/approve":    [401, 403, 403, 403, 200, 403, 403],
  "POST /operator/requests/:id/reject":     [401, 403, 403, 403, 200, 403, 403],
  "GET /locations":                         [401, 200, 200, 200, 200, 200, 200],
  "POST /locations":                        [401, 403, 403, 403, 200, 403, 403],
  "PATCH /locations/:id":                   [401, 404, 404, 404, 200, 403, 200],
  "GET /locations/:id/members":             [401, 404, 404, 404, 404, 403, 200],
  "DELETE /locations/:id/members/:userId":  [401, 404, 404, 404, 404, 403, 204],
  "DELETE /locations/:id/managers/:userId": [401, 403, 403, 403, 204, 403, 403],
  "GET /locations/:id/invites":             [401, 404, 404, 404, 404, 403, 200],
  "POST /locations/:id/invites":            [401, 404, 404, 404, 404, 403, 200],
  "DELETE /locations/:id/invites/:code":    [401, 404, 404, 404, 404, 403, 204],
  // The new user spends the code before the removed member tries it.
  "POST /invites/redeem":                   [401, 200, 404, 403, 403, 403, 403],
  "PATCH /companies/:id":                   [401, 404, 404, 404, 404, 403, 200],
  "GET /companies/:id/logo":                [401, 404, 404, 404, 404, 200, 200],
  "GET /inspections":                       [401, 404, 404, 404, 404, 200, 200],
  "POST /inspections":                      [401, 404, 404, 404, 404, 200, 200],
  "POST /inspections/check":                [401, 404, 404, 404, 404, 200, 200],
  "GET /inspections/:id":                   [401, 404, 404, 404, 404, 200, 200],
  "DELETE /inspections/:id":                [401, 404, 404, 404, 404, 403, 204],
  "PUT /inspections/:id/mileage-void":      [401, 404, 404, 404, 404, 403, 200],
  "DELETE /inspections/:id/mileage-void":   [401, 404, 404, 404, 404, 403, 200],
  "POST /inspections/:id/files":            [401, 404, 404, 404, 404, 200, 200],
  "GET /inspections/:id/files/:fileId":     [401, 404, 404, 404, 404, 200, 200],
  "GET /vehicles":                          [401, 404, 404, 404, 404, 200, 200],
  "GET /vehicles/:id":                      [401, 404, 404, 404, 404, 200, 200],
};

const bodies = ({ store, record, code, photos }) => ({
  "POST /auth/code": { email: newEmail() },
  "POST /auth/verify": { email: newEmail(), code: "123456" },
  "POST /auth/revoke": { tokenHash: "0".repeat(64) },
  "PATCH /me": { displayName: "Mei Lin", currentLocationId: store.id },
  "POST /location-requests": {
    ...STORE_DETAILS,
    logoFromRequestId: null,
    replacesId: null,
    companyId: null,
  },
  "POST /operator/requests/:id/approve": { trialEndsAt: inDays(14) },
  "POST /operator/requests/:id/reject": { reason: "No such address" },
  "POST /locations": { ...STORE_DETAILS, managerEmail: newEmail(), trialEndsAt: inDays(14) },
  "PATCH /locations/:id": {
    ...STORE_DETAILS,
    trialEndsAt: undefined,
    status: undefined,
    managerEmail: undefined,
  },
  "POST /invites/redeem": { code },
  "PATCH /companies/:id": { ...STORE_DETAILS, removeLogo: false },
  "POST /inspections": buildRecord(store),
  "POST /inspections/check": { locationId: store.id, ids: [record.id] },
  "PUT /inspections/:id/mileage-void": { reason: "Mistyped" },
  "POST /inspections/:id/files": photos[0],
});

/** The parts of a well-formed request about the world's store. */
export function requestFor(route: string, world) {
  const { store, record, request, rejected, code, photos, people } = world;
  const [method, pattern] = route.split(" ");
  const ids = {
    "location-requests": rejected.id,
    operator: request.id,
    locations: store.id,
    companies: store.companyId,
    inspections: record.id,
    vehicles: vehicleId(store.id, record.mva),
  };
  const params = {
    id: ids[pattern.split("/")[1]],
    userId: people.employee.id,
    fileId: photos[0].photoId,
    code,
  };
  return {
    method,
    pattern,
    params,
    query: `locationId=${store.id}`,
    body: bodies(world)[route],
    headers: {},
  };
}

export function send(asker, { method, pattern, params, query, body, headers }) {
  const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
  return asker.send(
    method,
    `${path}?${query}`,
    Buffer.isBuffer(body?.file) ? formOf(body) : body,
    headers,
  );
}

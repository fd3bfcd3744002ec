import { randomUUID } from "node:crypto";
import { locationSchema, sessionSchema } from "@onceover/core";
import { addHours } from "date-fns";
import { bearer, createClient, ok } from "./client";

/** Any running server whose mail can be read, and whose operator is OPERATOR_EMAIL. */
export interface Reachable {
  url: string;
  codeFor(email: string): string | Promise<string>;
}

export type Person = Awaited<ReturnType<typeof signIn>>;
export type Store = Awaited<ReturnType<typeof openStore>>;

export const OPERATOR_EMAIL = "operator@example.com";

export const STORE_DETAILS = {
  name: "Harbor Street",
  companyName: "Bayline Rentals",
  address: "410 Harbor Street, San Diego",
  phone: "(619) 555-0142",
};

export const newEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

export const inDays = (days: number, from = new Date()) => addHours(from, days * 24).toISOString();

export function latestCode(mails: { to: string; subject: string }[], email: string) {
  const code = mails.findLast(({ to }) => to === email)?.subject.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No code was mailed to ${email}`);
  return code;
}

/** Signs in with a mailed code, and gives a client that carries the session. */
export async function signIn(server: Reachable, email = newEmail(), displayName?: string) {
  const stranger = createClient(server.url);
  await ok(stranger.post("/auth/code", { email }));
  const code = await server.codeFor(email);
  const session = sessionSchema.parse(await ok(stranger.post("/auth/verify", { email, code })));
  const client = createClient(server.url, bearer(session.token));
  if (displayName) await ok(client.patch("/me", { displayName }));
  const { user, token, removedFrom } = session;
  return { ...client, id: user.id, email, token, removedFrom };
}

const operators = new WeakMap<Reachable, Promise<Person>>();

/** The operator signs in once for each server, since an address gets only so many codes. */
export function operatorOf(server: Reachable) {
  const operator = operators.get(server) ?? signIn(server, OPERATOR_EMAIL);
  operators.set(server, operator);
  return operator;
}

/** A location on a 14-day trial, requested by its manager and approved by the operator. */
export async function openStore(
  server: Reachable,
  { manager, ...details }: Partial<typeof STORE_DETAILS> & { manager?: Person } = {},
) {
  manager ??= await signIn(server, newEmail(), "Sam Rivera");
  const request = await ok(manager.post("/location-requests", { ...STORE_DETAILS, ...details }));
  const operator = await operatorOf(server);
  const approval = operator.post(`/operator/requests/${request.id}/approve`, {
    trialEndsAt: inDays(14),
  });
  const { id, companyId } = locationSchema.parse(await ok(approval));
  return { id, companyId, manager };
}

export const inviteTo = async (store: Store): Promise<string> =>
  (await ok(store.manager.post(`/locations/${store.id}/invites`))).code;

/** A new employee, who joins the store with an invite. */
export async function hire(
  server: Reachable,
  store: Store,
  name = "Jo Okafor",
  email = newEmail(),
) {
  const employee = await signIn(server, email, name);
  await ok(employee.post("/invites/redeem", { code: await inviteTo(store) }));
  return employee;
}

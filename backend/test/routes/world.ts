import {
  buildInspection,
  formOf,
  hire,
  inviteTo,
  ok,
  openStore,
  operatorOf,
  picture,
  sendInspection,
  signIn,
  STORE_DETAILS,
  type TestServer,
} from "../support";

/** One store with one of everything, and each kind of person who might ask for it. */
export async function buildWorld(server: TestServer) {
  const store = await openStore(server);
  const { manager } = store;
  const [employee, removed] = [await hire(server, store), await hire(server, store)];
  await ok(manager.delete(`/locations/${store.id}/members/${removed.id}`));

  const logo = await picture().png().toBuffer();
  await ok(manager.patch(`/companies/${store.companyId}`, formOf({ logo })));
  const inspection = await buildInspection(store, { createdBy: removed.id });
  await sendInspection(manager, inspection);

  const requestStore = () =>
    ok(manager.post("/location-requests", formOf({ ...STORE_DETAILS, logo })));
  const [operator, rejected] = [await operatorOf(server), await requestStore()];
  await ok(operator.post(`/operator/requests/${rejected.id}/reject`, { reason: "A typo" }));

  return {
    ...inspection,
    store,
    logo,
    code: await inviteTo(store),
    rejected,
    request: await requestStore(),
    people: {
      stranger: server.stranger,
      newUser: await signIn(server),
      removed,
      otherManager: (await openStore(server)).manager,
      operator,
      employee,
      manager,
    },
  };
}

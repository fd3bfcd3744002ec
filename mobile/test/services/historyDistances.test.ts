import { expect, test } from "vitest";
import { ok } from "../../../backend/test/support";
import { inspect, inspectAndUpload } from "../support";
import { fetchHistory, figuresOf, historyRows, suiteWorld } from "./suite";

const { newStore } = await suiteWorld();

const WITHDRAWALS = {
  "deleted here": ({ app }, _store, typo) => app.history.delete(typo),
  "voided here": ({ app }, _store, typo) => app.history.voidMileage(typo.id, "A typo"),
  async "found deleted"({ app }, store, typo) {
    await ok(store.manager.delete(`/inspections/${typo.id}`));
    await expect(app.history.fetchOne(typo.id)).rejects.toMatchObject({ status: 410 });
  },
};

for (const [state, inspectNext] of Object.entries({
  uploaded: inspectAndUpload,
  unsent: inspect,
})) {
  test.for(Object.keys(WITHDRAWALS))(
    `an ${state} row stops counting from a reading that was %s, with no more signal`,
    async (withdrawal) => {
      const { store, phone } = await newStore();
      await inspectAndUpload(phone, { mileage: 154_700 });
      const typo = await inspectAndUpload(phone, { mileage: 154_745 });
      await inspectNext(phone, { mileage: 154_756 });

      await WITHDRAWALS[withdrawal](phone, store, typo);
      await phone.restart();
      const [next] = historyRows(phone);
      expect(figuresOf(next)).toMatchObject({ certainty: "revised", difference: { value: 56 } });

      await phone.app.uploads.flush();
      expect((await fetchHistory(phone)).items[0].revised).toEqual(next.revised);
    },
  );
}

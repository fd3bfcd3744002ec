import { buildInspection, pinOn, sendInspection } from "../backend/test/support";
import { slideUp, spreadFingers } from "./support/fingers";
import { expect, test } from "./support/fixtures";
import { daysAgo } from "./support/history";

const CORNER = "Front driver corner";

test("a vertical drag moves a zoomed photo, and otherwise scrolls what is around it", async ({
  store,
  openPhone,
}) => {
  const inspection = await buildInspection(store, { completedAt: daysAgo(3) });
  const { record } = inspection;
  record.damages = [pinOn(record, { note: "A note so long that the sheet scrolls. ".repeat(12) })];
  await sendInspection(store.manager, inspection);
  const phone = await openPhone(store.manager, {
    hasTouch: true,
    viewport: { width: 320, height: 568 },
  });
  await phone.rows().first().click();

  async function whatASlideMoves() {
    const tops = () =>
      Promise.all(
        [phone.role("img", CORNER), phone.button("Next photo")].map(
          async (part) => (await part.boundingBox()).y,
        ),
      );
    const start = await phone.pointOn(CORNER, 0.5, 0.5);
    const [photo, sheet] = await tops();
    await slideUp(phone, start);
    await phone.settle();
    const after = await tops();
    return { photo: after[0] < photo, sheet: after[1] < sheet };
  }

  await phone.tap(`Show ${CORNER}`);
  await spreadFingers(phone, await phone.pointOn(CORNER, 0.5, 0.5));
  expect(await whatASlideMoves()).toEqual({ photo: true, sheet: false });

  await phone.tap("Dismiss");
  await phone.tap(`Show ${CORNER}`);
  expect(await whatASlideMoves()).toMatchObject({ sheet: true });
});

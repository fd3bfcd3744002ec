import { newEmail, openStore, signIn } from "../../backend/test/support";
import { test } from "../support/fixtures";
import { uploadEarlier } from "../support/history";
import { inspect, LONG_NAMES, LONG_PERSON, LOOKS, visit } from "./inspect";

const MVA = "WM1234567890";

for (const { look, title } of LOOKS) {
  test(`${title}: the walk-around's screens`, async ({ site, openPhone }) => {
    const store = await openStore(site, {
      ...LONG_NAMES,
      manager: await signIn(site, newEmail(), LONG_PERSON),
    });
    await uploadEarlier(store, { mva: MVA, mileage: 148213 });
    const phone = await openPhone(store.manager, look);
    await phone.set({ barcode: MVA, odometer: 158500, isCameraAllowed: false });
    await visit(phone, "Scan MVA", "camera denied");
    await visit(phone, "Type MVA", "type MVA");
    await phone.tap("Dismiss");
    await phone.tap("Close");
    await phone.set({ isCameraAllowed: true });
    await phone.tap("Scan MVA");
    await phone.heading(MVA).waitFor();
    await inspect(phone, "scanned");

    await phone.tap("Start check-in");
    await visit(phone, "Take photo", "capture");
    await visit(phone, "Last time", "last time");
    await phone.tap("Done");
    await visit(phone, "All steps", "all steps");
    await phone.tap("Dismiss");
    await phone.walk(["Passenger side", "Dashboard"], { from: "Front" });
    await phone.role("img", "The digits that were read").waitFor();
    await inspect(phone, "readings");
    await phone.role("switch", "Warning lights").click();
    await phone.choose("Fuel 3/4");
    await inspect(phone, "fuel");

    await phone.tap(/^(Continue|Confirm \d)/);
    await visit(phone, "Mark damage: Passenger side", "marker");
    await phone.dropPin("Passenger side", 0.6, 0.52, "Dent");
    await phone.field("Note").fill("Front door, the size of a coin, with the paint unbroken");
    await inspect(phone, "pin");
    await phone.takeCloseUp();
    await visit(phone, "View close-up", "close-up");
    await phone.tap("Done");
    await visit(phone, "Close", "review");
    await phone.tap(/^Extra photos/);
    await phone.tap("Add a photo");
    await phone.tap("Take photo");
    await phone.heading("Extra photos").waitFor();
    await inspect(phone, "extras");
    await phone.tap("Done");
    await visit(phone, "More", "draft menu");
    await visit(phone, "Discard draft", "question");
    await phone.tap("Cancel");

    await phone.set({ isAirplaneMode: true });
    await phone.finish();
    await inspect(phone, "finished");
    await phone.tap("Next car");
    await visit(phone, "View history", "vehicle history");
    await phone.tap("Start check-out");
    await phone.button("Take photo").waitFor();
    await visit(phone, "Close", "home");
    await visit(phone, "To upload 1", "uploads waiting");
    site.state.fault = "conflict";
    await phone.set({ isAirplaneMode: false });
    await phone.button("Retry").waitFor();
    await inspect(phone, "uploads refused");
    await phone.tap("Back");
    await visit(phone, "See all", "history");
    await phone.choose("Dates");
    await inspect(phone, "date range");
    await phone.tap("Show inspections");
    await phone.rows().first().click();
    site.state.fault = "none";
    await phone.tap("Retry");
    await phone.button("Delete inspection").waitFor();
    await inspect(phone, "detail");
    await phone.button("This car's history").scrollIntoViewIfNeeded();
    await inspect(phone, "detail's end");
  });

  test(`${title}: lists that are empty, loading, failed and offline`, async ({
    site,
    store,
    openPhone,
  }) => {
    const phone = await openPhone(store.manager, look);
    await phone.heading("No inspections yet").waitFor();
    await inspect(phone, "home empty");
    await visit(phone, "To upload 0", "uploads empty");
    await phone.tap("Back");
    await phone.tap("See all");
    await phone.field("Search").fill("mar 8 2:30");
    await phone.heading("Nothing matches").waitFor();
    await inspect(phone, "no match");

    await phone.page.route("**/inspections?*", () => {}, { times: 1 });
    await phone.field("Search").fill("A1");
    await phone.text("Loading…").waitFor();
    await inspect(phone, "loading");
    site.state.fault = "fail";
    await phone.field("Search").fill("A12");
    await phone.heading("That did not load").waitFor();
    await inspect(phone, "failed");
    await phone.set({ isAirplaneMode: true });
    await phone.tap("Try again");
    await phone.heading("No connection").waitFor();
    await inspect(phone, "offline");

    await visit(phone, "Back", "home offline");
    await phone.tap("Scan MVA");
    await phone.heading("A12345").waitFor();
    await inspect(phone, "scanned offline");
    await visit(phone, "View history", "vehicle history offline");
  });
}

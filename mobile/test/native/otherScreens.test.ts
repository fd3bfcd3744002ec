import { expect, test } from "@jest/globals";
import { screen, waitFor } from "@testing-library/react-native";
import { finishCheckOut, signIn } from "./support/journeys";
import { control, enter, heading, layOut, tap } from "./support/user";

async function sharedReport(phone) {
  await tap("Share PDF");
  await waitFor(() => expect(phone.sharePdf).toHaveBeenCalled());
  const [path] = phone.sharePdf.mock.calls[0];
  return { path, content: await phone.files.readBase64(path) };
}

test("a teammate finds an inspection in History and shares the same report", async () => {
  const { phone, team } = await signIn();
  await finishCheckOut();
  const original = await sharedReport(phone);
  await screen.findByText("Uploaded");
  await tap("Close");
  await tap("Profile");
  await tap("Sign out");
  await tap("Sign out");
  await waitFor(() => expect(phone.files.exists(original.path)).toBe(false));
  screen.unmount();

  const manager = await signIn("manager", team);
  await tap("See all");
  await enter("Search", "B999");
  await heading("Nothing matches");
  await enter("Search", "a123");
  await tap("Dates", "radio");
  await tap("Show inspections");
  await tap(/^A12345/);
  await control("Show Dashboard");
  layOut();
  expect(await sharedReport(manager.phone)).toEqual(original);

  await tap("This car's history");
  expect(await screen.findByLabelText("Last mileage 48,213")).toBeOnTheScreen();
});

test("a manager shares an invite, and is asked before losing a change to the company", async () => {
  const { phone } = await signIn("manager");
  await tap("Profile");
  await tap("Dark", "radio");
  await tap(/^Team/);
  await screen.findByText("Jo Okafor");
  await tap(/^New invite/);
  await tap(/^Share/);
  expect(phone.shareText).toHaveBeenCalledWith(expect.stringContaining("Harbor Street"));
  await tap("Back");

  await tap(/^Company/);
  await enter("Company name", "Bayline Cars");
  await tap("Back");
  await heading("Leave without saving?");
  await tap("Cancel");
  await tap("Save");
  await heading("Profile");
  await tap(/^Company/);
  expect(await screen.findByDisplayValue("Bayline Cars")).toBeOnTheScreen();
});

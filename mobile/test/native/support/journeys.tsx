import { STEP_IDS } from "@onceover/core";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "@/App";
import { stepTitle } from "@/locales/wording";
import { createPhone } from "./phone";
import { mailedCode, newTeam } from "./server";
import { control, enter, heading, tap } from "./user";

/** A copy of the device gets services of its own, as a new launch would. */
export const launch = (phone) => render(<App device={{ ...phone }} />);

export async function signIn(role: "employee" | "manager" = "employee", team?) {
  team ??= await newTeam();
  const phone = createPhone(team.apiUrl);
  launch(phone);
  await enter("Work e-mail", team.emails[role]);
  await tap("Send me a code");
  await heading("Check your e-mail");
  await enter("Six-digit code", await mailedCode(team.emails[role]));
  await control("Scan MVA");
  return { phone, team };
}

export async function showBarcode(data: string, type = "code39") {
  const camera = await screen.findByTestId("camera");
  fireEvent(camera, "barcodeScanned", { type, data });
  fireEvent(camera, "barcodeScanned", { type, data });
}

export async function startCheckOut() {
  await tap("Scan MVA");
  await showBarcode("A12345");
  await tap("Start check-out");
  await heading("1/8 Front driver corner");
}

/** From the first step to Dashboard readings, photographing only the first and the last. */
export async function walkRound() {
  for (const step of STEP_IDS) {
    await heading(stepTitle(step));
    await tap(step === STEP_IDS[0] || step === STEP_IDS.at(-1) ? "Take photo" : "Skip");
  }
  await screen.findByDisplayValue("48,213");
}

export async function reachReview() {
  await startCheckOut();
  await walkRound();
  await tap("Fuel F", "radio");
  await tap(/^(Continue|Confirm \d)/);
  await heading("Review");
}

export async function finishCheckOut() {
  await reachReview();
  await tap(/^Finish check-/);
  await heading("Check-out complete");
}

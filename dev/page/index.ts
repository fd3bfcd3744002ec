// First, as in any Expo entry: it sets up the globals that everything else expects.
import { registerRootComponent } from "expo";

const WORKBENCH_WIDTH = 820;

// A wide window gets the panel with the phone in a frame; a phone-sized one is the phone.
const isWorkbench = window === window.top && window.innerWidth >= WORKBENCH_WIDTH;

const root = isWorkbench
  ? import("./workbench/Workbench").then(({ Workbench }) => Workbench)
  : import("./loadPhone").then(({ loadPhone }) => loadPhone());

void root.then(registerRootComponent);

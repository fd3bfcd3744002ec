// First, as in any Expo entry: it sets up the globals that everything else expects.
import { registerRootComponent } from "expo";

const DEV_PANEL_MIN_WIDTH = 820;

// A wide window gets the panel with the phone in a frame; a phone-sized one is the phone.
const showsDevPanel = window === window.top && window.innerWidth >= DEV_PANEL_MIN_WIDTH;

const root = showsDevPanel
  ? import("./panel/DevPanel").then(({ DevPanel }) => DevPanel)
  : import("./loadPhone").then(({ loadPhone }) => loadPhone());

void root.then(registerRootComponent);

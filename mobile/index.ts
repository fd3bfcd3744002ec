import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { App } from "./App";
import { runInBackground } from "./device/backgroundTask";
import { phone } from "./device/phone";
import { servicesFor } from "./services";

const { sync, log } = servicesFor(phone);

void preventAutoHideAsync();
runInBackground(sync, log.failed("Syncing in the background"));
registerRootComponent(() => createElement(App, { device: phone }));

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { App } from "./App";
import { runInBackground } from "./device/backgroundTask";
import { phone } from "./device/phone";
import { servicesFor } from "./services";

void preventAutoHideAsync();
runInBackground(servicesFor(phone).sync);
registerRootComponent(() => createElement(App, { device: phone }));

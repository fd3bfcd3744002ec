import { App } from "@/App";
import { servicesFor, type Services } from "@/services";
import { devControls } from "./devControls";
import { createBrowserDevice } from "./standIns";
import { fakeCamera } from "./standIns/fakeCamera";

declare global {
  interface Window {
    /** For the browser tests, the benchmarks and the console. */
    onceover: {
      devControls: typeof devControls;
      fakeCamera: typeof fakeCamera;
      services: Services;
    };
  }
}

/** The phone's own App, on a Device built from what a browser has. */
export async function loadPhone() {
  const device = await createBrowserDevice();
  window.onceover = { devControls, fakeCamera, services: servicesFor(device) };
  return function Phone() {
    return <App device={device} />;
  };
}

import { prepareZXingModule } from "barcode-detector/ponyfill";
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
  // The barcode reader would otherwise fetch its WebAssembly from a CDN.
  prepareZXingModule({ overrides: { locateFile: (name: string) => `/dev/vendor/${name}` } });
  const device = await createBrowserDevice();
  window.onceover = { devControls, fakeCamera, services: servicesFor(device) };
  return function Phone() {
    return <App device={device} />;
  };
}

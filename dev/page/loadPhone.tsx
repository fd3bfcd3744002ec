import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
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

// Both libraries would otherwise fetch their WebAssembly from a CDN.
const locateFile = (name: string) => `/dev/vendor/${name}`;

/** The phone's own App, on a Device built from what a browser has. */
export async function loadPhone() {
  prepareZXingModule({ overrides: { locateFile } });
  await LoadSkiaWeb({ locateFile });
  const device = await createBrowserDevice(await import("@shopify/react-native-skia"));
  window.onceover = { devControls, fakeCamera, services: servicesFor(device) };
  return function Phone() {
    return <App device={device} />;
  };
}

import { persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import { SAMPLE_CAR, type SampleCar } from "../sample/scenes";
import { AIRPLANE_COOKIE } from "../server/protocol";

/** The world round the pretend phone, which the panel and the browser tests control. */
export interface Rig extends SampleCar {
  source: "sample" | "webcam" | "files";
  files: File[];
  fileIndex: number;
  isCameraAllowed: boolean;
  isAirplaneMode: boolean;
}

declare global {
  interface Window {
    sharedRig?: StoreApi<Rig>;
  }
}

const AT_FIRST: Rig = {
  ...SAMPLE_CAR,
  source: "sample",
  files: [],
  fileIndex: 0,
  isCameraAllowed: true,
  isAirplaneMode: false,
};

function createRig(): StoreApi<Rig> {
  const store = createStore<Rig>()(
    persist(() => AT_FIRST, {
      name: "rig",
      partialize: ({ source, files, fileIndex, ...lasting }) => lasting,
    }),
  );
  // The server cuts every API request with this cookie, so that images go dark too.
  const setCookie = ({ isAirplaneMode }: Rig) => {
    document.cookie = `${AIRPLANE_COOKIE}; path=/; samesite=strict${isAirplaneMode ? "" : "; max-age=0"}`;
  };
  setCookie(store.getState());
  store.subscribe(setCookie);
  return store;
}

/** The panel and the framed phone share one. */
export const rig = (window.parent.sharedRig ??= createRig());

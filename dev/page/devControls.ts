import { persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import { SAMPLE_CAR, type SampleCar } from "../sample/scenes";
import { AIRPLANE_COOKIE } from "../server/protocol";

/** The world around the pretend phone, which the panel and the browser tests control. */
export interface DevControls extends SampleCar {
  source: "sample" | "webcam" | "files";
  files: File[];
  fileIndex: number;
  isCameraAllowed: boolean;
  isAirplaneMode: boolean;
}

declare global {
  interface Window {
    sharedDevControls?: StoreApi<DevControls>;
  }
}

const INITIAL_STATE: DevControls = {
  ...SAMPLE_CAR,
  source: "sample",
  files: [],
  fileIndex: 0,
  isCameraAllowed: true,
  isAirplaneMode: false,
};

function createDevControls(): StoreApi<DevControls> {
  const store = createStore<DevControls>()(
    persist(() => INITIAL_STATE, {
      name: "devControls",
      partialize: ({ source, files, fileIndex, ...lasting }) => lasting,
    }),
  );
  // The server cuts every API request with this cookie, so that images go dark too.
  const setCookie = ({ isAirplaneMode }: DevControls) => {
    document.cookie = `${AIRPLANE_COOKIE}; path=/; samesite=strict${isAirplaneMode ? "" : "; max-age=0"}`;
  };
  setCookie(store.getState());
  store.subscribe((now, before) => {
    if (now.isAirplaneMode !== before.isAirplaneMode) setCookie(now);
  });
  return store;
}

/** The panel and the framed phone share one. */
export const devControls = (window.parent.sharedDevControls ??= createDevControls());

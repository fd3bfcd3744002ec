import { vi } from "vitest";

const RealDate = Date;

/** A true time that tests can move on, and a phone's clock that can be wrong by any amount. */
export function createClocks() {
  let [elapsedMs, phoneAheadMs] = [0, 0];
  const phoneNow = () => RealDate.now() + elapsedMs + phoneAheadMs;
  const PhoneDate = new Proxy(RealDate, {
    construct: (_, given) => new RealDate(...(given.length > 0 ? given : [phoneNow()])),
    get: (_, name) => (name === "now" ? phoneNow : RealDate[name]),
  });

  /** Sets every phone's clock this far from the true time. The server's stays right. */
  function setPhoneClock(aheadMs: number) {
    phoneAheadMs = aheadMs;
    vi.stubGlobal("Date", PhoneDate);
  }

  return {
    serverClock: () => new RealDate(RealDate.now() + elapsedMs),
    setPhoneClock,
    letTimePass(milliseconds: number) {
      elapsedMs += milliseconds;
      setPhoneClock(phoneAheadMs);
    },
  };
}

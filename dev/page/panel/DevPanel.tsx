import { useStore } from "zustand";
import { devControls } from "../devControls";
import { CameraControls } from "./CameraControls";
import { Logins, ServerFault, useDevServer } from "./ServerControls";

/** The app in a phone-sized frame, beside the controls of its surroundings. */
export function DevPanel() {
  const { isAirplaneMode } = useStore(devControls);
  const server = useDevServer();
  return (
    <main className="panel">
      <iframe title="Onceover" src="/" allow="camera; clipboard-write" />
      <aside>
        <section>
          <h2>Test logins</h2>
          <p>Ask for a code in the app, and it appears here.</p>
          <Logins codes={server.codes} />
        </section>
        <section>
          <h2>Camera</h2>
          <CameraControls />
        </section>
        <section>
          <h2>Network</h2>
          <label>
            Airplane mode
            <input
              type="checkbox"
              checked={isAirplaneMode}
              onChange={({ target }) => devControls.setState({ isAirplaneMode: target.checked })}
            />
          </label>
          <ServerFault fault={server.fault} onChange={server.setFault} />
        </section>
      </aside>
    </main>
  );
}

import { useEffect, useState } from "react";
import { LOGINS } from "../../sample/logins";
import { FAULTS, type DevState, type Fault } from "../../server/protocol";

const ASK_EVERY_MS = 700;

export function useDevServer() {
  const [state, setState] = useState<DevState>({ codes: {}, fault: "none" });
  useEffect(() => {
    const ask = async () => setState((await (await fetch("/dev/state")).json()) as DevState);
    // While the dev server is stopped, the panel keeps what it last heard.
    const timer = setInterval(() => void ask().catch(() => {}), ASK_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  function setFault(fault: Fault) {
    setState({ ...state, fault });
    void fetch(`/dev/fault/${fault}`, { method: "PUT" });
  }
  return { ...state, setFault };
}

export function Logins({ codes }: Pick<DevState, "codes">) {
  return [...new Set([...Object.values(LOGINS), ...Object.keys(codes)])].map((email) => (
    <div key={email} className="login">
      <span>{email}</span>
      <code>{codes[email]}</code>
    </div>
  ));
}

export function ServerFault({
  fault,
  onChange,
}: {
  fault: Fault;
  onChange: (fault: Fault) => void;
}) {
  return (
    <label>
      Server
      <select value={fault} onChange={({ target }) => onChange(target.value as Fault)}>
        {Object.entries(FAULTS).map(([value, name]) => (
          <option key={value} value={value}>
            {name}
          </option>
        ))}
      </select>
    </label>
  );
}

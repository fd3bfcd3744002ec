import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { listenOnLoopback } from "./loopback";
import { latestCode } from "./people";

const REFUSALS: Record<string, object | undefined> = {
  "nobody@example.com": { responseCode: 550, message: "5.1.1 No such user" },
  "relayed@example.com": { responseCode: 554, message: "5.7.1 Relay access denied" },
  "busy@example.com": { responseCode: 450, message: "4.2.0 Try again later" },
};

/** A real SMTP server on loopback, which asks for a login and keeps what it receives. */
export async function startMailServer() {
  const inbox: { to: string; subject: string; source: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, done) =>
      password === "p@ss" ? done(null, { user: username }) : done(new Error("Wrong password")),
    onRcptTo: ({ address }, _session, done) =>
      done(REFUSALS[address] && Object.assign(new Error(), REFUSALS[address])),
    async onData(stream, { envelope }, done) {
      const source = await text(stream);
      const subject = /^Subject: (.*)$/m.exec(source)?.[1] ?? "";
      inbox.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, source })));
      done();
    },
  });
  // A server that a test kills resets its connections.
  smtp.on("error", () => {});
  return {
    url: `smtp://onceover:p%40ss@127.0.0.1:${await listenOnLoopback(smtp.server)}`,
    inbox,
    codeFor: (email: string) => latestCode(inbox, email),
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

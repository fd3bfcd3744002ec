import { createTransport } from "nodemailer";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// Someone is watching the sign-in screen, so a silent mail server is given up on soon.
const TIMEOUT_MS = 5000;

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

export const smtpOptions = (url: string) => {
  const isLoopback = LOOPBACK.test(new URL(url).hostname);
  return {
    url,
    requireTLS: !isLoopback,
    // A relay on this machine often offers TLS with a certificate that nobody signed.
    ignoreTLS: isLoopback,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 2 * TIMEOUT_MS,
  };
};

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(smtpOptions(url));
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}

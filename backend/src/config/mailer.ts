import { createTransport } from "nodemailer";
import addressParser from "nodemailer/lib/addressparser";
import { z } from "zod";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Where replies go, if anyone reads them. */
  replyAddress?: string;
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
    replyAddress: addressParser(from, { flatten: true })[0]?.address,
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}

// A 530 or a 5.7.x turns away the sender, whoever the recipient is.
const refusedMailboxSchema = z.object({
  command: z.literal("RCPT TO"),
  response: z.string().regex(/^5(?!30|\d\d.5\.7\.)/),
});

/** Whether a mail failed because of its recipient's address, so that trying again cannot help. */
export const isMailboxRefused = (error: unknown): boolean =>
  refusedMailboxSchema.safeParse(error).success;

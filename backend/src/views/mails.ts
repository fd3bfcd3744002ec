import { LIMITS, trialDaysLeft, type Location } from "@onceover/core";
import { layOutMail } from "./mailLayout";

export const signInMail = (to: string, code: string, minutes: number) =>
  layOutMail(to, {
    subject: `${code} is your Onceover code`,
    heading: "Your sign-in code",
    blocks: [
      { text: `Enter it in the app within ${minutes} minutes. It works once.` },
      { text: code, as: "code" },
      {
        text: "If you did not ask for a code, ignore this e-mail. Nobody can sign in without it.",
        as: "aside",
      },
    ],
  });

export function approvalMail(to: string, { name, company, trialEndsAt }: Location, now: Date) {
  const days = trialEndsAt ? trialDaysLeft(trialEndsAt, now) : 0;
  const trial = days > 0 ? ` Your trial runs for ${days} ${days === 1 ? "day" : "days"}.` : "";
  return layOutMail(to, {
    subject: `${name} is approved`,
    heading: `${name} is ready`,
    blocks: [
      { text: `This ${company.name} location is approved.${trial}` },
      { text: "Open Onceover and scan a windshield barcode to start an inspection." },
      {
        text: "If you manage several stores, first tap the store's name on Home and choose this one.",
      },
      {
        text: `You can invite up to ${LIMITS.seats - 1} coworkers: open Profile, then Team.`,
        as: "aside",
      },
    ],
  });
}

export const rejectionMail = (to: string, storeName: string, reason: string) =>
  layOutMail(to, {
    subject: `${storeName} was not approved`,
    heading: `We could not approve ${storeName}`,
    blocks: [
      { text: "Your request was turned down for this reason:" },
      { text: reason, as: "quote" },
      {
        text: "To try again, open Onceover and choose Resubmit. Your details are still filled in.",
      },
      {
        text: "If you already manage a store, tap its name on Home to find this request.",
        as: "aside",
      },
    ],
  });

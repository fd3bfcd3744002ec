import type { Location, StartBlock, User } from "@onceover/core";
import type { KeptWork } from "@/stores/session";
import { t } from ".";

export const sentences = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(" ");

/** Someone who has never signed in has no name yet. */
export const nameOf = ({ displayName, email }: Pick<User, "displayName" | "email">) =>
  displayName || email;

/** Empty when no work is kept. */
export const keptWorkText = ({ drafts, unsent }: KeptWork) =>
  sentences(
    unsent > 0 && t("keptWork.unsent", { count: unsent }),
    drafts > 0 && t("keptWork.drafts", { count: drafts }),
    unsent + drafts > 0 && t("keptWork.stay", { count: unsent + drafts }),
  );

function whomToAsk({ manager, supportEmail }: Location, { role }: User) {
  if (manager && role !== "manager") return t("block.askManager", { name: nameOf(manager) });
  return supportEmail ? t("block.askSupport", { email: supportEmail }) : t("block.askByReply");
}

export const startBlockText = (block: StartBlock, location: Location, user: User) =>
  sentences(t(`block.${block}`), whomToAsk(location, user));

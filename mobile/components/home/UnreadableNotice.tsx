import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Notice, useConfirm } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";

/** Tells of stored data that could not be opened. Clearing the notice erases none of it. */
export function UnreadableNotice() {
  const { t } = useTranslation();
  const { stores } = useServices();
  const { ask, sheet } = useConfirm();
  const dismissed = useStore(stores.dismissed).unreadableKeys;
  const unreadableKeys = stores.unreadableKeys();
  // A value that is set aside keeps its key as the end of the new one.
  const count = unreadableKeys.filter(
    (key) => !dismissed.some((each) => key.endsWith(each)),
  ).length;

  const explain = () =>
    ask({
      title: t("uploads.unreadableTitle"),
      body: t("uploads.unreadableBody"),
      confirmLabel: t("uploads.unreadableClear"),
      isHarmless: true,
      onConfirm: () => stores.dismissed.update({ unreadableKeys }),
    });

  return (
    count > 0 && (
      <>
        <Notice icon="archive-outline" text={t("home.unreadable", { count })} onPress={explain} />
        {sheet}
      </>
    )
  );
}

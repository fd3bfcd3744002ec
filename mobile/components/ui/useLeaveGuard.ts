import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useConfirm } from "./useConfirm";

/** Asks before going back from a form whose changes are not saved. Render the returned sheet. */
export function useLeaveGuard(hasChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ask, sheet } = useConfirm();
  usePreventRemove(hasChanges, ({ data }) =>
    ask({
      title: t("leave.title"),
      body: t("leave.body"),
      confirmLabel: t("leave.confirm"),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
  return sheet;
}

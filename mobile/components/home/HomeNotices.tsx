import { useTranslation } from "react-i18next";
import { LocationNotices, StartBlockNotice } from "@/components/locations";
import { Notice } from "@/components/ui";
import { useUnsent } from "@/hooks/useUnsent";
import { useStack } from "@/hooks/useStack";
import { UnreadableNotice } from "./UnreadableNotice";

export function HomeNotices() {
  const { t } = useTranslation();
  const stack = useStack();
  const refused = useUnsent().filter(({ refusals }) => refusals.length > 0).length;
  return (
    <>
      <LocationNotices />
      <StartBlockNotice />
      {refused > 0 && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          text={t("home.refused", { count: refused })}
          onPress={() => stack.navigate("Uploads")}
        />
      )}
      <UnreadableNotice />
    </>
  );
}

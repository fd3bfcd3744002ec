import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { useUnsent } from "@/hooks/useUnsent";
import { useStack } from "@/hooks/useStack";

/** Leads someone without a location to the reports that they made and that never left the phone. */
export function UnsentNotice() {
  const { t } = useTranslation();
  const stack = useStack();
  const count = useUnsent().length;
  return (
    count > 0 && (
      <Notice
        icon="cloud-upload-outline"
        text={t("uploads.onPhone", { count })}
        onPress={() => stack.navigate("Uploads")}
      />
    )
  );
}

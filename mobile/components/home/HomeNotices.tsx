import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { useServices } from "@/contexts/ServicesContext";
import { useStartBlock } from "@/hooks/useSession";
import { useUnsent } from "@/hooks/useUnsent";
import { useStack } from "@/hooks/useStack";

export function HomeNotices() {
  const { t } = useTranslation();
  const stack = useStack();
  const block = useStartBlock();
  const refused = useUnsent().filter(({ refusals }) => refusals.length > 0).length;
  const unreadable = useServices().stores.unreadableKeys().length;
  return (
    <>
      {block && <Notice tone="error" icon="lock-closed-outline" text={t(`block.${block}`)} />}
      {refused > 0 && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          text={t("home.refused", { count: refused })}
          onPress={() => stack.navigate("Uploads")}
        />
      )}
      {unreadable > 0 && (
        <Notice icon="archive-outline" text={t("home.unreadable", { count: unreadable })} />
      )}
    </>
  );
}

import { Notice } from "@/components/ui";
import { useLocation, useStartBlock, useUser } from "@/hooks/useSession";
import { startBlockText } from "@/locales/accessWording";

/** Why no inspection can start here, and whom to ask. */
export function StartBlockNotice() {
  const block = useStartBlock();
  const location = useLocation();
  const user = useUser();
  return (
    block && (
      <Notice
        tone="error"
        icon="lock-closed-outline"
        text={startBlockText(block, location, user)}
      />
    )
  );
}

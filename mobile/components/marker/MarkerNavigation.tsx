import { useTranslation } from "react-i18next";
import { PagerArrows, type PagerProps } from "@/components/photos";
import { Button, Panel } from "@/components/ui";
import { useStack } from "@/hooks/useStack";

/** To the other photos, and back to the screen that opened the marker. */
export function MarkerNavigation(pager: PagerProps) {
  const { t } = useTranslation();
  const stack = useStack();
  const screens = stack.getState().routes.map(({ name }) => name);
  const opener = screens.findLast((name) => name === "Capture" || name === "Extras") ?? "Review";
  return (
    <Panel>
      <PagerArrows {...pager} isLarge>
        <Button label={t(`marker.backTo.${opener}`)} onPress={() => stack.goBack()} />
      </PagerArrows>
    </Panel>
  );
}

import type { ComponentProps } from "react";
import { Panel } from "@/components/ui";

/** Scrolls before it would push the photo off the screen. */
export const MarkerPanel = (props: ComponentProps<typeof Panel>) => (
  <Panel {...props} style={{ maxHeight: "60%" }} />
);

import type { ReactElement } from "react";
import { useIslandPreviewProps } from "@/hooks/useIslandPreviewProps";
import { IslandPill } from "./IslandPill";

/** The rotating pill with live prices. */
export function IslandPreview(): ReactElement {
  return <IslandPill activityProps={useIslandPreviewProps()} />;
}

import type { ReactElement } from "react";
import type { DevEnvironmentProps } from "@/dev/devEnvironment";

/** The prompts and banners that iOS draws over an app. */
export function PhoneOverlays(_props: DevEnvironmentProps): ReactElement | null {
  return null;
}

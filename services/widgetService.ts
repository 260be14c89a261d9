import type { WidgetSnapshot } from "@/core/widgets/widgetProps";

export interface WidgetService {
  /** Replaces the contents of the app group and asks iOS to reload every widget. */
  writeSnapshot(snapshot: WidgetSnapshot): void;
}

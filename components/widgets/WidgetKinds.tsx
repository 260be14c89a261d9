import type { ReactElement } from "react";
import type { IconName } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import type { WidgetName } from "@/core/widgets/widgetProps";
import { WIDGET_DEFINITIONS } from "@/widgets/pluginOptions";

const ICON_BY_WIDGET: Record<WidgetName, IconName> = {
  TickerWidget: "currency-usd",
  WatchlistWidget: "format-list-bulleted",
  ChartWidget: "chart-line",
  NewsWidget: "newspaper-variant-outline",
};

export function WidgetKinds(): ReactElement {
  return (
    <Section
      title="Four to choose from"
      footnote="Widgets update when you use Skerry, and at times that iOS chooses. Prices show their time and dim as they get old. For live prices, start the island."
    >
      <ListGroup>
        {WIDGET_DEFINITIONS.map(({ name, displayName, description }) => (
          <ListRow
            key={name}
            icon={ICON_BY_WIDGET[name]}
            title={displayName}
            subtitle={description}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { getTickerSubtitle } from "@/constants/copy";
import { createFigureFormatter, formatCount } from "@/core/portfolio/formatFigures";
import type { Addition } from "@/core/portfolio/planImport";
import { aggregatePosition } from "@/core/portfolio/position";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import { useLocale } from "@/hooks/useRuntime";
import { FigureColumns } from "../FigureColumns";

interface AdditionRowProps {
  addition: Addition;
}

export function AdditionRow({ addition }: AdditionRowProps): ReactElement {
  const locale = useLocale();
  const { ticker, quantity, averageCost, lotCount } = aggregatePosition(addition);
  const formatter = createFigureFormatter({ locale, currency: ticker.currency });
  return (
    <FigureColumns
      labels={
        <>
          <AppText variant="title">{getDisplaySymbol(ticker.id)}</AppText>
          <AppText variant="secondary" tone="muted" numberOfLines={1}>
            {getTickerSubtitle(ticker)}
          </AppText>
        </>
      }
      figures={
        <>
          <AppText variant="title" isNumeric>
            {formatter.formatPurchase(quantity, averageCost)}
          </AppText>
          <AppText variant="secondary" tone="muted">
            {formatCount(lotCount, "lot", locale)}
          </AppText>
        </>
      }
    />
  );
}

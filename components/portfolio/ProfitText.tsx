import type { ReactElement } from "react";
import { AppText, type AppTextProps } from "@/components/ui/AppText";
import { TONE_BY_DIRECTION } from "@/constants/tones";
import type { Figures } from "@/core/portfolio/valuation";
import { useFigureFormatter } from "@/hooks/usePortfolio";

interface ProfitTextProps extends AppTextProps {
  currency: string | null;
  figures: Figures | null;
  isStale?: boolean;
  /** Shows today's P/L instead of the total P/L and its percentage. */
  isToday?: boolean;
}

/** P/L in the color of its direction, or in gray when the price is stale. */
export function ProfitText({
  currency,
  figures,
  isStale,
  isToday,
  ...textProps
}: ProfitTextProps): ReactElement {
  const formatter = useFigureFormatter(currency);
  const amount = isToday ? figures?.todayProfit : figures?.profit;
  const tone = isStale ? "muted" : TONE_BY_DIRECTION[formatter.getMoneyDirection(amount)];
  return (
    <AppText variant="label" tone={tone} isNumeric {...textProps}>
      {isToday ? formatter.formatSignedMoney(amount) : formatter.formatProfit(figures)}
    </AppText>
  );
}

import type { Runtime } from "@/stores/runtime";
import { buildHolding } from "./buildHolding";

export function loadPortfolioSamples({ stores }: Runtime): void {
  const holdings = [
    buildHolding("crypto:BTC", ["0.42", "61250", "2024-09-12", "Hardware wallet"]),
    buildHolding(
      "mkt:AAPL",
      ["25", "189.4", "2024-05-20", "Retirement account"],
      ["10", "254.1", "2025-09-26"],
      ["5", "361.75", "2026-07-14"],
    ),
    buildHolding("crypto:ETH", ["1.75", "3600", "2025-07-21"]),
    buildHolding("mkt:NVDA", ["30", "120", "2025-02-04"]),
    buildHolding("mkt:VOD.L", ["1200", "1.04"]),
  ];
  stores.holdings.setState({ holdings });
}

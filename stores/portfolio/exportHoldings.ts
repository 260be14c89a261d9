import type { DecimalSeparator } from "@/core/format/decimalSeparator";
import { formatHoldingsCsv } from "@/core/portfolio/formatHoldingsCsv";
import type { Runtime } from "../runtime";
import { getToday } from "./getToday";
import { authorizeHoldingsAccess } from "./holdingsLock";

/** Presents the share sheet with every lot as a CSV file. */
export async function exportHoldings(runtime: Runtime, separator: DecimalSeparator): Promise<void> {
  if (!(await authorizeHoldingsAccess(runtime))) return;
  const { services, stores } = runtime;
  try {
    await services.files.shareFile({
      name: `skerry-holdings-${getToday(services)}.csv`,
      mimeType: "text/csv",
      text: formatHoldingsCsv(stores.holdings.getState().holdings, separator),
    });
  } catch {
    stores.toast.showToast({ text: "Couldn't export holdings. Try again.", tone: "error" });
  }
}

import { inArray } from "drizzle-orm";
import { getAlertRuleKey } from "@/core/alerts/alertRule";
import { evaluateAlertRule } from "@/core/alerts/evaluateAlertRule";
import { formatAlertText } from "@/core/alerts/formatAlertText";
import { getLocaleForSeparator } from "@/core/format/decimalSeparator";
import { createHistoryTracker, type TickerSnapshot } from "@/relay/alerts/createHistoryTracker";
import { createRuleIndex, getDeviceRules, type RuleRow } from "@/relay/alerts/createRuleIndex";
import { createRuleLoader } from "@/relay/alerts/createRuleLoader";
import { modifyRegistrations } from "@/relay/database/modifyRegistrations";
import { type RegistrationRow, registrations } from "@/relay/database/schema";
import {
  enqueueNotifications,
  type NotificationContent,
  OUTBOX_COLUMNS,
} from "@/relay/notifications/outbox";
import type { PriceFeed } from "@/relay/prices/createPriceFeed";
import type { RelayContext } from "@/relay/runtime/relayContext";
import { type Loop, startLoop } from "@/relay/runtime/startLoop";

const INTERVAL_MS = 1000;
const BATCH_SIZE = 200;

interface MarketSnapshot {
  tickerById: Map<string, TickerSnapshot>;
  nowMs: number;
}

interface Firings {
  lastFiringByRule: RegistrationRow["lastFiringByRule"];
  contents: NotificationContent[];
}

function fireRules(row: RuleRow, locale: string, { tickerById, nowMs }: MarketSnapshot): Firings {
  const lastFiringByRule = { ...row.lastFiringByRule };
  // Keyed, so that a rule that is registered twice notifies once.
  const contentByRule = new Map<string, NotificationContent>();
  for (const rule of getDeviceRules(row)) {
    const { tickerId, thresholdPct, windowMin } = rule;
    const ticker = tickerById.get(tickerId);
    const move = ticker && evaluateAlertRule(rule, ticker.quote.price, ticker.history, nowMs);
    if (!move) continue;
    const key = getAlertRuleKey(tickerId, thresholdPct, windowMin);
    lastFiringByRule[key] = { time: nowMs, price: ticker.quote.price };
    contentByRule.set(key, {
      ...formatAlertText(ticker.quote, move, windowMin, locale),
      threadId: tickerId,
      interruptionLevel: "time-sensitive",
      data: { type: "alert", tickerId },
    });
  }
  return { lastFiringByRule, contents: [...contentByRule.values()] };
}

/**
 * Evaluates all rules in memory once a second. A triggered rule is evaluated again under its row's
 * lock, where the cooldown and the notification are written together, so only one process fires it.
 */
export function startAlertEvaluator(context: RelayContext, priceFeed: PriceFeed): Loop {
  const { clock, database, logger, counters } = context;
  const ruleIndex = createRuleIndex();
  const loadRules = createRuleLoader(database, ruleIndex);
  const historyTracker = createHistoryTracker(context, priceFeed);

  function sampleMarket(): MarketSnapshot {
    const nowMs = clock.getNowMs();
    return { tickerById: historyTracker.sampleTickers(ruleIndex.getTickerIds(), nowMs), nowMs };
  }

  async function fireBatch(deviceIds: string[], market: MarketSnapshot): Promise<void> {
    const updatedRows: RuleRow[] = [];
    let firedCount = 0;
    await modifyRegistrations(database, {
      read: ["pushToken", "alerts", "lastFiringByRule", "islandView", "outbox"],
      write: ["lastFiringByRule", ...OUTBOX_COLUMNS],
      where: inArray(registrations.deviceId, deviceIds),
      limit: deviceIds.length,
      modify(row) {
        const locale = getLocaleForSeparator(row.islandView.decimalSeparator);
        const { lastFiringByRule, contents } = fireRules(row, locale, market);
        updatedRows.push({ ...row, lastFiringByRule });
        firedCount += contents.length;
        if (contents.length === 0) return undefined;
        return { lastFiringByRule, ...enqueueNotifications(row.outbox, contents, market.nowMs) };
      },
    });
    for (const deviceId of deviceIds) ruleIndex.deleteDevice(deviceId);
    for (const row of updatedRows) ruleIndex.storeRow(row);
    counters.increment("alerts.fired", firedCount);
  }

  async function runIteration(): Promise<boolean> {
    await loadRules(clock.getNowMs()).catch((error) => {
      // Histories stay complete while the database is unreachable.
      sampleMarket();
      throw error;
    });
    const market = sampleMarket();
    const deviceIds = ruleIndex.findTriggeredDeviceIds(market.tickerById, market.nowMs);
    for (let start = 0; start < deviceIds.length; start += BATCH_SIZE) {
      await fireBatch(deviceIds.slice(start, start + BATCH_SIZE), market);
    }
    return false;
  }

  const loop = startLoop({ name: "alerts", intervalMs: INTERVAL_MS, logger, runIteration });
  return { stop: () => loop.stop().then(historyTracker.stop) };
}

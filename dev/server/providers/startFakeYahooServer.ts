import type { FastifyInstance } from "fastify";
import { z } from "zod";
import { CANDLE_INTERVALS, type Candle, INTERVAL_MS } from "@/core/prices/candle";
import { buildTickerId, getProviderSymbol } from "@/core/prices/ticker";
import { DAY_MS, SECOND_MS } from "@/core/time/clock";
import type { Instrument } from "../market/instruments";
import { buildYahooResult, getYahooType } from "./buildYahooResult";
import {
  createFaultyServer,
  type FakeProviderOptions,
  type FakeProviderServer,
} from "./createFaultyServer";

const MAX_SPARK_SYMBOLS = 20;
const MAX_SEARCH_ROWS = 7;
const MAX_SPAN_DAYS = { "1m": 8, "5m": 60, "15m": 60, "1h": 730 };
const MAX_EMPTY_FUTURES_SPAN_MS = 7 * DAY_MS;

const EXCHANGE_NAMES: Record<string, string> = {
  NMS: "NASDAQ",
  NGM: "NASDAQ",
  NIM: "NASDAQ",
  NYQ: "NYSE",
  PCX: "NYSEArca",
  LSE: "London",
  GER: "XETRA",
  JPX: "Tokyo",
  CMX: "COMEX",
  NYM: "NYMEX",
};

const chartQuerySchema = z.union([
  z.object({ interval: z.enum(CANDLE_INTERVALS), range: z.enum(["1d", "5d"]) }),
  z.object({
    interval: z.enum(CANDLE_INTERVALS),
    period1: z.coerce.number(),
    period2: z.coerce.number(),
  }),
]);

function buildError(code: string, description: string): object {
  return { result: null, error: { code, description } };
}

function addChartRoute(app: FastifyInstance, options: FakeProviderOptions): void {
  const { market, clock } = options;

  function getSpan(
    { tickerId }: Instrument,
    query: z.infer<typeof chartQuerySchema>,
  ): { startMs: number; endMs: number } {
    if ("period1" in query) {
      return { startMs: query.period1 * SECOND_MS, endMs: query.period2 * SECOND_MS };
    }
    // A range counts back from the last trade, so a closed market returns its last session.
    const endMs = market.getLastTradeAt(tickerId);
    return { startMs: endMs - Number.parseInt(query.range, 10) * DAY_MS, endMs };
  }

  /** While a market trades, a row off the grid follows the bars and holds the last trade. */
  function appendLiveRow({ tickerId }: Instrument, candles: Candle[]): Candle[] {
    const time = Math.floor(clock.getNowMs() / SECOND_MS) * SECOND_MS;
    const lastBar = candles.at(-1);
    if (!lastBar || lastBar.time >= time || !market.isMarketOpen(tickerId)) return candles;
    const price = market.getPrice(tickerId);
    return [...candles, { time, open: price, high: price, low: price, close: price, volume: 0 }];
  }

  app.get<{ Params: { symbol: string } }>("/v8/finance/chart/:symbol", async (request, reply) => {
    const instrument = market.findInstrument(buildTickerId("market", request.params.symbol));
    if (!instrument) {
      return reply.code(404).send({ chart: buildError("Not Found", "Unknown symbol") });
    }
    const query = chartQuerySchema.safeParse(request.query).data;
    if (!query) {
      return reply.code(400).send({ chart: buildError("Bad Request", "Invalid interval or span") });
    }
    const span = getSpan(instrument, query);
    const spanMs = span.endMs - span.startMs;
    if (spanMs > MAX_SPAN_DAYS[query.interval] * DAY_MS) {
      return reply.code(422).send({ chart: buildError("Unprocessable Entity", "Span too long") });
    }
    const hasBars = instrument.kind !== "commodity" || spanMs > MAX_EMPTY_FUTURES_SPAN_MS;
    const window = { ...span, intervalMs: INTERVAL_MS[query.interval] };
    const candles = hasBars ? market.getCandles(instrument.tickerId, window) : [];
    const result = buildYahooResult(options, instrument, appendLiveRow(instrument, candles));
    return { chart: { result: [result], error: null } };
  });
}

function addSparkRoute(app: FastifyInstance, options: FakeProviderOptions): void {
  app.get<{ Querystring: { symbols?: string } }>("/v7/finance/spark", async (request, reply) => {
    const symbols = request.query.symbols?.split(",") ?? [];
    if (symbols.length === 0 || symbols.length > MAX_SPARK_SYMBOLS) {
      const description = `Expected 1 to ${MAX_SPARK_SYMBOLS} symbols`;
      return reply.code(400).send({ spark: buildError("Bad Request", description) });
    }
    const result = symbols.flatMap((symbol) => {
      const instrument = options.market.findInstrument(buildTickerId("market", symbol));
      return instrument ? [{ symbol, response: [buildYahooResult(options, instrument, [])] }] : [];
    });
    return { spark: { result, error: null } };
  });
}

function addSearchRoute(app: FastifyInstance, { market }: FakeProviderOptions): void {
  // Yahoo also lists coins, as BTC-USD and so on.
  const rows = market.instruments.map((instrument) => {
    const { tickerId, kind, name, exchange = "CCC" } = instrument;
    return {
      symbol: getProviderSymbol(tickerId) + (kind === "crypto" ? "-USD" : ""),
      quoteType: getYahooType(instrument),
      longname: name,
      exchDisp: EXCHANGE_NAMES[exchange] ?? exchange,
    };
  });

  app.get<{ Querystring: { q?: string } }>("/v1/finance/search", (request) => {
    const query = request.query.q?.toUpperCase() ?? "";
    const matches = rows.filter(
      ({ symbol, longname }) =>
        symbol.includes(query) || ` ${longname.toUpperCase()}`.includes(` ${query}`),
    );
    const isExact = ({ symbol }: { symbol: string }): number => Number(symbol === query);
    return { quotes: matches.sort((a, b) => isExact(b) - isExact(a)).slice(0, MAX_SEARCH_ROWS) };
  });
}

/** Serves the simulated stocks, indices, commodities and currencies as Yahoo Finance does. */
export function startFakeYahooServer(options: FakeProviderOptions): Promise<FakeProviderServer> {
  const { app, listen } = createFaultyServer();
  app.addHook("onRequest", async (request, reply) => {
    // Yahoo refuses the default User-Agent of HTTP libraries.
    if (request.headers["user-agent"]?.startsWith("Mozilla/")) return;
    return reply.code(429).send("Too Many Requests");
  });
  addChartRoute(app, options);
  addSparkRoute(app, options);
  addSearchRoute(app, options);
  return listen(options.port);
}

import { z } from "zod";
import { MAX_ALERT_RULES, thresholdPctSchema, windowMinSchema } from "../alerts/alertRule";
import { tickerIdSchema } from "../prices/ticker";

export const MAX_ISLAND_TICKERS = 6;
export const FREE_SECONDS_PER_DAY = 300;
export const MAX_REGISTRATION_BYTES = 32 * 1024;

const MAX_NEWS_FEED_IDS = 32;

const apnsTokenSchema = z.string().regex(/^[0-9a-fA-F]{16,512}$/, "must be a hexadecimal token");

export const islandSettingsSchema = z.strictObject({
  pillMode: z.enum(["priceChange", "price", "change"]),
  rotateSec: z.literal([3, 5, 10]),
  newsTakeover: z.boolean(),
  newsNotify: z.boolean(),
});

/** Everything that the app sends to the relay. Unknown fields are rejected. */
export const registrationSchema = z.strictObject({
  deviceId: z.uuid(),
  revision: z.number().int().nonnegative(),
  pushToken: apnsTokenSchema.optional(),
  activityId: z
    .string()
    .regex(/^[\w-]{1,64}$/, "must be 1 to 64 letters, digits, hyphens or underscores")
    .optional(),
  activityToken: apnsTokenSchema.optional(),
  apnsEnvironment: z.enum(["sandbox", "production"]),
  /** Ticker ids on the island, in watchlist order. */
  symbols: z.array(tickerIdSchema).max(MAX_ISLAND_TICKERS),
  alerts: z
    .array(
      z.strictObject({
        symbol: tickerIdSchema,
        thresholdPct: thresholdPctSchema,
        windowMin: windowMinSchema,
      }),
    )
    .max(MAX_ALERT_RULES),
  /** Minutes east of UTC. */
  tzOffsetMin: z.number().int().min(-720).max(840),
  islandSettings: islandSettingsSchema.extend({
    /** Enabled built-in feeds. Custom feeds are never sent. */
    newsFeedIds: z.array(z.string().regex(/^[a-z0-9-]{1,40}$/)).max(MAX_NEWS_FEED_IDS),
    decimalSeparator: z.enum([".", ","]),
  }),
  freeSecondsLeft: z.number().int().min(0).max(FREE_SECONDS_PER_DAY).optional(),
  isPro: z.boolean(),
});

export const islandStateSchema = z.enum(["idle", "running", "stale", "paused_limit", "ended"]);

export const registrationResponseSchema = z.object({
  islandState: islandStateSchema,
  /** Null when the relay has no count for this device. */
  freeSecondsLeft: z.number().nullable(),
  /** Epoch milliseconds by `getAlertRuleKey`. */
  lastFiredAtByRule: z.record(z.string(), z.number()),
});

export type IslandSettings = z.infer<typeof islandSettingsSchema>;
export type PillMode = IslandSettings["pillMode"];
export type IslandState = z.infer<typeof islandStateSchema>;
export type Registration = z.infer<typeof registrationSchema>;
export type RegistrationResponse = z.infer<typeof registrationResponseSchema>;

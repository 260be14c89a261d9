import { isNotNull } from "drizzle-orm";
import { bigint, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import type { PriceSample } from "@/core/alerts/createSampleList";
import type { Registration } from "@/core/island/registration";
import type { ApnsEnvironment } from "@/relay/config";
import type { IslandSession, IslandView } from "@/relay/island/islandSession";
import type { PendingNotification } from "@/relay/notifications/outbox";

const AS_NUMBER = { mode: "number" } as const;

/** One row per device. Times are epoch milliseconds from the relay's clock, never from SQL. */
export const registrations = pgTable(
  "registrations",
  {
    deviceId: uuid("device_id").primaryKey(),
    revision: bigint("revision", AS_NUMBER).notNull(),
    lastContactAt: bigint("last_contact_at", AS_NUMBER).notNull(),
    apnsEnvironment: text("apns_environment").$type<ApnsEnvironment>().notNull(),

    islandView: jsonb("island_view").$type<IslandView>().notNull(),
    islandSession: jsonb("island_session").$type<IslandSession>(),
    endedActivityIds: jsonb("ended_activity_ids").$type<string[]>().notNull(),
    nextPushAt: bigint("next_push_at", AS_NUMBER),

    alerts: jsonb("alerts").$type<Registration["alerts"]>().notNull(),
    /** The time and price of each rule's last notification, by `getAlertRuleKey`. */
    lastFiringByRule: jsonb("last_firing_by_rule").$type<Record<string, PriceSample>>().notNull(),

    news: jsonb("news").$type<NewsSubscription>().notNull(),
    lastNewsAt: bigint("last_news_at", AS_NUMBER),

    pushToken: text("push_token"),
    outbox: jsonb("outbox").$type<PendingNotification[]>().notNull(),
    nextNotificationAt: bigint("next_notification_at", AS_NUMBER),
  },
  (table) => [
    index().on(table.lastContactAt),
    index().on(table.pushToken).where(isNotNull(table.pushToken)),
    index().on(table.nextPushAt).where(isNotNull(table.nextPushAt)),
    index().on(table.nextNotificationAt).where(isNotNull(table.nextNotificationAt)),
  ],
);

export type NewsSubscription = Pick<
  Registration["islandSettings"],
  "newsTakeover" | "newsNotify" | "newsFeedIds"
>;

export type RegistrationRow = typeof registrations.$inferSelect;

CREATE TABLE "registrations" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL,
	"last_contact_at" bigint NOT NULL,
	"apns_environment" text NOT NULL,
	"island_view" jsonb NOT NULL,
	"island_session" jsonb,
	"ended_activity_ids" jsonb NOT NULL,
	"next_push_at" bigint,
	"alerts" jsonb NOT NULL,
	"last_firing_by_rule" jsonb NOT NULL,
	"news" jsonb NOT NULL,
	"last_news_at" bigint,
	"push_token" text,
	"outbox" jsonb NOT NULL,
	"next_notification_at" bigint
);
--> statement-breakpoint
CREATE INDEX "registrations_last_contact_at_index" ON "registrations" USING btree ("last_contact_at");--> statement-breakpoint
CREATE INDEX "registrations_push_token_index" ON "registrations" USING btree ("push_token") WHERE "registrations"."push_token" is not null;--> statement-breakpoint
CREATE INDEX "registrations_next_push_at_index" ON "registrations" USING btree ("next_push_at") WHERE "registrations"."next_push_at" is not null;--> statement-breakpoint
CREATE INDEX "registrations_next_notification_at_index" ON "registrations" USING btree ("next_notification_at") WHERE "registrations"."next_notification_at" is not null;
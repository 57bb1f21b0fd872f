CREATE TABLE "bans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"mailbox_hash" text,
	"device_hashes" text[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderator_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"email_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "flags" DROP CONSTRAINT "flags_user_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "recent_confirmations" DROP CONSTRAINT "recent_confirmations_user_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "recent_confirmations" DROP CONSTRAINT "recent_confirmations_hazard_id_user_id_pk";--> statement-breakpoint
ALTER TABLE "flags" ALTER COLUMN "user_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "recent_confirmations" ALTER COLUMN "user_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "flags" ADD COLUMN "mailbox_hash" text;--> statement-breakpoint
ALTER TABLE "flags" ADD COLUMN "repeated" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "flags" ADD COLUMN "expires_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "hazards" ADD COLUMN "confirmed_lat" double precision;--> statement-breakpoint
ALTER TABLE "hazards" ADD COLUMN "confirmed_lon" double precision;--> statement-breakpoint
ALTER TABLE "hazards" ADD COLUMN "alert_due_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "recent_actions" ADD COLUMN "mailbox_hash" text;--> statement-breakpoint
ALTER TABLE "recent_confirmations" ADD COLUMN "mailbox_hash" text;--> statement-breakpoint
ALTER TABLE "recent_confirmations" ADD COLUMN "device_hash" text;--> statement-breakpoint
ALTER TABLE "bans" ADD CONSTRAINT "bans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "bans_user_id_index" ON "bans" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recent_confirmations" ADD CONSTRAINT "recent_confirmations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "hazards_alert_due_at_index" ON "hazards" USING btree ("alert_due_at") WHERE alert_due_at is not null;--> statement-breakpoint
CREATE INDEX "recent_actions_mailbox_hash_index" ON "recent_actions" USING btree ("mailbox_hash");--> statement-breakpoint
CREATE INDEX "recent_confirmations_hazard_id_index" ON "recent_confirmations" USING btree ("hazard_id");--> statement-breakpoint
CREATE INDEX "recent_confirmations_user_id_index" ON "recent_confirmations" USING btree ("user_id");--> statement-breakpoint
-- Until now, a move never cleared a count, so each count starts from where its hazard lies.
UPDATE "hazards" SET "confirmed_lat" = "lat", "confirmed_lon" = "lon" WHERE "confirmations" > 0;--> statement-breakpoint
-- The devices of one ban share its time. Each banned account takes those that were banned with its latest device.
INSERT INTO "bans" ("user_id", "device_hashes", "created_at")
SELECT u."id",
	ARRAY(SELECT d."device_hash" FROM "banned_devices" d WHERE d."created_at" = latest."created_at"),
	coalesce(latest."created_at", now())
FROM "users" u LEFT JOIN "banned_devices" latest ON latest."device_hash" = u."device_hash"
WHERE u."banned";--> statement-breakpoint
-- The rest belonged to accounts that have been deleted.
INSERT INTO "bans" ("device_hashes", "created_at")
SELECT array_agg(d."device_hash"), d."created_at" FROM "banned_devices" d
WHERE NOT EXISTS (SELECT FROM "bans" b WHERE d."device_hash" = ANY (b."device_hashes"))
GROUP BY d."created_at";--> statement-breakpoint
DROP TABLE "banned_devices";

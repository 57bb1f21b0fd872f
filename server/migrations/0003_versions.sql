CREATE TABLE "deleted_posts" (
	"owner_id" uuid NOT NULL,
	"idempotency_key" uuid NOT NULL,
	CONSTRAINT "deleted_posts_owner_id_idempotency_key_pk" PRIMARY KEY("owner_id","idempotency_key")
);
--> statement-breakpoint
ALTER TABLE "hazards" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "hazards" ADD COLUMN "writer" uuid;--> statement-breakpoint
ALTER TABLE "hazards" ADD COLUMN "sequence" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "hazards" ADD COLUMN "counted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "launches" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "launches" ADD COLUMN "writer" uuid;--> statement-breakpoint
ALTER TABLE "launches" ADD COLUMN "sequence" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "deleted_posts" ADD CONSTRAINT "deleted_posts_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
-- Older rows do not say who confirmed last. It was the owner for certain only where nothing is counted and no later edit cleared a count.
UPDATE "hazards" SET "counted_at" = "confirmed_at" WHERE "confirmations" > 0 OR "updated_at" > "confirmed_at";

CREATE TABLE "banned_devices" (
	"device_hash" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "flags" (
	"launch_id" uuid,
	"hazard_id" uuid,
	"user_id" uuid NOT NULL,
	"device_hash" text NOT NULL,
	"reason" text NOT NULL,
	"reviewed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "flags_one_item" CHECK (num_nonnulls(launch_id, hazard_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "hazards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"device_hash" text,
	"idempotency_key" uuid,
	"content_hash" text,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"type" text NOT NULL,
	"description" text NOT NULL,
	"confirmations" integer DEFAULT 0 NOT NULL,
	"confirmed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "launch_search_cache" (
	"cell_key" text NOT NULL,
	"radius_mi" integer NOT NULL,
	"results" json NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "launch_search_cache_cell_key_radius_mi_pk" PRIMARY KEY("cell_key","radius_mi")
);
--> statement-breakpoint
CREATE TABLE "launches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid,
	"device_hash" text,
	"idempotency_key" uuid,
	"content_hash" text,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"water_type" text NOT NULL,
	"amenities" text[] NOT NULL,
	"notes" text NOT NULL,
	"source" text DEFAULT 'community' NOT NULL,
	"osm_id" text,
	CONSTRAINT "launches_osm_id_unique" UNIQUE("osm_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"launch_id" uuid,
	"hazard_id" uuid,
	"position" integer DEFAULT 0 NOT NULL,
	"reserved_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "recent_actions" (
	"action" text NOT NULL,
	"user_id" uuid,
	"device_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recent_confirmations" (
	"hazard_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "recent_confirmations_hazard_id_user_id_pk" PRIMARY KEY("hazard_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "removed_osm_launches" (
	"osm_id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"scope" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"guesses" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"mails" integer NOT NULL,
	"first_mail_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"device_hash" text,
	"banned" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_launch_id_launches_id_fk" FOREIGN KEY ("launch_id") REFERENCES "public"."launches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_hazard_id_hazards_id_fk" FOREIGN KEY ("hazard_id") REFERENCES "public"."hazards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hazards" ADD CONSTRAINT "hazards_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "launches" ADD CONSTRAINT "launches_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_launch_id_launches_id_fk" FOREIGN KEY ("launch_id") REFERENCES "public"."launches"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_hazard_id_hazards_id_fk" FOREIGN KEY ("hazard_id") REFERENCES "public"."hazards"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recent_actions" ADD CONSTRAINT "recent_actions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recent_confirmations" ADD CONSTRAINT "recent_confirmations_hazard_id_hazards_id_fk" FOREIGN KEY ("hazard_id") REFERENCES "public"."hazards"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recent_confirmations" ADD CONSTRAINT "recent_confirmations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "flags_launch_id_index" ON "flags" USING btree ("launch_id");--> statement-breakpoint
CREATE INDEX "flags_hazard_id_index" ON "flags" USING btree ("hazard_id");--> statement-breakpoint
CREATE INDEX "flags_user_id_index" ON "flags" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "hazards_position_index" ON "hazards" USING gist (point(lat, lon));--> statement-breakpoint
CREATE UNIQUE INDEX "hazards_owner_id_idempotency_key_index" ON "hazards" USING btree ("owner_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "launch_search_cache_position_index" ON "launch_search_cache" USING gist ((cell_key::point));--> statement-breakpoint
CREATE INDEX "launch_search_cache_expires_at_index" ON "launch_search_cache" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "launches_position_index" ON "launches" USING gist (point(lat, lon));--> statement-breakpoint
CREATE UNIQUE INDEX "launches_owner_id_idempotency_key_index" ON "launches" USING btree ("owner_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "photos_launch_id_hazard_id_index" ON "photos" USING btree ("launch_id","hazard_id");--> statement-breakpoint
CREATE INDEX "photos_hazard_id_index" ON "photos" USING btree ("hazard_id");--> statement-breakpoint
CREATE INDEX "recent_actions_user_id_index" ON "recent_actions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "recent_actions_device_hash_index" ON "recent_actions" USING btree ("device_hash");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");
CREATE TABLE "allowances" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"phone" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"valid_until" timestamp with time zone,
	"resend_at" timestamp with time zone,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp with time zone,
	"touched_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"push_token" text,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"phone" text NOT NULL,
	"role" text DEFAULT 'spectator' NOT NULL,
	"role_chosen" boolean DEFAULT false NOT NULL,
	"club_id" text,
	"boxer_id" text,
	"lang" text DEFAULT 'ru' NOT NULL,
	"theme" text DEFAULT 'system' NOT NULL,
	"lead_minutes" integer DEFAULT 30 NOT NULL,
	"alert_types" jsonb DEFAULT '["ring","schedule","bracket","result"]'::jsonb NOT NULL,
	"messenger_alerts" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_boxer_id_unique" UNIQUE("boxer_id")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"key" text NOT NULL,
	"type" text NOT NULL,
	"text" text,
	"tournament_id" text,
	"category_id" text,
	"bout_id" text,
	"batch" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"stale_at" timestamp with time zone NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"planned_at" timestamp with time zone,
	"news" text,
	CONSTRAINT "alerts_user_id_key_unique" UNIQUE("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"batch" text NOT NULL,
	"queued_at" timestamp with time zone NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "deliveries_user_id_batch_unique" UNIQUE("user_id","batch")
);
--> statement-breakpoint
CREATE TABLE "bouts" (
	"slot_id" text PRIMARY KEY NOT NULL,
	"id" text NOT NULL,
	"tournament_id" text NOT NULL,
	"category_id" text NOT NULL,
	"round" integer NOT NULL,
	"position" integer NOT NULL,
	"number" integer,
	"day" date,
	"ring" integer,
	"planned_time" text,
	"moved_from" jsonb,
	"status" text NOT NULL,
	"winner_id" text,
	"result_type" text,
	"red_boxer_id" text,
	"blue_boxer_id" text,
	"public" boolean NOT NULL,
	"called_at" timestamp with time zone,
	"finished_at" timestamp with time zone,
	"finished_in" integer,
	"version" integer NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "boxers" (
	"id" text PRIMARY KEY NOT NULL,
	"surname" text NOT NULL,
	"name" text NOT NULL,
	"birth_date" date NOT NULL,
	"sex" text NOT NULL,
	"height_cm" integer,
	"club_id" text NOT NULL,
	"photo_ids" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"hidden_from_roster" boolean DEFAULT false NOT NULL,
	"created_by" text,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalog_revision" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"value" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" text PRIMARY KEY NOT NULL,
	"tournament_id" text NOT NULL,
	"age_group" text NOT NULL,
	"sex" text NOT NULL,
	"level" text NOT NULL,
	"weight_class" text NOT NULL,
	"published" boolean NOT NULL,
	"draw" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clubs" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"city" text NOT NULL,
	"federation" text,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"tournament_id" text NOT NULL,
	"boxer_id" text NOT NULL,
	"category_id" text,
	"declared_weight_kg" double precision NOT NULL,
	"weighed_kg" double precision,
	"level" text NOT NULL,
	"status" text NOT NULL,
	"was_accepted" boolean NOT NULL,
	"coach_id" text,
	CONSTRAINT "entries_tournament_id_boxer_id_pk" PRIMARY KEY("tournament_id","boxer_id")
);
--> statement-breakpoint
CREATE TABLE "sent_documents" (
	"tournament_id" text PRIMARY KEY NOT NULL,
	"document" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tournaments" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"city" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"utc_offset" text NOT NULL,
	"status" text,
	"rings" integer NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"user_id" text NOT NULL,
	"boxer_id" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "follows_user_id_boxer_id_pk" PRIMARY KEY("user_id","boxer_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" text PRIMARY KEY NOT NULL,
	"boxer_id" text NOT NULL,
	"jpeg" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coach_approvals" (
	"phone" text PRIMARY KEY NOT NULL,
	"club_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ring_staff" (
	"phone" text NOT NULL,
	"tournament_id" text NOT NULL,
	CONSTRAINT "ring_staff_phone_tournament_id_pk" PRIMARY KEY("phone","tournament_id")
);
--> statement-breakpoint
CREATE TABLE "participant_numbers" (
	"tournament_id" text NOT NULL,
	"number" integer NOT NULL,
	"boxer_id" text NOT NULL,
	CONSTRAINT "participant_numbers_tournament_id_number_pk" PRIMARY KEY("tournament_id","number")
);
--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bouts" ADD CONSTRAINT "bouts_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bouts" ADD CONSTRAINT "bouts_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "boxers" ADD CONSTRAINT "boxers_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "boxers" ADD CONSTRAINT "boxers_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_boxer_id_boxers_id_fk" FOREIGN KEY ("boxer_id") REFERENCES "public"."boxers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_coach_id_users_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_documents" ADD CONSTRAINT "sent_documents_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_boxer_id_boxers_id_fk" FOREIGN KEY ("boxer_id") REFERENCES "public"."boxers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_boxer_id_boxers_id_fk" FOREIGN KEY ("boxer_id") REFERENCES "public"."boxers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_approvals" ADD CONSTRAINT "coach_approvals_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ring_staff" ADD CONSTRAINT "ring_staff_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participant_numbers" ADD CONSTRAINT "participant_numbers_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participant_numbers" ADD CONSTRAINT "participant_numbers_boxer_id_boxers_id_fk" FOREIGN KEY ("boxer_id") REFERENCES "public"."boxers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_ins_user_id_index" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alerts_batch_index" ON "alerts" USING btree ("batch");--> statement-breakpoint
CREATE INDEX "bouts_tournament_id_index" ON "bouts" USING btree ("tournament_id");--> statement-breakpoint
CREATE INDEX "bouts_category_id_index" ON "bouts" USING btree ("category_id");--> statement-breakpoint
CREATE INDEX "bouts_version_index" ON "bouts" USING btree ("version");--> statement-breakpoint
CREATE INDEX "boxers_revision_index" ON "boxers" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "boxers_club_id_index" ON "boxers" USING btree ("club_id");--> statement-breakpoint
CREATE INDEX "boxers_created_by_index" ON "boxers" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "categories_tournament_id_index" ON "categories" USING btree ("tournament_id");--> statement-breakpoint
CREATE INDEX "clubs_revision_index" ON "clubs" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "entries_boxer_id_index" ON "entries" USING btree ("boxer_id");--> statement-breakpoint
CREATE INDEX "entries_coach_id_index" ON "entries" USING btree ("coach_id");--> statement-breakpoint
CREATE INDEX "follows_boxer_id_index" ON "follows" USING btree ("boxer_id");--> statement-breakpoint
CREATE INDEX "photos_boxer_id_index" ON "photos" USING btree ("boxer_id");--> statement-breakpoint
CREATE INDEX "participant_numbers_boxer_id_index" ON "participant_numbers" USING btree ("boxer_id");
CREATE TABLE "rings" (
	"tournament_id" text NOT NULL,
	"ring" integer NOT NULL,
	"breaks" jsonb NOT NULL,
	"edits" jsonb NOT NULL,
	"revision" integer NOT NULL,
	CONSTRAINT "rings_tournament_id_ring_pk" PRIMARY KEY("tournament_id","ring")
);
--> statement-breakpoint
ALTER TABLE "alerts" ADD COLUMN "subject" text GENERATED ALWAYS AS (split_part(key, '/', 2)) STORED;--> statement-breakpoint
ALTER TABLE "bouts" ADD COLUMN "swapped" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "bouts" ADD COLUMN "called_in" integer;--> statement-breakpoint
ALTER TABLE "rings" ADD CONSTRAINT "rings_tournament_id_tournaments_id_fk" FOREIGN KEY ("tournament_id") REFERENCES "public"."tournaments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "rings_revision_index" ON "rings" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "alerts_subject_index" ON "alerts" USING btree ("subject");
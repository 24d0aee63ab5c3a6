CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
-- Deferred, because saving a chapter moves its neighbours in the same transaction.
ALTER TABLE "plans" ADD CONSTRAINT "plans_never_overlap" EXCLUDE USING gist (
	"owner_id" WITH =,
	(("kind" = 'chapter')::int) WITH =,
	daterange("start_date", "end_date", '[]') WITH &&
) DEFERRABLE INITIALLY DEFERRED;
--> statement-breakpoint
ALTER TABLE "rate_counts" SET UNLOGGED;

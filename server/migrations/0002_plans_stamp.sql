DROP INDEX "crossings_user_a";--> statement-breakpoint
DROP INDEX "crossings_user_b";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "plans_stamp" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
CREATE INDEX "crossings_user_a" ON "crossings" USING btree ("user_a","end_date","start_date");--> statement-breakpoint
CREATE INDEX "crossings_user_b" ON "crossings" USING btree ("user_b","end_date","start_date");
--> statement-breakpoint
-- Servers remember plans under this stamp, so every change must draw a new one, whoever makes it.
CREATE FUNCTION "restamp_plans"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE "users" SET "plans_stamp" = gen_random_uuid() WHERE "id" = ANY (ARRAY(SELECT "owner_id" FROM "touched"));
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER "plans_inserted" AFTER INSERT ON "plans" REFERENCING NEW TABLE AS "touched" EXECUTE FUNCTION "restamp_plans"();
--> statement-breakpoint
CREATE TRIGGER "plans_updated" AFTER UPDATE ON "plans" REFERENCING NEW TABLE AS "touched" EXECUTE FUNCTION "restamp_plans"();
--> statement-breakpoint
CREATE TRIGGER "plans_deleted" AFTER DELETE ON "plans" REFERENCING OLD TABLE AS "touched" EXECUTE FUNCTION "restamp_plans"();

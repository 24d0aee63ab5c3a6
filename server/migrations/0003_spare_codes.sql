CREATE TABLE "spare_codes" (
	"email_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "spare_codes_email_hash_code_hash_pk" PRIMARY KEY("email_hash","code_hash")
);

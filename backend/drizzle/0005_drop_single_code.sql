ALTER TABLE "sign_ins" DROP COLUMN "code_hash";--> statement-breakpoint
ALTER TABLE "sign_ins" DROP COLUMN "codes_sent_at";
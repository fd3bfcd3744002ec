ALTER TABLE "inspection_contents" ADD COLUMN "mileage_void" json;--> statement-breakpoint
ALTER TABLE "inspection_contents" ADD COLUMN "revised" json;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "agreement_code" text;--> statement-breakpoint
ALTER TABLE "inspections" ADD COLUMN "has_new_damage" boolean DEFAULT false NOT NULL;
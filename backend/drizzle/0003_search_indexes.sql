CREATE FUNCTION "code_parts"("location_id" uuid, "code" text, "shortest" integer) RETURNS text[]
  LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
  RETURN array(
    SELECT left(location_id::text, 8) || substr(code, start, size)
    FROM generate_series(shortest, 3) AS size, generate_series(1, length(code) - size + 1) AS start
  );--> statement-breakpoint
CREATE INDEX "inspections_with_new_damage" ON "inspections" USING btree ("location_id","ordered_at","id","mva","printed_date") WHERE has_new_damage and deleted_at is null;--> statement-breakpoint
CREATE INDEX "inspections_by_agreement" ON "inspections" USING gin (code_parts(location_id, agreement_code, 1)) WITH (fastupdate=off) WHERE agreement_code is not null;

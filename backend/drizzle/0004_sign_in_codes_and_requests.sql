ALTER TABLE "sign_ins" ADD COLUMN "codes" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "location_requests" ADD COLUMN "company_id" uuid;--> statement-breakpoint
ALTER TABLE "location_requests" ADD COLUMN "dismissed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "was_employee" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "location_requests" ADD CONSTRAINT "location_requests_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- The stored hash is the newest code's.
UPDATE sign_ins SET codes = to_jsonb(array(
  SELECT jsonb_build_object(
    'hash', CASE WHEN sent.place = cardinality(codes_sent_at) THEN code_hash END,
    'networkHash', '',
    'sentAt', sent.at
  )
  FROM unnest(codes_sent_at) WITH ORDINALITY AS sent(at, place)
  ORDER BY sent.place
));--> statement-breakpoint
-- A waiting request joins its requester's company of that name.
UPDATE location_requests r SET company_id = c.id
FROM memberships m JOIN locations l ON l.id = m.location_id JOIN companies c ON c.id = l.company_id
WHERE r.status = 'pending' AND m.user_id = r.requester_id AND m.left_at IS NULL
  AND regexp_replace(lower(c.name), '[[:punct:][:space:]]', '', 'g')
    = regexp_replace(lower(r.company_name), '[[:punct:][:space:]]', '', 'g');--> statement-breakpoint
-- A rejection whose store was requested again is settled.
UPDATE location_requests r SET dismissed = true
FROM location_requests later
WHERE r.status = 'rejected' AND later.requester_id = r.requester_id AND later.created_at > r.created_at
  AND (later.name = r.name OR later.address = r.address);

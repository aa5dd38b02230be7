CREATE TYPE "public"."accident_role" AS ENUM('driver', 'passenger', 'pedestrian');--> statement-breakpoint
CREATE TYPE "public"."employment_type" AS ENUM('employed', 'self', 'none');--> statement-breakpoint
CREATE TYPE "public"."partner_type" AS ENUM('hospital', 'repair', 'rental', 'adjuster');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('pending', 'accepted', 'scheduled', 'completed', 'declined', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."request_type" AS ENUM('hospitalBooking', 'repair', 'rental', 'adjuster');--> statement-breakpoint
CREATE TYPE "public"."share_status" AS ENUM('active', 'revoked');--> statement-breakpoint
CREATE TABLE "accidents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"role" "accident_role" NOT NULL,
	"fault_pct" smallint NOT NULL,
	"insurer_name" text NOT NULL,
	"claim_no" text,
	"description" text NOT NULL,
	"offer_amount" bigint,
	"paid_treatment_amount" bigint,
	"excluded_deductions" text[] NOT NULL,
	"is_sampled" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_accidents" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "deleted_accidents_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "injuries" (
	"accident_id" uuid PRIMARY KEY NOT NULL,
	"grade" smallint,
	"hospital_days" smallint NOT NULL,
	"outpatient_visits" smallint NOT NULL,
	"future_visits" smallint NOT NULL,
	"future_cost_per_visit" bigint NOT NULL,
	"days_off" smallint NOT NULL,
	"monthly_income" bigint NOT NULL,
	"employment" "employment_type" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "case_samples" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"grade" smallint NOT NULL,
	"hospital_days" smallint NOT NULL,
	"outpatient_visits" smallint NOT NULL,
	"total" bigint NOT NULL,
	"created_month" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "case_total_counts" (
	"grade" smallint NOT NULL,
	"hospital_days" smallint NOT NULL,
	"total" bigint NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "case_total_counts_grade_hospital_days_total_pk" PRIMARY KEY("grade","hospital_days","total")
);
--> statement-breakpoint
CREATE TABLE "estimates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "estimates_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"accident_id" uuid NOT NULL,
	"consolation" bigint NOT NULL,
	"lost_income" bigint NOT NULL,
	"other_damages" bigint NOT NULL,
	"future_treatment" bigint NOT NULL,
	"fault_deduction" bigint NOT NULL,
	"consolation_deduction" bigint NOT NULL,
	"rounding_deduction" bigint NOT NULL,
	"total" bigint NOT NULL,
	"inputs" jsonb NOT NULL,
	"rate_table_version" text NOT NULL,
	"computed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "partners" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"external_id" text,
	"type" "partner_type" NOT NULL,
	"name" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"region" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"phone" text,
	"departments" text[] DEFAULT '{}' NOT NULL,
	"accepts_auto_insurance" boolean DEFAULT false NOT NULL,
	"inpatient" boolean DEFAULT false NOT NULL,
	"outpatient" boolean DEFAULT false NOT NULL,
	"hours" text DEFAULT '' NOT NULL,
	"weekly_hours" jsonb,
	"is_active" boolean DEFAULT true NOT NULL,
	"search_text" text GENERATED ALWAYS AS (to_search_text(name, departments)) STORED,
	"search_characters" text[] GENERATED ALWAYS AS (string_to_array(to_search_text(name, departments), null)) STORED,
	CONSTRAINT "partners_external_id_unique" UNIQUE("external_id"),
	CONSTRAINT "partners_coordinates_check" CHECK ((lat is null) = (lng is null))
);
--> statement-breakpoint
CREATE TABLE "rate_tables" (
	"version" text PRIMARY KEY NOT NULL,
	"consolation_by_grade" jsonb NOT NULL,
	"lost_income_rate" numeric NOT NULL,
	"daily_allowance" bigint NOT NULL,
	"per_visit_allowance" bigint NOT NULL,
	"min_monthly_income" bigint NOT NULL,
	"source" text NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "service_requests_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"accident_id" uuid NOT NULL,
	"partner_id" uuid,
	"type" "request_type" NOT NULL,
	"details" jsonb NOT NULL,
	"shared_fields" text[] NOT NULL,
	"consent_at" timestamp (3) with time zone NOT NULL,
	"status" "request_status" NOT NULL,
	"scheduled_at" timestamp (3) with time zone,
	"partner_note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settlement_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "settlement_requests_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"accident_id" uuid NOT NULL,
	"estimate_id" uuid NOT NULL,
	"message" text NOT NULL,
	"token" text NOT NULL,
	"status" "share_status" NOT NULL,
	"consent_at" timestamp (3) with time zone NOT NULL,
	"viewed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "settlement_requests_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"identifier_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"auth_id" text NOT NULL,
	"phone" text,
	"email" text,
	"name" text,
	"contact_phone" text,
	"location_consent" boolean NOT NULL,
	"health_data_consent_at" timestamp (3) with time zone NOT NULL,
	"sample_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_auth_id_unique" UNIQUE("auth_id")
);
--> statement-breakpoint
ALTER TABLE "accidents" ADD CONSTRAINT "accidents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_accidents" ADD CONSTRAINT "deleted_accidents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "injuries" ADD CONSTRAINT "injuries_accident_id_accidents_id_fk" FOREIGN KEY ("accident_id") REFERENCES "public"."accidents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimates" ADD CONSTRAINT "estimates_accident_id_accidents_id_fk" FOREIGN KEY ("accident_id") REFERENCES "public"."accidents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimates" ADD CONSTRAINT "estimates_rate_table_version_rate_tables_version_fk" FOREIGN KEY ("rate_table_version") REFERENCES "public"."rate_tables"("version") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_accident_id_accidents_id_fk" FOREIGN KEY ("accident_id") REFERENCES "public"."accidents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlement_requests" ADD CONSTRAINT "settlement_requests_accident_id_accidents_id_fk" FOREIGN KEY ("accident_id") REFERENCES "public"."accidents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlement_requests" ADD CONSTRAINT "settlement_requests_estimate_id_estimates_id_fk" FOREIGN KEY ("estimate_id") REFERENCES "public"."estimates"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "accidents_user_id_index" ON "accidents" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "case_samples_closest_index" ON "case_samples" USING btree ("grade","hospital_days","outpatient_visits","id","total");--> statement-breakpoint
CREATE INDEX "estimates_accident_id_index" ON "estimates" USING btree ("accident_id","sequence");--> statement-breakpoint
CREATE INDEX "partners_hospital_position_index" ON "partners" USING gist (point(lng, lat)) WHERE type = 'hospital' and is_active and accepts_auto_insurance;--> statement-breakpoint
CREATE INDEX "partners_other_position_index" ON "partners" USING gist (point(lng, lat)) WHERE type <> 'hospital' and is_active;--> statement-breakpoint
CREATE INDEX "partners_district_index" ON "partners" USING btree ("type","region",name collate "C","id");--> statement-breakpoint
CREATE INDEX "partners_province_index" ON "partners" USING btree ("type",left(region, 2),name collate "C","id");--> statement-breakpoint
CREATE INDEX "partners_search_index" ON "partners" USING gin ("search_characters");--> statement-breakpoint
CREATE INDEX "rate_tables_published_at_index" ON "rate_tables" USING btree ("published_at");--> statement-breakpoint
CREATE UNIQUE INDEX "service_requests_pending_unique" ON "service_requests" USING btree ("accident_id","type") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "service_requests_user_id_index" ON "service_requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "service_requests_accident_id_index" ON "service_requests" USING btree ("accident_id");--> statement-breakpoint
CREATE INDEX "settlement_requests_accident_id_index" ON "settlement_requests" USING btree ("accident_id");--> statement-breakpoint
CREATE INDEX "settlement_requests_estimate_id_index" ON "settlement_requests" USING btree ("estimate_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");
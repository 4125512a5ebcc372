-- A confirmed row outlives its patient, as the centre's proof that it erased in time.
CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY,
  centre_id uuid NOT NULL REFERENCES centres,
  patient_id uuid UNIQUE REFERENCES patients ON DELETE SET NULL,
  requested_at timestamptz(3) NOT NULL,
  open_red_alert_count integer NOT NULL,
  open_amber_alert_count integer NOT NULL,
  confirmed_at timestamptz(3),
  confirmed_by_name text
);
CREATE INDEX ON deletion_requests (centre_id, requested_at);

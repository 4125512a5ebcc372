-- Up Migration

CREATE TABLE measurements (
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
  id uuid NOT NULL,
  version integer NOT NULL,
  type text NOT NULL,
  value1 double precision NOT NULL,
  value2 double precision,
  unit text NOT NULL,
  taken_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  is_time_uncertain boolean NOT NULL DEFAULT false,
  source text NOT NULL,
  is_pulse_irregular boolean NOT NULL DEFAULT false,
  finding text,
  is_unwell boolean,
  retracted_at timestamptz,
  -- The client chooses the id, so it is unique only within a patient.
  PRIMARY KEY (patient_id, id)
);

CREATE INDEX measurements_patient_version_index ON measurements (patient_id, version);
CREATE INDEX measurements_patient_taken_at_index ON measurements (patient_id, taken_at, id);

-- Down Migration

DROP TABLE measurements;

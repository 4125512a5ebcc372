-- Up Migration

CREATE TABLE questionnaire_responses (
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
  id uuid NOT NULL,
  version integer NOT NULL,
  questionnaire_key text NOT NULL,
  questionnaire_version integer NOT NULL,
  title jsonb NOT NULL,
  answers jsonb NOT NULL,
  score double precision,
  max_score double precision NOT NULL,
  band_label jsonb,
  advice jsonb,
  alert_level text CHECK (alert_level IN ('amber', 'red')),
  symptom_keys text[] NOT NULL,
  completed_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  is_time_uncertain boolean NOT NULL,
  retracted_at timestamptz,
  -- The client chooses the id, so it is unique only within a patient.
  PRIMARY KEY (patient_id, id)
);

CREATE INDEX questionnaire_responses_patient_version_index
  ON questionnaire_responses (patient_id, version);
CREATE INDEX questionnaire_responses_patient_completed_at_index
  ON questionnaire_responses (patient_id, completed_at);

-- Down Migration

DROP TABLE questionnaire_responses;

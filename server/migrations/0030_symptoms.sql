CREATE TABLE symptom_reports (
  id uuid PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
  version integer NOT NULL,
  category text NOT NULL,
  protocol_version integer NOT NULL,
  grade integer NOT NULL CHECK (grade BETWEEN 1 AND 4),
  action text NOT NULL CHECK (action IN ('selfcare', 'contact24h', 'urgent')),
  -- The questions, answers, advice and stop rules as evaluated. Never updated.
  snapshot jsonb NOT NULL,
  note text NOT NULL,
  attachment_ids uuid[] NOT NULL,
  created_at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL,
  is_time_uncertain boolean NOT NULL,
  reviewed_at timestamptz(3),
  reviewed_by_name text,
  closed_at timestamptz(3),
  closed_by_name text,
  team_note text,
  stop_rule_decision text CHECK (stop_rule_decision IN ('continue', 'hold')),
  retracted_at timestamptz(3)
);

CREATE INDEX ON symptom_reports (patient_id, version);
CREATE INDEX ON symptom_reports (patient_id, created_at);

-- The order of the values is their urgency.
CREATE TYPE alert_level AS ENUM ('amber', 'red');
CREATE TYPE alert_status AS ENUM ('open', 'closed');

CREATE TABLE alerts (
  id uuid PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
  source_type text NOT NULL,
  source_id uuid NOT NULL,
  level alert_level NOT NULL,
  status alert_status NOT NULL DEFAULT 'open',
  cause text NOT NULL,
  severity double precision NOT NULL,
  title jsonb NOT NULL,
  detail jsonb,
  raised_at timestamptz(3) NOT NULL,
  due_at timestamptz(3) NOT NULL,
  assignee_id uuid REFERENCES professionals,
  closed_at timestamptz(3),
  closed_by_id uuid REFERENCES professionals,
  outcome text,
  closing_note text
);
CREATE INDEX ON alerts (patient_id, raised_at);
CREATE INDEX ON alerts (patient_id) INCLUDE (level, due_at) WHERE status = 'open';
CREATE INDEX ON alerts (level DESC, due_at, id) WHERE status = 'open';

CREATE TABLE alert_occurrences (
  id uuid PRIMARY KEY,
  alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE,
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
  version integer NOT NULL,
  source_id uuid NOT NULL,
  cause text NOT NULL,
  level alert_level NOT NULL,
  title jsonb NOT NULL,
  raised_at timestamptz(3) NOT NULL,
  seen_at timestamptz(3),
  closed_at timestamptz(3),
  retracted_at timestamptz(3)
);
CREATE UNIQUE INDEX ON alert_occurrences (patient_id, source_id, cause, level)
  WHERE retracted_at IS NULL;
CREATE INDEX ON alert_occurrences (alert_id);
CREATE INDEX ON alert_occurrences (patient_id, version);

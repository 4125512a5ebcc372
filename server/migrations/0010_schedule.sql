-- Up Migration

-- Clients choose or derive medication and task ids, so those are unique only within a patient.

CREATE TABLE medications (
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
  id uuid NOT NULL,
  version integer NOT NULL,
  origin text NOT NULL,
  drug_id text,
  name text NOT NULL,
  strength text NOT NULL,
  form text NOT NULL,
  regimen jsonb NOT NULL,
  dose_times jsonb NOT NULL,
  start_date date NOT NULL,
  end_date date,
  first_dose_time text,
  first_cycle_number integer NOT NULL,
  notes text NOT NULL,
  status text NOT NULL,
  revision integer NOT NULL,
  prescriber_name text,
  created_at timestamptz NOT NULL,
  stopped_at timestamptz,
  -- When the job must next add tasks; null when there are none to add.
  extend_at timestamptz,
  PRIMARY KEY (patient_id, id)
);

CREATE INDEX medications_patient_version_index ON medications (patient_id, version);
CREATE INDEX medications_extend_at_index ON medications (extend_at, patient_id)
  WHERE extend_at IS NOT NULL;

CREATE TABLE medication_changes (
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
  id uuid NOT NULL,
  version integer NOT NULL,
  medication_id uuid NOT NULL,
  type text NOT NULL,
  reason text NOT NULL,
  author_name text NOT NULL,
  before jsonb NOT NULL,
  after jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  acknowledged_at timestamptz,
  PRIMARY KEY (patient_id, id),
  FOREIGN KEY (patient_id, medication_id) REFERENCES medications ON DELETE CASCADE
);

CREATE INDEX medication_changes_patient_version_index ON medication_changes (patient_id, version);
CREATE INDEX medication_changes_unacknowledged_index ON medication_changes (patient_id)
  WHERE acknowledged_at IS NULL;

CREATE TABLE assignments (
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
  id uuid NOT NULL,
  kind text NOT NULL,
  ref_id text NOT NULL,
  title text NOT NULL,
  recurrence jsonb NOT NULL,
  times_of_day text[] NOT NULL,
  start_date date NOT NULL,
  end_date date,
  notes text NOT NULL,
  created_at timestamptz NOT NULL,
  stopped_at timestamptz,
  extend_at timestamptz,
  PRIMARY KEY (patient_id, id)
);

CREATE INDEX assignments_extend_at_index ON assignments (extend_at, patient_id)
  WHERE extend_at IS NOT NULL;

CREATE TABLE tasks (
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
  id uuid NOT NULL,
  version integer NOT NULL,
  kind text NOT NULL,
  origin text NOT NULL,
  ref_id text,
  assignment_id uuid,
  title text NOT NULL,
  local_date date NOT NULL,
  local_time text NOT NULL,
  due_at timestamptz NOT NULL,
  status text NOT NULL,
  cancel_reason text,
  done_at timestamptz,
  received_at timestamptz,
  is_time_uncertain boolean NOT NULL,
  dose jsonb,
  dose_index integer,
  is_as_needed boolean NOT NULL,
  skip_reason text,
  postpone_count integer NOT NULL,
  remind_at timestamptz,
  location text NOT NULL,
  notes text NOT NULL,
  history jsonb NOT NULL,
  PRIMARY KEY (patient_id, id)
);

CREATE INDEX tasks_patient_version_index ON tasks (patient_id, version);
CREATE INDEX tasks_patient_local_date_index ON tasks (patient_id, local_date);
CREATE INDEX tasks_unanswered_doses_index ON tasks (due_at, patient_id)
  WHERE kind = 'dose' AND status IN ('pending', 'postponed');

-- Down Migration

DROP TABLE tasks, assignments, medication_changes, medications;

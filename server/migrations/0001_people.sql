CREATE TYPE language AS ENUM ('en', 'es');
CREATE TYPE professional_role AS ENUM ('pharmacist', 'physician', 'nurse');
CREATE TYPE patient_status AS ENUM ('active', 'paused', 'discharged');

CREATE TABLE centres (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  time_zone text NOT NULL,
  languages language[] NOT NULL,
  team_hours jsonb NOT NULL,
  urgent_phone text NOT NULL DEFAULT '',
  emergency_phone text NOT NULL DEFAULT '',
  emergency_instructions jsonb NOT NULL,
  red_alert_due_minutes integer NOT NULL DEFAULT 30,
  amber_alert_due_minutes integer NOT NULL DEFAULT 1440,
  is_totp_required boolean NOT NULL DEFAULT false,
  consent_version integer NOT NULL DEFAULT 0,
  content_version integer NOT NULL DEFAULT 1,
  content_approved_at timestamptz(3),
  content_approved_by text,
  sync_epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE consent_terms (
  centre_id uuid NOT NULL REFERENCES centres,
  version integer NOT NULL,
  text jsonb NOT NULL,
  published_at timestamptz(3) NOT NULL,
  PRIMARY KEY (centre_id, version)
);

CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  encrypted_totp_secret text,
  totp_enabled_at timestamptz(3),
  totp_last_step integer NOT NULL DEFAULT 0,
  backup_code_hashes text[] NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE professionals (
  id uuid PRIMARY KEY,
  user_id uuid UNIQUE REFERENCES users,
  centre_id uuid NOT NULL REFERENCES centres,
  name text NOT NULL,
  role professional_role NOT NULL,
  is_administrator boolean NOT NULL DEFAULT false,
  deactivated_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON professionals (centre_id);

-- Every write updates `version`; the free space keeps those updates on the row's own page.
CREATE TABLE patients (
  id uuid PRIMARY KEY,
  user_id uuid UNIQUE REFERENCES users,
  centre_id uuid NOT NULL REFERENCES centres,
  name text NOT NULL,
  record_number text NOT NULL,
  search_text text NOT NULL,
  birth_date date NOT NULL,
  phone text NOT NULL DEFAULT '',
  diagnosis text NOT NULL DEFAULT '',
  allergies text NOT NULL DEFAULT '',
  language language NOT NULL,
  time_zone text NOT NULL,
  status patient_status NOT NULL DEFAULT 'active',
  status_reason text,
  cardiac_group boolean NOT NULL DEFAULT false,
  cardiac_group_left_at timestamptz(3),
  consent_at timestamptz(3),
  consent_version integer,
  deletion_requested_at timestamptz(3),
  version integer NOT NULL DEFAULT 1,
  last_sync_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
) WITH (fillfactor = 70);
CREATE INDEX ON patients (centre_id, search_text, id);
CREATE INDEX ON patients (centre_id, lower(record_number));

CREATE TABLE care_links (
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
  professional_id uuid NOT NULL REFERENCES professionals,
  granted_at timestamptz(3) NOT NULL,
  PRIMARY KEY (patient_id, professional_id)
);
CREATE INDEX ON care_links (professional_id, patient_id);

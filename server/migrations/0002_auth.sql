CREATE TYPE code_kind AS ENUM ('access', 'invitation', 'recovery');
CREATE TYPE client_type AS ENUM ('phone', 'web');

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client client_type NOT NULL,
  device_name text NOT NULL,
  generation integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE codes (
  id uuid PRIMARY KEY,
  sequence integer GENERATED ALWAYS AS IDENTITY,
  kind code_kind NOT NULL,
  code_hash text NOT NULL UNIQUE,
  patient_id uuid REFERENCES patients ON DELETE CASCADE,
  professional_id uuid REFERENCES professionals ON DELETE CASCADE,
  issued_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  used_at timestamptz(3),
  revoked_at timestamptz(3),
  CHECK (num_nonnulls(patient_id, professional_id) = 1)
);
CREATE INDEX ON codes (patient_id);
CREATE INDEX ON codes (professional_id);

-- The shape that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

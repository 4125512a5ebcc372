CREATE TABLE operation_results (
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
  id uuid NOT NULL,
  rejection_code text,
  rejection_field text,
  PRIMARY KEY (patient_id, id)
);

CREATE TABLE content_versions (
  centre_id uuid NOT NULL REFERENCES centres,
  kind text NOT NULL,
  key text NOT NULL,
  version integer NOT NULL,
  content_version integer NOT NULL,
  body jsonb NOT NULL,
  published_at timestamptz(3) NOT NULL,
  published_by_id uuid REFERENCES professionals,
  is_withdrawn boolean NOT NULL DEFAULT false,
  PRIMARY KEY (centre_id, kind, key, version)
);

CREATE TABLE content_drafts (
  centre_id uuid NOT NULL REFERENCES centres,
  kind text NOT NULL,
  key text NOT NULL,
  body jsonb NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (centre_id, kind, key)
);

-- The Socket.IO adapter passes events over NOTIFY's size limit through this table.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);

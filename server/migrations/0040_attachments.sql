CREATE TYPE attachment_kind AS ENUM ('image', 'video', 'pdf');
CREATE TYPE attachment_parent_type AS ENUM ('symptomReport', 'message');

CREATE TABLE attachments (
  id uuid PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
  version integer NOT NULL,
  -- Not a foreign key: a file may arrive before the record that names it.
  parent_type attachment_parent_type NOT NULL,
  parent_id uuid NOT NULL,
  kind attachment_kind NOT NULL,
  mime_type text NOT NULL,
  file_name text NOT NULL,
  size_bytes integer NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON attachments (patient_id, version);
CREATE INDEX ON attachments (patient_id, parent_id);

CREATE TABLE centre_files (
  id uuid PRIMARY KEY,
  centre_id uuid NOT NULL REFERENCES centres,
  kind attachment_kind NOT NULL,
  mime_type text NOT NULL,
  file_name text NOT NULL,
  size_bytes integer NOT NULL,
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
  version integer NOT NULL,
  sequence integer NOT NULL,
  -- The sender is a snapshot: a later change of name or role must not rewrite who gave an advice.
  sender_user_id uuid NOT NULL,
  sender_name text NOT NULL,
  sender_role text NOT NULL CHECK (sender_role IN ('patient', 'pharmacist', 'physician', 'nurse')),
  body text NOT NULL,
  attachment_ids uuid[] NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  UNIQUE (patient_id, sequence)
);

CREATE INDEX messages_patient_version_index ON messages (patient_id, version);
CREATE INDEX messages_unread_by_team_index ON messages (patient_id)
  WHERE sender_role = 'patient' AND read_at IS NULL;

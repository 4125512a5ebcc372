CREATE TABLE covers (
  professional_id uuid PRIMARY KEY REFERENCES professionals,
  successor_id uuid NOT NULL REFERENCES professionals,
  end_date date NOT NULL,
  alert_ids uuid[] NOT NULL,
  CHECK (successor_id <> professional_id)
);
CREATE INDEX ON covers (successor_id);

ALTER TABLE care_links ADD COLUMN is_temporary boolean NOT NULL DEFAULT false;

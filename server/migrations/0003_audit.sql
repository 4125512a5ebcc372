CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  centre_id uuid NOT NULL,
  professional_id uuid NOT NULL REFERENCES professionals,
  patient_id uuid REFERENCES patients ON DELETE SET NULL,
  action text NOT NULL,
  is_write boolean NOT NULL,
  subject text,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON audit_entries (centre_id, id);
CREATE INDEX ON audit_entries (patient_id, id) WHERE patient_id IS NOT NULL;

-- The log is append-only. The one permitted update clears patient_id when a patient is erased.
CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' AND NEW.patient_id IS NULL
    AND to_jsonb(NEW) - 'patient_id' = to_jsonb(OLD) - 'patient_id' THEN
    RETURN NEW;
  END IF;
  RAISE EXCEPTION 'audit_entries is append-only: % is not permitted', TG_OP;
END
$$;

CREATE TRIGGER reject_row_change BEFORE UPDATE OR DELETE ON audit_entries
  FOR EACH ROW EXECUTE FUNCTION reject_audit_change();
CREATE TRIGGER reject_truncate BEFORE TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();

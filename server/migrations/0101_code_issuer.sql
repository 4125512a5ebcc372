ALTER TABLE codes ADD COLUMN issuer_id uuid REFERENCES professionals;
CREATE INDEX ON codes (issuer_id) WHERE issuer_id IS NOT NULL;

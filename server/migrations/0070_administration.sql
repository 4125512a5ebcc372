-- The Patient List reads a page in this order without sorting the centre's patients.
CREATE INDEX ON patients (centre_id, last_sync_at, id);

-- The audit log's filters.
CREATE INDEX ON audit_entries (professional_id, id);
CREATE INDEX ON audit_entries USING brin (created_at);

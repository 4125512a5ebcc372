-- The Patient List reads a page in this order without sorting the centre's patients.
CREATE INDEX ON patients (centre_id, last_sync_at, id);

-- The patients that the Patient List's counts leave out.
CREATE INDEX ON patients (centre_id) WHERE status = 'discharged' OR deletion_requested_at IS NOT NULL;

-- The audit log's filters.
CREATE INDEX ON audit_entries (professional_id, id);
CREATE INDEX ON audit_entries USING brin (created_at);

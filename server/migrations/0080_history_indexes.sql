-- Each index lets a page of history be read in order, without sorting the whole history.

-- The timeline.
CREATE INDEX ON tasks (patient_id, done_at) WHERE done_at IS NOT NULL;
CREATE INDEX ON tasks (patient_id, kind, status, due_at);
CREATE INDEX ON messages (patient_id, sent_at);

-- The patient's list of who opened the record.
CREATE INDEX ON audit_entries (patient_id, created_at) WHERE patient_id IS NOT NULL;

-- The list of access codes.
CREATE INDEX ON codes (sequence);

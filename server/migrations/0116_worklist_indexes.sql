-- The alert queue, open and closed. `status` is a key and not a predicate, because PostgreSQL
-- cannot match a partial index to the enum cast that Prisma sends.
DROP INDEX alerts_level_due_at_id_idx;
CREATE INDEX ON alerts (status, level DESC, due_at, id);
CREATE INDEX ON alerts (status, closed_at DESC, id);

-- The Patient List's filters that few patients match.
CREATE INDEX ON patients (centre_id, search_text, id) WHERE user_id IS NULL;
CREATE INDEX ON patients (centre_id, status, search_text, id) WHERE status <> 'active';
CREATE INDEX ON medications (end_date, patient_id) WHERE origin = 'prescribed' AND stopped_at IS NULL;

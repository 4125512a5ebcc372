-- Null for a phone, which has no idle lock.
ALTER TABLE sessions ADD COLUMN locks_at timestamptz(3);
UPDATE sessions SET locks_at = last_used_at + interval '32 minutes' WHERE client = 'web';

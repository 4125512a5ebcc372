CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Each sync rewrites its patient's row, so with `fastupdate` a search would scan a long pending list.
CREATE INDEX ON patients USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);

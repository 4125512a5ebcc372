-- The release of the IANA time zone database that gave a source's tasks their due times.
ALTER TABLE medications ADD COLUMN zone_data_version text;
ALTER TABLE assignments ADD COLUMN zone_data_version text;

-- Set when a professional marks a patient's own drug as entered by mistake.
ALTER TABLE medications ADD COLUMN retracted_at timestamptz;

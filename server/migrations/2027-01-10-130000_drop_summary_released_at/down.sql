ALTER TABLE links ADD COLUMN summary_released_at timestamptz;

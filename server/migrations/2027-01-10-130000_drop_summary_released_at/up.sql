ALTER TABLE links DROP COLUMN summary_released_at;

CREATE TYPE signal_quality AS ENUM ('none', 'weak', 'fair', 'good');
CREATE TYPE card_state AS ENUM ('ok', 'full', 'missing', 'error');
CREATE TYPE detection_level AS ENUM ('low', 'medium', 'high');
CREATE TYPE passage_category AS ENUM ('person', 'vehicle', 'animal', 'other');
CREATE TYPE notification_kind AS ENUM (
  'passage', 'summary', 'camera_offline', 'camera_online', 'battery_low', 'card_fault', 'phone_linked'
);

-- A transaction that changes a camera's links, detection, passages or notifications locks its row first.
CREATE TABLE cameras (
  id uuid PRIMARY KEY,
  model text NOT NULL,
  activation_code_hash bytea NOT NULL UNIQUE,
  -- The `jti` claim of the one valid camera token.
  token_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  -- The last report or upload, and the first since the camera was last offline. NULL before any contact.
  last_seen timestamptz,
  online_since timestamptz,
  last_passage_sequence bigint NOT NULL DEFAULT 0,
  -- `quota_count` passages were stored on the UTC day `quota_day`.
  quota_day date,
  quota_count integer NOT NULL DEFAULT 0
) WITH (fillfactor = 70);

CREATE TABLE status_reports (
  camera_id uuid PRIMARY KEY REFERENCES cameras ON DELETE CASCADE,
  reported_at timestamptz NOT NULL,
  signal signal_quality NOT NULL,
  card card_state NOT NULL,
  card_used_mb integer NOT NULL,
  card_total_mb integer NOT NULL,
  data_month_mb double precision NOT NULL,
  data_30d_mb double precision NOT NULL,
  battery_pct integer,
  charging boolean
) WITH (fillfactor = 70);

CREATE TABLE detection_states (
  camera_id uuid PRIMARY KEY REFERENCES cameras ON DELETE CASCADE,
  -- What the phones requested.
  version integer NOT NULL DEFAULT 0,
  enabled boolean NOT NULL DEFAULT true,
  level detection_level NOT NULL DEFAULT 'medium',
  updated_at timestamptz NOT NULL,
  -- What the camera last acknowledged or reported.
  confirmed_version integer NOT NULL DEFAULT 0,
  confirmed_enabled boolean NOT NULL DEFAULT true,
  confirmed_level detection_level NOT NULL DEFAULT 'medium',
  -- When the camera confirmed "off". NULL once either side says "on".
  disabled_since timestamptz,
  revision bigint NOT NULL DEFAULT 0
);

-- The alerts that each camera's current episodes have sent.
CREATE TABLE health_states (
  camera_id uuid PRIMARY KEY REFERENCES cameras ON DELETE CASCADE,
  offline_announced_at timestamptz,
  recovery_announced_at timestamptz,
  -- The lowest threshold announced.
  announced_battery_pct integer,
  is_card_fault_announced boolean NOT NULL DEFAULT false,
  card_working_since timestamptz
);

-- One row.
CREATE TABLE relay_heartbeat (
  id boolean PRIMARY KEY CHECK (id),
  beat_at timestamptz,
  outage_ended_at timestamptz
);
INSERT INTO relay_heartbeat (id) VALUES (true);

CREATE TABLE links (
  id uuid PRIMARY KEY,
  camera_id uuid NOT NULL REFERENCES cameras ON DELETE CASCADE,
  installation_id text,
  camera_name text NOT NULL,
  phone_label text,
  linked_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL,
  -- The passage notification that opened this phone's latest throttle window.
  window_opened_at timestamptz,
  window_category passage_category,
  summary_released_at timestamptz,
  -- The last `requestSequence` of a detection request from this phone, and when it arrived.
  request_sequence bigint,
  request_sequence_at timestamptz,
  UNIQUE (camera_id, installation_id)
);

-- What an operator command has revoked and the running relay has yet to disconnect: a link, or the
-- camera's token where `link_id` is NULL.
CREATE TABLE revocations (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  camera_id uuid NOT NULL REFERENCES cameras ON DELETE CASCADE,
  link_id uuid
);

CREATE TABLE push_registrations (
  link_id uuid PRIMARY KEY REFERENCES links ON DELETE CASCADE,
  push_token text NOT NULL,
  platform text NOT NULL,
  enabled_categories passage_category[] NOT NULL,
  snoozed_until timestamptz
);

CREATE TABLE passages (
  camera_id uuid NOT NULL REFERENCES cameras ON DELETE CASCADE,
  id uuid NOT NULL,
  sequence bigint NOT NULL,
  at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  category passage_category NOT NULL,
  sentence text NOT NULL,
  has_photo boolean NOT NULL,
  PRIMARY KEY (camera_id, id),
  UNIQUE (camera_id, sequence)
) WITH (autovacuum_vacuum_insert_scale_factor = 0.01);
-- Covers a page of passages, whose rows lie on as many heap pages. The frequent vacuum keeps the
-- visibility map current, which an index-only scan needs.
CREATE INDEX passages_by_time ON passages (camera_id, at, id)
  INCLUDE (sequence, received_at, category, sentence, has_photo);

-- A row is deleted when the phone or the push webhook acknowledges it.
CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  link_id uuid NOT NULL REFERENCES push_registrations ON DELETE CASCADE,
  camera_id uuid NOT NULL,
  kind notification_kind NOT NULL,
  sentence text NOT NULL,
  at timestamptz NOT NULL,
  -- The passage shown, and the number of passages that the row stands for. NULL and 0 for an alert.
  passage_id uuid,
  category passage_category,
  has_photo boolean NOT NULL,
  passage_count integer NOT NULL,
  -- The earliest of the rows that were merged into this one.
  created_at timestamptz NOT NULL,
  deliver_at timestamptz NOT NULL,
  -- NULL until `deliver_at` has passed and the row has been offered to the phone.
  released_at timestamptz,
  webhook_enqueued_at timestamptz
);
CREATE INDEX notifications_by_link ON notifications (link_id);
CREATE INDEX notifications_scheduled ON notifications (deliver_at) WHERE released_at IS NULL;
CREATE INDEX notifications_awaiting_webhook ON notifications (released_at) WHERE webhook_enqueued_at IS NULL;

CREATE TABLE recording_segments (
  camera_id uuid NOT NULL REFERENCES cameras ON DELETE CASCADE,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL CHECK (end_at > start_at),
  PRIMARY KEY (camera_id, start_at)
);

-- The live and replay media that a link received in a quarter of an hour. A row outlives its link.
CREATE TABLE viewing_periods (
  camera_id uuid NOT NULL REFERENCES cameras ON DELETE CASCADE,
  link_id uuid NOT NULL,
  start_at timestamptz NOT NULL,
  -- Media that the camera uploaded for this link, and media that it received from another link's upload.
  uploaded_ms bigint NOT NULL,
  shared_ms bigint NOT NULL,
  PRIMARY KEY (camera_id, link_id, start_at)
);

-- When the operator was last mailed about each cause.
CREATE TABLE operator_alerts (
  cause text PRIMARY KEY,
  enqueued_at timestamptz NOT NULL
);

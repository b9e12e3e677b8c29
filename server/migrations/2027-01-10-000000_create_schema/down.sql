DROP TABLE operator_alerts, viewing_periods;
DROP TABLE recording_segments, notifications, passages, push_registrations, links, detection_states,
  revocations, relay_heartbeat, health_states, status_reports, cameras;
DROP TYPE notification_kind, passage_category, detection_level, card_state, signal_quality;

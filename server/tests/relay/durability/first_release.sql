-- One row in every table, as the first migration defines them.
INSERT INTO cameras VALUES
  (gen_random_uuid(), 'Sunpost S1', '\x01', gen_random_uuid(), now(), now(), now(), 1, current_date, 1);
INSERT INTO status_reports SELECT id, now(), 'good', 'ok', 12000, 64000, 310.5, 920.25, 82, true FROM cameras;
INSERT INTO detection_states SELECT id, 2, true, 'high', now(), 1, true, 'low', NULL, 3 FROM cameras;
INSERT INTO health_states SELECT id, NULL, now(), 20, false, NULL FROM cameras;
UPDATE relay_heartbeat SET beat_at = now();
INSERT INTO links
  SELECT gen_random_uuid(), id, 'installation', 'North field', 'Pixel 8', now(), now(), now(), 'animal', now(), 7, now()
  FROM cameras;
INSERT INTO revocations (camera_id, link_id) SELECT id, gen_random_uuid() FROM cameras;
INSERT INTO push_registrations SELECT id, 'push-token', 'android', '{person,animal}', now() FROM links;
INSERT INTO passages SELECT id, gen_random_uuid(), 1, now(), now(), 'person', 'A person waves.', true FROM cameras;
INSERT INTO notifications
  SELECT gen_random_uuid(), links.id, camera_id, 'summary', sentence, at, passages.id, category, true, 4, now(), now()
  FROM links JOIN passages USING (camera_id);
INSERT INTO recording_segments SELECT id, now() - interval '1 hour', now() FROM cameras;
INSERT INTO viewing_periods SELECT camera_id, id, now(), 3000, 1000 FROM links;
INSERT INTO operator_alerts VALUES ('photo_storage', now());

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use uuid::Uuid;

use super::{DetectionLevel, DetectionSettings, DetectionValues, VersionedDetection};
use crate::error::Result;
use crate::schema::detection_states;

/// Changed only under the camera's row lock.
#[derive(Debug, Queryable, Selectable, Identifiable, AsChangeset)]
#[diesel(table_name = detection_states, primary_key(camera_id), treat_none_as_null = true)]
pub struct DetectionState {
    pub camera_id: Uuid,
    version: i32,
    enabled: bool,
    level: DetectionLevel,
    updated_at: DateTime<Utc>,
    confirmed_version: i32,
    confirmed_enabled: bool,
    confirmed_level: DetectionLevel,
    disabled_since: Option<DateTime<Utc>>,
    revision: i64,
}

impl DetectionState {
    pub fn load(connection: &mut PgConnection, camera_id: Uuid) -> Result<Self> {
        Ok(detection_states::table.find(camera_id).select(Self::as_select()).first(connection)?)
    }

    pub(super) fn save(&mut self, connection: &mut PgConnection) -> Result<()> {
        self.revision += 1;
        diesel::update(&*self).set(&*self).execute(connection)?;
        Ok(())
    }

    pub(super) fn get_requested(&self) -> VersionedDetection {
        VersionedDetection { version: self.version, enabled: self.enabled, level: self.level }
    }

    pub(super) fn get_confirmed(&self) -> VersionedDetection {
        VersionedDetection {
            version: self.confirmed_version,
            enabled: self.confirmed_enabled,
            level: self.confirmed_level,
        }
    }

    /// Returns false, and keeps the version, if `values` are already requested.
    pub(super) fn set_requested(&mut self, values: DetectionValues, now: DateTime<Utc>) -> bool {
        if (self.enabled, self.level) == (values.enabled, values.level) {
            return false;
        }
        self.version += 1;
        self.enabled = values.enabled;
        self.level = values.level;
        self.updated_at = now;
        if values.enabled {
            self.disabled_since = None;
        }
        true
    }

    pub(super) fn set_confirmed(&mut self, confirmed: VersionedDetection, now: DateTime<Utc>) {
        self.confirmed_version = confirmed.version;
        self.confirmed_enabled = confirmed.enabled;
        self.confirmed_level = confirmed.level;
        if confirmed.enabled {
            self.disabled_since = None;
        } else if !self.is_pending() {
            self.disabled_since.get_or_insert(now);
        }
    }

    pub(super) fn is_pending(&self) -> bool {
        self.get_requested() != self.get_confirmed()
    }

    /// True for a passage captured after the camera confirmed an "off" that still stands.
    pub fn discards_passage(&self, captured_at: DateTime<Utc>) -> bool {
        self.disabled_since.is_some_and(|since| captured_at >= since)
    }

    pub(super) fn to_settings(&self) -> DetectionSettings {
        DetectionSettings {
            camera_id: self.camera_id,
            enabled: self.enabled,
            level: self.level,
            updated_at: self.updated_at,
            pending: self.is_pending(),
            version: self.version,
            revision: self.revision,
            confirmed_settings: DetectionValues {
                enabled: self.confirmed_enabled,
                level: self.confirmed_level,
            },
        }
    }
}

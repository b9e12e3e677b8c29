//! Notifications about the camera and its links. They need a push registration, and ignore the
//! snooze, the category switches and the throttle.

use chrono::{DateTime, Utc};
use diesel::PgConnection;
use uuid::Uuid;

use super::NotificationKind;
use super::recipient::load_recipients;
use super::row::{Delivery, NotificationRow};
use crate::error::Result;

pub enum Alert {
    CameraOffline,
    CameraOnline,
    BatteryLow { percent: i32 },
    CardMissing,
    CardError,
    PhoneLinked { phone_label: Option<String> },
}

impl Alert {
    fn get_kind(&self) -> NotificationKind {
        match self {
            Self::CameraOffline => NotificationKind::CameraOffline,
            Self::CameraOnline => NotificationKind::CameraOnline,
            Self::BatteryLow { .. } => NotificationKind::BatteryLow,
            Self::CardMissing | Self::CardError => NotificationKind::CardFault,
            Self::PhoneLinked { .. } => NotificationKind::PhoneLinked,
        }
    }

    fn format_sentence(&self) -> String {
        match self {
            Self::CameraOffline => {
                "No contact for over 30 minutes. Check its battery and signal.".into()
            }
            Self::CameraOnline => "The camera is back online.".into(),
            Self::BatteryLow { percent } => {
                format!("The battery is down to {percent}%. Check that the panel gets sun.")
            }
            Self::CardMissing => "The memory card is missing. Nothing is being recorded.".into(),
            Self::CardError => "The memory card has an error. Nothing is being recorded.".into(),
            Self::PhoneLinked { phone_label } => {
                format!(
                    "{} can now see this camera.",
                    phone_label.as_deref().unwrap_or("Another phone")
                )
            }
        }
    }
}

/// Stores `alert` for each of the camera's registered phones. The caller holds the camera's row lock.
pub fn create_alerts(
    connection: &mut PgConnection,
    camera_id: Uuid,
    alert: &Alert,
    now: DateTime<Utc>,
) -> Result<Vec<Delivery>> {
    let mut deliveries = Vec::new();
    for recipient in load_recipients(connection, camera_id)? {
        let row = NotificationRow {
            id: Uuid::now_v7(),
            link_id: recipient.link_id,
            camera_id,
            kind: alert.get_kind(),
            sentence: alert.format_sentence(),
            at: now,
            passage_id: None,
            category: None,
            has_photo: false,
            passage_count: 0,
            created_at: now,
            deliver_at: now,
            released_at: Some(now),
        };
        row.insert(connection)?;
        deliveries.push(row.into_delivery(&recipient));
    }
    Ok(deliveries)
}

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use uuid::Uuid;

use super::recipient::Recipient;
use super::{Notification, NotificationKind};
use crate::error::Result;
use crate::passages::{ImageKind, PassageCategory, PassageRow, format_image_url};
use crate::schema::notifications;

#[derive(Debug, Queryable, Selectable, Insertable)]
#[diesel(table_name = notifications, treat_none_as_default_value = false)]
pub struct NotificationRow {
    pub id: Uuid,
    pub link_id: Uuid,
    pub camera_id: Uuid,
    pub kind: NotificationKind,
    pub sentence: String,
    pub at: DateTime<Utc>,
    pub passage_id: Option<Uuid>,
    pub category: Option<PassageCategory>,
    pub has_photo: bool,
    pub passage_count: i32,
    pub created_at: DateTime<Utc>,
    pub deliver_at: DateTime<Utc>,
    pub released_at: Option<DateTime<Utc>>,
}

/// A released notification, to be emitted once its transaction has committed.
#[derive(Debug)]
pub struct Delivery {
    pub link_id: Uuid,
    pub notification: Notification,
}

impl NotificationRow {
    pub fn from_passage(passage: &PassageRow, link_id: Uuid) -> Self {
        Self {
            id: Uuid::now_v7(),
            link_id,
            camera_id: passage.camera_id,
            kind: NotificationKind::Passage,
            sentence: passage.sentence.clone(),
            at: passage.at,
            passage_id: Some(passage.id),
            category: Some(passage.category),
            has_photo: passage.has_photo,
            passage_count: 1,
            created_at: passage.received_at,
            deliver_at: passage.received_at,
            released_at: None,
        }
    }

    pub fn insert(&self, connection: &mut PgConnection) -> Result<()> {
        diesel::insert_into(notifications::table).values(self).execute(connection)?;
        Ok(())
    }

    pub fn get_priority(&self) -> Option<u8> {
        self.category.map(PassageCategory::get_priority)
    }

    /// A summary of both rows, which shows the passage of the higher priority, or else the later.
    /// It has a new ID, because a phone shows each ID once.
    pub fn merge(self, other: Self) -> Self {
        let passage_count = self.passage_count + other.passage_count;
        let created_at = self.created_at.min(other.created_at);
        let shown = std::cmp::max_by_key(self, other, |row| (row.get_priority(), row.at));
        Self {
            id: Uuid::now_v7(),
            kind: NotificationKind::Summary,
            passage_count,
            created_at,
            ..shown
        }
    }

    pub fn into_delivery(self, recipient: &Recipient) -> Delivery {
        let body = match self.passage_count - 1 {
            ..=0 => self.sentence,
            1 => format!("{} (+1 more passage)", self.sentence),
            other_count => format!("{} (+{other_count} more passages)", self.sentence),
        };
        let photo_passage_id = self.passage_id.filter(|_| self.has_photo);
        let notification = Notification {
            id: self.id,
            kind: self.kind,
            camera_id: self.camera_id,
            title: recipient.camera_name.clone(),
            body,
            at: self.at,
            passage_id: self.passage_id,
            category: self.category,
            thumb_url: photo_passage_id
                .map(|id| format_image_url(self.camera_id, id, ImageKind::Thumbnail)),
        };
        Delivery { link_id: self.link_id, notification }
    }
}

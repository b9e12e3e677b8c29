use chrono::{DateTime, Utc};
use diesel::prelude::*;
use uuid::Uuid;

use super::{ImageKind, Passage, PassageCategory};
use crate::schema::passages;

/// A row of `passages`, without the sequence number that is assigned as it is stored.
#[derive(Clone, Debug, Queryable, Selectable, Insertable)]
#[diesel(table_name = passages)]
pub struct PassageRow {
    pub camera_id: Uuid,
    pub id: Uuid,
    pub at: DateTime<Utc>,
    pub received_at: DateTime<Utc>,
    pub category: PassageCategory,
    pub sentence: String,
    pub has_photo: bool,
}

impl From<PassageRow> for Passage {
    fn from(row: PassageRow) -> Self {
        Self {
            id: row.id,
            camera_id: row.camera_id,
            at: row.at,
            category: row.category,
            sentence: row.sentence,
            photo_url: format_image_url(row.camera_id, row.id, ImageKind::Photo),
            thumb_url: format_image_url(row.camera_id, row.id, ImageKind::Thumbnail),
        }
    }
}

pub fn format_image_url(camera_id: Uuid, passage_id: Uuid, kind: ImageKind) -> String {
    format!("/cameras/{camera_id}/passages/{passage_id}/{}", kind.get_file_name())
}

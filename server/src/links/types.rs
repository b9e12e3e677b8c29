use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LinkRequest {
    /// The activation code. Case, spaces and dashes are ignored.
    pub code: String,
    /// This phone's name for the camera: 1 to 30 code points after trimming and NFC.
    pub name: String,
    /// A random secret of the installation. Its earlier link to the same camera is replaced.
    #[schema(nullable = false, min_length = 1, max_length = 128)]
    pub installation_id: Option<String>,
    /// Shown in the list of linked phones. Truncated to 60 code points.
    #[schema(nullable = false)]
    pub phone_label: Option<String>,
    /// The cameras for which the phone holds a working token.
    #[serde(default)]
    pub linked_camera_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LinkResponse {
    /// The camera's ID.
    pub id: Uuid,
    pub device_token: String,
    pub model: String,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct RenameRequest {
    pub name: String,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LinkedPhone {
    /// The link's ID.
    pub id: Uuid,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub phone_label: Option<String>,
    pub linked_at: DateTime<Utc>,
    pub last_used_at: DateTime<Utc>,
    /// True for the link that made the request.
    pub is_current: bool,
}

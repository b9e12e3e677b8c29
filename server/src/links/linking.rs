//! Exchanges an activation code for a device token.

use std::net::IpAddr;

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use uuid::Uuid;

use super::{LinkRequest, LinkResponse, end_link_access, parse_camera_name};
use crate::auth::Audience;
use crate::cameras::ActivationCode;
use crate::error::{ApiError, ErrorCode, Result};
use crate::notifications::{Alert, Delivery, create_alerts, emit_deliveries};
use crate::schema::{cameras, links};
use crate::state::SharedState;
use crate::text::{truncate_text, validate_text};

const MAX_LINKS_PER_CAMERA: i64 = 5;
const MAX_INSTALLATION_ID_LENGTH: usize = 128;
const MAX_PHONE_LABEL_LENGTH: usize = 60;

#[derive(Insertable)]
#[diesel(table_name = links)]
struct NewLink {
    id: Uuid,
    installation_id: Option<String>,
    camera_name: String,
    phone_label: Option<String>,
    linked_at: DateTime<Utc>,
    last_used_at: DateTime<Utc>,
}

struct StoredLink {
    camera_id: Uuid,
    model: String,
    replaced_link_id: Option<Uuid>,
    alerts: Vec<Delivery>,
}

pub async fn create_link(
    state: &SharedState,
    client_address: IpAddr,
    request: LinkRequest,
) -> Result<LinkResponse> {
    let link = build_link(&request, state.clock.now())?;
    let permit = state.link_attempts.begin_attempt(client_address).await?;
    let state = state.clone();
    // A task of its own, because a disconnect cancels the handler. That must neither release the
    // permit while the hash is computed, nor skip what follows the commit.
    let attempt = tokio::spawn(async move {
        let _permit = permit;
        redeem_code(&state, request, link).await.inspect_err(|error| {
            if error.code() == ErrorCode::UnknownCode {
                state.link_attempts.record_failure(client_address);
            }
        })
    });
    attempt.await.map_err(ApiError::internal)?
}

fn build_link(request: &LinkRequest, now: DateTime<Utc>) -> Result<NewLink> {
    if let Some(installation_id) = &request.installation_id {
        validate_text("installationId", installation_id, MAX_INSTALLATION_ID_LENGTH)?;
    }
    Ok(NewLink {
        id: Uuid::new_v4(),
        installation_id: request.installation_id.clone(),
        camera_name: parse_camera_name(&request.name)?,
        phone_label: request
            .phone_label
            .as_deref()
            .and_then(|label| truncate_text(label, MAX_PHONE_LABEL_LENGTH)),
        linked_at: now,
        last_used_at: now,
    })
}

async fn redeem_code(
    state: &SharedState,
    request: LinkRequest,
    link: NewLink,
) -> Result<LinkResponse> {
    let code = request.code.parse::<ActivationCode>();
    let code = code.map_err(|error| ApiError::new(ErrorCode::UnknownCode, error.to_string()))?;
    let code_hash = code.compute_hash(&state.config.code_pepper).await?;
    let link_id = link.id;
    let StoredLink { camera_id, model, replaced_link_id, alerts } = state
        .database
        .run_transaction(move |connection| {
            store_link(connection, &code_hash, &request.linked_camera_ids, link)
        })
        .await?;

    if let Some(replaced_link_id) = replaced_link_id {
        end_link_access(state, camera_id, replaced_link_id);
    }
    emit_deliveries(state, alerts);
    let device_token = state.token_keys.sign_token(Audience::Phone, camera_id, link_id)?;
    Ok(LinkResponse { id: camera_id, device_token, model })
}

fn store_link(
    connection: &mut PgConnection,
    code_hash: &[u8],
    linked_camera_ids: &[Uuid],
    link: NewLink,
) -> Result<StoredLink> {
    let (camera_id, model) = cameras::table
        .filter(cameras::activation_code_hash.eq(code_hash))
        .select((cameras::id, cameras::model))
        .for_no_key_update()
        .first(connection)
        .optional()?
        .ok_or_else(|| {
            ApiError::new(ErrorCode::UnknownCode, "no camera has this activation code")
        })?;
    if linked_camera_ids.contains(&camera_id) {
        return Err(ApiError::new(ErrorCode::AlreadyAdded, "camera is among linkedCameraIds"));
    }

    let camera_links = links::table.filter(links::camera_id.eq(camera_id));
    // A NULL `installation_id` equals no row.
    let replaced_link_id =
        diesel::delete(camera_links.filter(links::installation_id.eq(&link.installation_id)))
            .returning(links::id)
            .get_result(connection)
            .optional()?;
    if camera_links.count().get_result::<i64>(connection)? >= MAX_LINKS_PER_CAMERA {
        let message = format!("camera is already linked to {MAX_LINKS_PER_CAMERA} phones");
        return Err(ApiError::new(ErrorCode::PhoneLimitReached, message));
    }
    // The other phones were alerted when the replaced link was created.
    let alert = Alert::PhoneLinked { phone_label: link.phone_label.clone() };
    let alerts = match replaced_link_id {
        Some(_) => Vec::new(),
        None => create_alerts(connection, camera_id, &alert, link.linked_at)?,
    };
    diesel::insert_into(links::table)
        .values((link, links::camera_id.eq(camera_id)))
        .execute(connection)?;
    Ok(StoredLink { camera_id, model, replaced_link_id, alerts })
}

//! The operator's commands on a camera's credentials.

use diesel::prelude::*;
use serde::Serialize;
use uuid::Uuid;

use super::revocations::publish_revocation;
use super::{ActivationCode, lock_camera};
use crate::auth::Audience;
use crate::error::{ApiError, Result};
use crate::schema::{cameras, detection_states, health_states, links};
use crate::state::SharedState;

const CAMERA_MODEL: &str = "Sunpost S1";

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct ProvisionedCamera {
    pub camera_id: Uuid,
    pub activation_code: ActivationCode,
    pub camera_token: String,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct ReplacedCode {
    pub camera_id: Uuid,
    pub activation_code: ActivationCode,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct ReplacedToken {
    pub camera_id: Uuid,
    pub camera_token: String,
}

pub async fn provision_camera(
    state: &SharedState,
    activation_code: ActivationCode,
) -> Result<ProvisionedCamera> {
    let code_hash = activation_code.compute_hash(&state.config.code_pepper).await?;
    let (camera_id, token_id, now) = (Uuid::new_v4(), Uuid::new_v4(), state.clock.now());
    let camera_token = state.token_keys.sign_token(Audience::Camera, camera_id, token_id)?;
    let insert_camera = move |connection: &mut PgConnection| {
        let row_count = diesel::insert_into(cameras::table)
            .values((
                cameras::id.eq(camera_id),
                cameras::model.eq(CAMERA_MODEL),
                cameras::activation_code_hash.eq(code_hash),
                cameras::token_id.eq(token_id),
                cameras::created_at.eq(now),
            ))
            .on_conflict_do_nothing()
            .execute(connection)?;
        if row_count == 0 {
            return Err(ApiError::invalid_request("activation code belongs to another camera"));
        }
        diesel::insert_into(detection_states::table)
            .values((
                detection_states::camera_id.eq(camera_id),
                detection_states::updated_at.eq(now),
            ))
            .execute(connection)?;
        diesel::insert_into(health_states::table)
            .values(health_states::camera_id.eq(camera_id))
            .execute(connection)?;
        Ok(())
    };
    state.database.run_transaction(insert_camera).await?;
    Ok(ProvisionedCamera { camera_id, activation_code, camera_token })
}

/// Removes every link and replaces the activation code.
pub async fn reset_camera(state: &SharedState, camera_id: Uuid) -> Result<ReplacedCode> {
    let activation_code = ActivationCode::generate();
    let code_hash = activation_code.compute_hash(&state.config.code_pepper).await?;
    let replace_code = move |connection: &mut PgConnection| {
        lock_camera(connection, camera_id)?;
        diesel::update(cameras::table.find(camera_id))
            .set(cameras::activation_code_hash.eq(code_hash))
            .execute(connection)?;
        let delete_links = diesel::delete(links::table.filter(links::camera_id.eq(camera_id)));
        for link_id in delete_links.returning(links::id).load(connection)? {
            publish_revocation(connection, camera_id, Some(link_id))?;
        }
        Ok(())
    };
    state.database.run_transaction(replace_code).await?;
    Ok(ReplacedCode { camera_id, activation_code })
}

pub async fn rotate_camera_token(state: &SharedState, camera_id: Uuid) -> Result<ReplacedToken> {
    let token_id = Uuid::new_v4();
    let camera_token = state.token_keys.sign_token(Audience::Camera, camera_id, token_id)?;
    let replace_token = move |connection: &mut PgConnection| {
        lock_camera(connection, camera_id)?;
        diesel::update(cameras::table.find(camera_id))
            .set(cameras::token_id.eq(token_id))
            .execute(connection)?;
        publish_revocation(connection, camera_id, None)
    };
    state.database.run_transaction(replace_token).await?;
    Ok(ReplacedToken { camera_id, camera_token })
}

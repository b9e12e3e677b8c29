use diesel::prelude::*;

use super::PushRegistration;
use crate::auth::AuthenticatedLink;
use crate::error::Result;
use crate::links::lock_link;
use crate::passages::PassageCategory;
use crate::schema::push_registrations;
use crate::text::validate_text;

const MAX_PUSH_TOKEN_LENGTH: usize = 4096;
const MAX_PLATFORM_LENGTH: usize = 32;

pub fn save_registration(
    connection: &mut PgConnection,
    link: AuthenticatedLink,
    registration: &PushRegistration,
) -> Result<()> {
    validate_text("pushToken", &registration.push_token, MAX_PUSH_TOKEN_LENGTH)?;
    validate_text("platform", &registration.platform, MAX_PLATFORM_LENGTH)?;
    let categories = registration.enabled_categories.as_deref().unwrap_or(&PassageCategory::ALL);
    let categories: Vec<_> = categories.iter().copied().map(Some).collect();
    let values = (
        push_registrations::push_token.eq(&registration.push_token),
        push_registrations::platform.eq(&registration.platform),
        push_registrations::enabled_categories.eq(&categories),
        push_registrations::snoozed_until.eq(registration.snoozed_until),
    );

    lock_link(connection, link)?;
    diesel::insert_into(push_registrations::table)
        .values((push_registrations::link_id.eq(link.link_id), values.clone()))
        .on_conflict(push_registrations::link_id)
        .do_update()
        .set(values)
        .execute(connection)?;
    Ok(())
}

pub fn delete_registration(connection: &mut PgConnection, link: AuthenticatedLink) -> Result<()> {
    lock_link(connection, link)?;
    diesel::delete(push_registrations::table.find(link.link_id)).execute(connection)?;
    Ok(())
}

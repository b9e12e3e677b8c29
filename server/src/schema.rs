// @generated automatically by Diesel CLI.

pub mod sql_types {
    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "card_state"))]
    pub struct CardState;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "detection_level"))]
    pub struct DetectionLevel;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "notification_kind"))]
    pub struct NotificationKind;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "passage_category"))]
    pub struct PassageCategory;

    #[derive(diesel::query_builder::QueryId, diesel::sql_types::SqlType)]
    #[diesel(postgres_type(name = "signal_quality"))]
    pub struct SignalQuality;
}

diesel::table! {
    cameras (id) {
        id -> Uuid,
        model -> Text,
        activation_code_hash -> Bytea,
        token_id -> Uuid,
        created_at -> Timestamptz,
        last_seen -> Nullable<Timestamptz>,
        online_since -> Nullable<Timestamptz>,
        last_passage_sequence -> Int8,
        quota_day -> Nullable<Date>,
        quota_count -> Int4,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::DetectionLevel;

    detection_states (camera_id) {
        camera_id -> Uuid,
        version -> Int4,
        enabled -> Bool,
        level -> DetectionLevel,
        updated_at -> Timestamptz,
        confirmed_version -> Int4,
        confirmed_enabled -> Bool,
        confirmed_level -> DetectionLevel,
        disabled_since -> Nullable<Timestamptz>,
        revision -> Int8,
    }
}

diesel::table! {
    health_states (camera_id) {
        camera_id -> Uuid,
        offline_announced_at -> Nullable<Timestamptz>,
        recovery_announced_at -> Nullable<Timestamptz>,
        announced_battery_pct -> Nullable<Int4>,
        is_card_fault_announced -> Bool,
        card_working_since -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::PassageCategory;

    links (id) {
        id -> Uuid,
        camera_id -> Uuid,
        installation_id -> Nullable<Text>,
        camera_name -> Text,
        phone_label -> Nullable<Text>,
        linked_at -> Timestamptz,
        last_used_at -> Timestamptz,
        window_opened_at -> Nullable<Timestamptz>,
        window_category -> Nullable<PassageCategory>,
        summary_released_at -> Nullable<Timestamptz>,
        request_sequence -> Nullable<Int8>,
        request_sequence_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::NotificationKind;
    use super::sql_types::PassageCategory;

    notifications (id) {
        id -> Uuid,
        link_id -> Uuid,
        camera_id -> Uuid,
        kind -> NotificationKind,
        sentence -> Text,
        at -> Timestamptz,
        passage_id -> Nullable<Uuid>,
        category -> Nullable<PassageCategory>,
        has_photo -> Bool,
        passage_count -> Int4,
        created_at -> Timestamptz,
        deliver_at -> Timestamptz,
        released_at -> Nullable<Timestamptz>,
        webhook_enqueued_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    operator_alerts (cause) {
        cause -> Text,
        enqueued_at -> Timestamptz,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::PassageCategory;

    passages (camera_id, id) {
        camera_id -> Uuid,
        id -> Uuid,
        sequence -> Int8,
        at -> Timestamptz,
        received_at -> Timestamptz,
        category -> PassageCategory,
        sentence -> Text,
        has_photo -> Bool,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::PassageCategory;

    push_registrations (link_id) {
        link_id -> Uuid,
        push_token -> Text,
        platform -> Text,
        enabled_categories -> Array<Nullable<PassageCategory>>,
        snoozed_until -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    recording_segments (camera_id, start_at) {
        camera_id -> Uuid,
        start_at -> Timestamptz,
        end_at -> Timestamptz,
    }
}

diesel::table! {
    relay_heartbeat (id) {
        id -> Bool,
        beat_at -> Nullable<Timestamptz>,
        outage_ended_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    revocations (id) {
        id -> Int8,
        camera_id -> Uuid,
        link_id -> Nullable<Uuid>,
    }
}

diesel::table! {
    use diesel::sql_types::*;
    use super::sql_types::SignalQuality;
    use super::sql_types::CardState;

    status_reports (camera_id) {
        camera_id -> Uuid,
        reported_at -> Timestamptz,
        signal -> SignalQuality,
        card -> CardState,
        card_used_mb -> Int4,
        card_total_mb -> Int4,
        data_month_mb -> Float8,
        data_30d_mb -> Float8,
        battery_pct -> Nullable<Int4>,
        charging -> Nullable<Bool>,
    }
}

diesel::table! {
    viewing_periods (camera_id, link_id, start_at) {
        camera_id -> Uuid,
        link_id -> Uuid,
        start_at -> Timestamptz,
        uploaded_ms -> Int8,
        shared_ms -> Int8,
    }
}

diesel::joinable!(detection_states -> cameras (camera_id));
diesel::joinable!(health_states -> cameras (camera_id));
diesel::joinable!(links -> cameras (camera_id));
diesel::joinable!(notifications -> push_registrations (link_id));
diesel::joinable!(passages -> cameras (camera_id));
diesel::joinable!(push_registrations -> links (link_id));
diesel::joinable!(recording_segments -> cameras (camera_id));
diesel::joinable!(revocations -> cameras (camera_id));
diesel::joinable!(status_reports -> cameras (camera_id));
diesel::joinable!(viewing_periods -> cameras (camera_id));

diesel::allow_tables_to_appear_in_same_query!(
    cameras,
    detection_states,
    health_states,
    links,
    notifications,
    operator_alerts,
    passages,
    push_registrations,
    recording_segments,
    relay_heartbeat,
    revocations,
    status_reports,
    viewing_periods,
);

use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::path::{Operation, ParameterBuilder, ParameterIn};
use utoipa::openapi::security::{HttpAuthScheme, HttpBuilder, SecurityRequirement, SecurityScheme};
use utoipa::openapi::{
    Content, KnownFormat, ObjectBuilder, Ref, RefOr, Required, ResponseBuilder, SchemaFormat, Type,
};
use utoipa_actix_web::AppExt;

use crate::{detection, error, notifications, recordings, replay, status, streams, talk};

const DEVICE_TOKEN_SCHEME: &str = "deviceToken";
const CAMERA_TOKEN_SCHEME: &str = "cameraToken";

/// Lists the schemas that no route refers to, such as the socket payloads.
#[derive(OpenApi)]
#[openapi(
    info(title = "Sunpost relay"),
    components(schemas(
        detection::DetectionAck,
        detection::VersionedDetection,
        error::ErrorBody,
        notifications::Notification,
        recordings::RecordingsAck,
        recordings::RecordingsUpdate,
        replay::ReplayFetch,
        status::StatusReport,
        status::StatusReportAck,
        streams::StreamCommand,
        talk::TalkAck,
        talk::TalkCommand,
        talk::TalkEnded,
        talk::TalkRequest,
    ))
)]
struct BaseDocument;

/// The text of `openapi.json`.
pub fn render_openapi() -> serde_json::Result<String> {
    let app = App::new().into_utoipa_app().openapi(BaseDocument::openapi());
    let (_, mut document) = app.configure(super::configure_routes).split_for_parts();
    document.info.license = None;

    let components = document.components.get_or_insert_default();
    for name in [DEVICE_TOKEN_SCHEME, CAMERA_TOKEN_SCHEME] {
        let scheme = HttpBuilder::new().scheme(HttpAuthScheme::Bearer).bearer_format("JWT");
        components.add_security_scheme(name, SecurityScheme::Http(scheme.build()));
    }
    for (path, item) in &mut document.paths.paths {
        let operations =
            [&mut item.get, &mut item.put, &mut item.post, &mut item.patch, &mut item.delete];
        for operation in operations.into_iter().flatten() {
            add_common_parts(path, operation);
        }
    }
    Ok(document.to_pretty_json()? + "\n")
}

/// Adds the error response, the `cameraId` parameter and, unless the route declares its own, the
/// security requirement.
fn add_common_parts(path: &str, operation: &mut Operation) {
    let content = Content::new(Some(Ref::from_schema_name("ErrorBody")));
    let error = ResponseBuilder::new().description("An error").content("application/json", content);
    operation.responses.responses.insert("default".to_owned(), error.into());
    operation.tags = None;

    let scheme = if path.contains("/uplink/") { CAMERA_TOKEN_SCHEME } else { DEVICE_TOKEN_SCHEME };
    operation.security.get_or_insert_with(|| vec![SecurityRequirement::new(scheme, [""; 0])]);

    if path.contains("{cameraId}") {
        let schema = ObjectBuilder::new()
            .schema_type(Type::String)
            .format(Some(SchemaFormat::KnownFormat(KnownFormat::Uuid)));
        let parameter = ParameterBuilder::new()
            .name("cameraId")
            .parameter_in(ParameterIn::Path)
            .required(Required::True)
            .schema(Some(schema));
        let parameters = operation.parameters.get_or_insert_default();
        parameters.retain(
            |parameter| !matches!(parameter, RefOr::T(parameter) if parameter.name == "cameraId"),
        );
        parameters.insert(0, parameter.build().into());
    }
}

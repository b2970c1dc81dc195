use aide::axum::ApiRouter;
use aide::openapi::OpenApi;
use strum::IntoEnumIterator;

use crate::models::change::Change;
use crate::models::entities::EntityType;
use crate::models::error::ErrorResponse;
use crate::models::sync::{PullResponse, PushRequest, PushResponse};
use crate::models::workspace::CreateWorkspaceRequest;

/// Returns the text of `openapi.json`.
pub fn render_document() -> String {
    aide::generate::in_context(|context| {
        for entity_type in EntityType::iter() {
            (entity_type.definition().register_schema)(&mut context.schema);
        }
        context.schema.subschema_for::<PushRequest<Change>>();
        context.schema.subschema_for::<PushResponse>();
        context.schema.subschema_for::<PullResponse>();
        context.schema.subschema_for::<ErrorResponse>();
        context.schema.subschema_for::<CreateWorkspaceRequest>();
    });
    let mut document = OpenApi::default();
    let _ = ApiRouter::<()>::new().finish_api_with(&mut document, |api| {
        api.title("Registra API").version(env!("CARGO_PKG_VERSION"))
    });
    serde_json::to_string_pretty(&document).expect("the document has only string keys") + "\n"
}

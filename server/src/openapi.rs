use aide::openapi::{OpenApi, SecurityScheme};
use axum::Json;
use heck::ToUpperCamelCase;
use strum::IntoEnumIterator;

use crate::middleware::authentication::SECURITY_SCHEME;
use crate::models::entities::EntityType;
use crate::models::error::ErrorResponse;
use crate::models::sync::{LiveCredentials, LiveNotification};
use crate::routes;

/// Returns the text of `openapi.json`.
pub fn render_document() -> String {
    let router = routes::build_router();
    // No route's body refers to these schemas, so aide would leave them out.
    aide::generate::in_context(|context| {
        for entity_type in EntityType::iter() {
            let name = entity_type.as_str().to_upper_camel_case();
            let schema = (entity_type.definition().build_schema)(&mut context.schema);
            context.schema.definitions_mut().insert(name, schema.to_value());
        }
        context.schema.subschema_for::<LiveCredentials>();
        context.schema.subschema_for::<LiveNotification>();
    });
    let bearer_scheme = SecurityScheme::Http {
        scheme: "bearer".to_owned(),
        bearer_format: None,
        description: Some("A session token or, for sync and files, an app token.".to_owned()),
        extensions: Default::default(),
    };

    let mut document = OpenApi::default();
    let _router = router.finish_api_with(&mut document, |api| {
        api.title("Registra API")
            .version(env!("CARGO_PKG_VERSION"))
            .security_scheme(SECURITY_SCHEME, bearer_scheme)
            .default_response::<Json<ErrorResponse>>()
    });
    serde_json::to_string_pretty(&document).expect("the document has only string keys") + "\n"
}

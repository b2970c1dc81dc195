use std::fs::File;
use std::time::{Duration, SystemTime};

use registra_server::services::cleanup::remove_expired_data;

use crate::support::*;

const SELECT_NON_EMPTY_TABLES: &str = "select concat_ws(' ',
    (select 'sessions' from sessions limit 1),
    (select 'magic_links' from magic_links limit 1),
    (select 'invitations' from invitations limit 1),
    (select 'rate_limits' from rate_limits limit 1))";

async fn start_with_expiring_rows(pool: PgPool) -> TestServer {
    let (server, admin) = start_with_workspace(pool).await;
    server.send_invitation(&admin, COLLEAGUE_EMAIL, "user").await;
    server.request_magic_link(COLLEAGUE_EMAIL).await;
    server
}

#[sqlx::test]
async fn unexpired_rows_are_kept(pool: PgPool) {
    let server = start_with_expiring_rows(pool).await;

    remove_expired_data(&server.state).await.unwrap();

    assert_eq!(
        server.query_text(SELECT_NON_EMPTY_TABLES).await,
        "sessions magic_links invitations rate_limits"
    );
}

#[sqlx::test]
async fn expired_rows_are_removed(pool: PgPool) {
    let server = start_with_expiring_rows(pool).await;
    let expire_all_rows = "update sessions set expires_at = 'yesterday';
                           update magic_links set expires_at = 'yesterday';
                           update invitations set expires_at = 'yesterday';
                           update rate_limits set expires_at = 'yesterday'";
    server.execute_sql(expire_all_rows).await;

    remove_expired_data(&server.state).await.unwrap();

    assert_eq!(server.query_text(SELECT_NON_EMPTY_TABLES).await, "");
}

#[sqlx::test]
async fn only_abandoned_partial_uploads_are_removed(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let file_key = get_text(&admin.upload_file("abc").await.body["fileKey"]);
    let root_directory = server.files_directory.path();
    let stored_path = root_directory.join(&admin.workspace_id).join(file_key);
    let abandoned_path = root_directory.join("partial/abandoned");
    let in_progress_path = root_directory.join("partial/in-progress");
    let two_hours_ago = SystemTime::now() - Duration::from_hours(2);
    File::create(&stored_path).unwrap().set_modified(two_hours_ago).unwrap();
    File::create(&abandoned_path).unwrap().set_modified(two_hours_ago).unwrap();
    File::create(&in_progress_path).unwrap();

    remove_expired_data(&server.state).await.unwrap();

    assert!(!abandoned_path.exists());
    assert!(in_progress_path.exists());
    assert!(stored_path.exists());
}

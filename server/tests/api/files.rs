use std::fs;

use reqwest::Method;
use reqwest::multipart::Form;

use crate::support::*;

const MAX_FILE_BYTES: usize = 50 * 1024 * 1024;
const SHA256_OF_ABC: &str = "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad";

fn count_files(server: &TestServer) -> usize {
    let directories = fs::read_dir(&server.files_directory).unwrap();
    directories.map(|directory| fs::read_dir(directory.unwrap().path()).unwrap().count()).sum()
}

#[sqlx::test]
async fn a_file_is_downloaded_by_the_sha256_of_its_content(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;

    let upload = admin.upload_file("abc").await.expect_success();

    assert_eq!(upload, json!({ "fileKey": SHA256_OF_ABC }));
    assert_eq!(admin.get(&format!("/files/{SHA256_OF_ABC}")).await.text, "abc");
}

#[sqlx::test]
async fn a_repeated_upload_stores_one_file(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;

    let (first, second) = tokio::join!(admin.upload_file("abc"), admin.upload_file("abc"));

    assert_eq!(first.expect_success(), second.expect_success());
    assert_eq!(count_files(&server), 1);
}

#[sqlx::test]
async fn a_download_is_an_uncompressed_attachment_with_nosniff(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let file_key = get_text(&admin.upload_file("<p>".repeat(2000)).await.body["fileKey"]);
    let request = admin.build_request(Method::GET, &format!("/files/{file_key}"));

    let download = send_request(request.header("Accept-Encoding", "gzip")).await;

    assert_eq!(download.headers["content-length"], "6000");
    assert_eq!(download.headers["content-disposition"], "attachment");
    assert_eq!(download.headers["x-content-type-options"], "nosniff");
}

#[sqlx::test]
async fn a_file_is_not_found_from_another_workspace(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let other_admin = server.create_workspace(COLLEAGUE_EMAIL).await;
    admin.upload_file("abc").await.expect_success();
    other_admin.upload_file("other").await.expect_success();
    let relative_path = format!("..%2F{}%2F{SHA256_OF_ABC}", admin.workspace_id);

    for file_key in [SHA256_OF_ABC, &relative_path] {
        assert_eq!(
            other_admin.get(&format!("/files/{file_key}")).await.get_error(),
            (404, "not_found")
        );
    }
}

#[sqlx::test]
async fn a_file_of_50_mb_is_complete_when_its_key_is_returned(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;

    let upload = admin.upload_file(vec![7; MAX_FILE_BYTES]).await.expect_success();

    let path =
        server.files_directory.path().join(&admin.workspace_id).join(get_text(&upload["fileKey"]));
    assert_eq!(fs::metadata(path).unwrap().len(), MAX_FILE_BYTES as u64);
}

#[sqlx::test]
async fn a_file_above_50_mb_is_413_and_leaves_nothing(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;

    let response = admin.upload_file(vec![7; MAX_FILE_BYTES + 1]).await;

    assert_eq!(response.get_error(), (413, "payload_too_large"));
    assert_eq!(count_files(&server), 0);
}

#[sqlx::test]
async fn a_truncated_upload_is_400_and_leaves_nothing(pool: PgPool) {
    let (server, admin) = start_with_workspace(pool).await;
    let request = admin
        .build_request(Method::POST, "/files")
        .header("Content-Type", "multipart/form-data; boundary=b")
        .body("--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\nfirst half");

    let response = send_request(request).await;

    assert_eq!(response.get_error(), (400, "bad_request"));
    assert_eq!(count_files(&server), 0);
}

#[sqlx::test]
async fn an_upload_without_a_file_part_names_the_part(pool: PgPool) {
    let (_server, admin) = start_with_workspace(pool).await;
    let form = Form::new().text("document", "abc");

    let response = send_request(admin.build_request(Method::POST, "/files").multipart(form)).await;

    assert_eq!(response.body["error"]["message"], "file is required");
}

fn main() {
    // `sqlx::migrate!` embeds this directory, but does not make Cargo watch it.
    println!("cargo:rerun-if-changed=migrations");
}

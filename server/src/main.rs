fn main() {
    print!("{}", registra_server::openapi::render_document());
}

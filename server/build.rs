fn main() {
    // `embed_migrations!` does not notice a change in this directory by itself.
    println!("cargo::rerun-if-changed=migrations");
}

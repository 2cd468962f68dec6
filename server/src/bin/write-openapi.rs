//! Writes `server/openapi.json` from the handlers' annotations.

fn main() -> anyhow::Result<()> {
    let document = keiroku_server::router::build_openapi().to_pretty_json()?;
    let output_path = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");
    Ok(std::fs::write(output_path, document + "\n")?)
}

use sunpost_relay::app::render_openapi;

#[test]
fn the_committed_document_is_current() {
    let is_current = render_openapi().unwrap() == include_str!("../../../openapi.json");
    assert!(is_current, "server/openapi.json is stale: run `npm run generate:api`");
}

#[test]
fn every_schema_reference_resolves() {
    let text = render_openapi().unwrap();
    let document: serde_json::Value = serde_json::from_str(&text).unwrap();
    let names: Vec<_> = text
        .split("#/components/schemas/")
        .skip(1)
        .map(|rest| rest.split('"').next().unwrap())
        .collect();

    assert!(names.contains(&"Passage"));
    for name in names {
        assert!(document["components"]["schemas"][name].is_object(), "{name} is not defined");
    }
}

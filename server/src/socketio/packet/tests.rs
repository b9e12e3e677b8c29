use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use serde_json::json;

use super::*;

fn decode_text(text: &str) -> IncomingPacket {
    Decoder::default().decode_text(text).unwrap().unwrap()
}

fn decode_messages(encoded: EncodedPacket) -> IncomingPacket {
    let mut decoder = Decoder::default();
    let packet = decoder.decode_text(&encoded.text).unwrap();
    match encoded.attachment {
        Some(attachment) => decoder.decode_attachment(attachment).unwrap().unwrap(),
        None => packet.unwrap(),
    }
}

fn generate_json() -> impl Strategy<Value = Value> {
    let leaf = prop_oneof![
        Just(Value::Null),
        any::<bool>().prop_map(Value::from),
        any::<i64>().prop_map(Value::from),
        any::<String>().prop_map(Value::from),
    ];
    leaf.prop_recursive(3, 16, 4, |inner| {
        prop_oneof![
            prop::collection::vec(inner.clone(), 0..4).prop_map(Value::from),
            prop::collection::vec((any::<String>(), inner), 0..4).prop_map(Value::from_iter),
        ]
    })
}

fn generate_payload() -> impl Strategy<Value = Payload> {
    prop_oneof![
        Just(Payload::Empty),
        generate_json().prop_map(Payload::Json),
        any::<Vec<u8>>().prop_map(|bytes| Payload::Binary(bytes.into())),
    ]
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(5),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn event_round_trips(name: String, payload in generate_payload(), ack_id: Option<u64>) {
        let encoded = OutgoingPacket::Event { name: &name, payload: payload.clone(), ack_id }.encode();

        prop_assert_eq!(decode_messages(encoded), IncomingPacket::Event(Event { name, payload, ack_id }));
    }

    #[test]
    fn acknowledgement_round_trips(payload in generate_payload(), ack_id: u64) {
        let encoded = OutgoingPacket::Ack { ack_id, payload: payload.clone() }.encode();

        prop_assert_eq!(decode_messages(encoded), IncomingPacket::Ack { ack_id, payload });
    }

    #[test]
    fn truncated_event_is_rejected(name: String, value in generate_json(), index: prop::sample::Index) {
        let encoded = OutgoingPacket::Event { name: &name, payload: Payload::Json(value), ack_id: Some(7) }.encode();
        let truncated: String = encoded.text.chars().take(index.index(encoded.text.chars().count())).collect();

        prop_assert!(Decoder::default().decode_text(&truncated).is_err());
    }

    #[test]
    fn event_without_a_json_array_is_rejected(text in r#"4[2356][-0-9/,{}"é🐴]{0,24}"#) {
        prop_assert!(Decoder::default().decode_text(&text).is_err());
    }
}

#[test]
fn decodes_connect_with_its_auth_object() {
    assert_eq!(
        decode_text(r#"40{"token":"123"}"#),
        IncomingPacket::Connect { auth: json!({ "token": "123" }) }
    );
}

#[test]
fn encodes_a_binary_event_as_a_placeholder_and_an_attachment() {
    let payload = Payload::Binary(Bytes::from_static(&[1, 2]));

    let encoded = OutgoingPacket::Event { name: "baz", payload, ack_id: Some(12) }.encode();

    assert_eq!(encoded.text, r#"451-12["baz",{"_placeholder":true,"num":0}]"#);
    assert_eq!(encoded.attachment.unwrap(), [1, 2].as_slice());
}

#[test]
fn selects_the_attachment_that_the_placeholder_names() {
    let mut decoder = Decoder::default();
    decoder
        .decode_text(r#"462-3[{"_placeholder":true,"num":1},{"_placeholder":true,"num":0}]"#)
        .unwrap();

    assert_eq!(decoder.decode_attachment("first".into()), Ok(None));
    assert_eq!(
        decoder.decode_attachment("second".into()),
        Ok(Some(IncomingPacket::Ack { ack_id: 3, payload: Payload::Binary("second".into()) }))
    );
}

#[test]
fn accepts_a_pong_before_an_attachment() {
    let mut decoder = Decoder::default();
    decoder.decode_text(r#"451-["a",{"_placeholder":true,"num":0}]"#).unwrap();

    assert_eq!(decoder.decode_text("3"), Ok(Some(IncomingPacket::Pong)));
}

#[test]
fn rejects_an_event_in_place_of_an_attachment() {
    let mut decoder = Decoder::default();
    decoder.decode_text(r#"451-["a",{"_placeholder":true,"num":0}]"#).unwrap();

    assert!(decoder.decode_text(r#"42["b"]"#).is_err());
}

#[test]
fn rejects_an_attachment_without_a_binary_packet() {
    assert!(Decoder::default().decode_attachment("audio".into()).is_err());
}

#[test]
fn rejects_malformed_packets() {
    for text in [
        "",
        "é",
        "abc",
        "4",
        "4é",
        "47",
        "4abc",
        "40\"token\"",
        "41{}",
        "42{}",
        "42[]",
        "42[1]",
        "43[]",
        "44{}",
        r#"42abc["a"]"#,
        r#"42/admin,["a"]"#,
        r#"45["a"]"#,
        r#"450-["a"]"#,
        r#"4511-["a"]"#,
        r#"4299999999999999999999["a"]"#,
    ] {
        assert!(Decoder::default().decode_text(text).is_err(), "accepted {text:?}");
    }
}

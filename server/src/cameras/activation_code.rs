use std::str::FromStr;

use argon2::{Algorithm, Argon2, Params, Version};
use rand::seq::IndexedRandom;
use serde::Serialize;
use unicode_normalization::UnicodeNormalization;

use crate::error::{ApiError, Result};

const CODE_LENGTH: usize = 12;

/// Leaves out 0, O and Q; 1, I and L; and the letters that resemble 2, 5, 6, 8 and V.
const GENERATED_ALPHABET: &[u8] = b"23456789ACDEFHJKMNPRTVWXY";

// Changing the salt or a parameter invalidates every printed code. The salt is constant so that a
// lookup is one hash and one index probe; the pepper is the secret.
const SALT: &[u8] = b"sunpost-activation-code-v1";
const MEMORY_KIB: u32 = 19 * 1024;
const ITERATION_COUNT: u32 = 2;
const HASH_BYTES: usize = 32;

/// Twelve upper-case ASCII letters and digits.
#[derive(Clone, PartialEq, Eq, Serialize)]
pub struct ActivationCode(String);

#[derive(Debug, thiserror::Error)]
#[error("an activation code is {CODE_LENGTH} letters and digits")]
pub struct MalformedCodeError;

impl FromStr for ActivationCode {
    type Err = MalformedCodeError;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let code: String = text
            .nfkc()
            .filter(|&character| !is_separator(character))
            .flat_map(char::to_uppercase)
            .collect();
        let is_valid =
            code.len() == CODE_LENGTH && code.bytes().all(|byte| byte.is_ascii_alphanumeric());
        is_valid.then_some(Self(code)).ok_or(MalformedCodeError)
    }
}

/// Spaces, zero-width characters, the soft hyphen, and Unicode's `Dash` property after NFKC.
fn is_separator(character: char) -> bool {
    character.is_whitespace()
        || matches!(
            character,
            '\u{200B}'..='\u{200F}' | '\u{2060}' | '\u{FEFF}' | '\u{180E}' | '\u{AD}'
                | '-' | '\u{58A}' | '\u{5BE}' | '\u{1400}' | '\u{1806}' | '\u{2010}'..='\u{2015}' | '\u{2053}' | '\u{2212}'
                | '\u{2E17}' | '\u{2E1A}' | '\u{2E3A}' | '\u{2E3B}' | '\u{2E40}' | '\u{2E5D}' | '\u{301C}' | '\u{3030}' | '\u{30A0}'
                | '\u{10D6E}' | '\u{10EAD}'
        )
}

impl ActivationCode {
    pub fn generate() -> Self {
        let mut rng = rand::rng();
        let bytes = std::iter::from_fn(|| GENERATED_ALPHABET.choose(&mut rng).copied());
        Self(bytes.take(CODE_LENGTH).map(char::from).collect())
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    /// The Argon2id hash, computed on a blocking thread.
    pub async fn compute_hash(&self, pepper: &str) -> Result<Vec<u8>> {
        let (code, pepper) = (self.0.clone(), pepper.to_owned());
        let task = tokio::task::spawn_blocking(move || hash_code(&code, &pepper));
        task.await.map_err(ApiError::internal)?.map_err(ApiError::internal)
    }
}

fn hash_code(code: &str, pepper: &str) -> argon2::Result<Vec<u8>> {
    let params = Params::new(MEMORY_KIB, ITERATION_COUNT, 1, Some(HASH_BYTES))?;
    let argon2 =
        Argon2::new_with_secret(pepper.as_bytes(), Algorithm::Argon2id, Version::V0x13, params)?;
    let mut hash = vec![0; HASH_BYTES];
    argon2.hash_password_into(code.as_bytes(), SALT, &mut hash)?;
    Ok(hash)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    const SEPARATORS: &str =
        "[ \t\n\u{A0}\u{2009}\u{3000}\u{200B}\u{2010}-\u{2015}\u{2212}\u{FF0D}-]{0,2}";

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn case_and_separators_do_not_change_the_code(parts in prop::collection::vec(("[a-zA-Z0-9]", SEPARATORS), CODE_LENGTH)) {
            let typed: String = parts.iter().map(|(symbol, separator)| format!("{symbol}{separator}")).collect();
            let expected: String = parts.iter().map(|(symbol, _)| symbol.to_uppercase()).collect();
            prop_assert_eq!(typed.parse::<ActivationCode>().unwrap().0, expected);
        }

        #[test]
        fn any_other_length_is_malformed(text in "[A-Z0-9]{0,11}|[A-Z0-9]{13,20}") {
            prop_assert!(text.parse::<ActivationCode>().is_err());
        }
    }

    #[test]
    fn full_width_characters_are_folded() {
        let code: ActivationCode = "ｋ７ｍ２９ｘｑ４ｔｂ８ｒ".parse().unwrap();
        assert_eq!(code.as_str(), "K7M29XQ4TB8R");
    }

    #[test]
    fn a_generated_code_has_no_look_alike_character() {
        let codes: String = (0..100).map(|_| ActivationCode::generate().0).collect();
        assert_eq!(codes.len(), 100 * CODE_LENGTH);
        assert!(!codes.contains(['0', 'O', '1', 'I', 'L']));
    }

    #[test]
    fn the_hash_depends_on_the_pepper() {
        assert_ne!(
            hash_code("K7M29XQ4TB8R", "first").unwrap(),
            hash_code("K7M29XQ4TB8R", "second").unwrap()
        );
    }
}

//! Normalization of free text from phones and cameras.

use unicode_normalization::UnicodeNormalization;

use crate::error::{ApiError, Result};

/// Applies NFC, replaces control characters with spaces, and trims.
pub fn normalize_text(text: &str) -> String {
    let normalized: String =
        text.nfc().map(|character| if character.is_control() { ' ' } else { character }).collect();
    normalized.trim().to_owned()
}

/// Normalizes `text` and keeps its first `max_length` code points. Returns `None` if it is blank.
pub fn truncate_text(text: &str, max_length: usize) -> Option<String> {
    let truncated: String = normalize_text(text).chars().take(max_length).collect();
    (!truncated.is_empty()).then_some(truncated)
}

/// Refuses a `value` that is not 1 to `max_length` code points long, or holds a control character.
pub fn validate_text(field_name: &str, value: &str, max_length: usize) -> Result<()> {
    if (1..=max_length).contains(&value.chars().count()) && !value.contains(char::is_control) {
        return Ok(());
    }
    Err(ApiError::invalid_request(format!(
        "{field_name} must be 1 to {max_length} printable characters"
    )))
}

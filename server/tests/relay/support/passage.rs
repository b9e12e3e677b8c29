use std::io::Cursor;

use chrono::{DateTime, Utc};
use image::{DynamicImage, ImageFormat};
use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};
use uuid::Uuid;

/// The upload of an animal's passage with a small photo.
#[derive(Clone)]
pub struct PassageBuilder {
    pub id: Uuid,
    metadata: Value,
    photo: Vec<u8>,
}

impl PassageBuilder {
    pub fn at(at: DateTime<Utc>) -> Self {
        let id = Uuid::new_v4();
        let metadata =
            json!({ "id": id, "at": at, "category": "animal", "sentence": "A horse is grazing." });
        Self { id, metadata, photo: create_jpeg(16, 9) }
    }

    pub fn category(self, category: &str) -> Self {
        self.field("category", category)
    }

    pub fn field(mut self, name: &str, value: impl Into<Value>) -> Self {
        self.metadata[name] = value.into();
        self
    }

    pub fn photo(self, photo: Vec<u8>) -> Self {
        Self { photo, ..self }
    }

    pub fn build_form(&self) -> Form {
        let photo =
            Part::bytes(self.photo.clone()).file_name("photo.jpg").mime_str("image/jpeg").unwrap();
        Form::new().text("metadata", self.metadata.to_string()).part("photo", photo)
    }
}

pub fn create_jpeg(width: u32, height: u32) -> Vec<u8> {
    let mut jpeg = Cursor::new(Vec::new());
    DynamicImage::new_luma8(width, height).write_to(&mut jpeg, ImageFormat::Jpeg).unwrap();
    jpeg.into_inner()
}

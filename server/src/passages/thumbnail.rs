use std::io::Cursor;

use image::codecs::jpeg::{JpegDecoder, JpegEncoder};
use image::{ImageDecoder, ImageError};

const MAX_PHOTO_BYTES: usize = 4 * 1024 * 1024;
const MAX_PHOTO_PIXELS: u64 = 16_000_000;
const MAX_THUMBNAIL_SIDE: u32 = 480;
const THUMBNAIL_QUALITY: u8 = 72;

#[derive(Debug, thiserror::Error)]
pub enum UndecodablePhoto {
    #[error("photo exceeds {MAX_PHOTO_BYTES} bytes")]
    TooManyBytes,
    #[error("photo exceeds {MAX_PHOTO_PIXELS} pixels")]
    TooManyPixels,
    #[error(transparent)]
    Codec(#[from] ImageError),
}

/// Returns a JPEG that has the aspect ratio of `photo`, with its EXIF orientation applied.
pub fn create_thumbnail(photo: &[u8]) -> Result<Vec<u8>, UndecodablePhoto> {
    if photo.len() > MAX_PHOTO_BYTES {
        return Err(UndecodablePhoto::TooManyBytes);
    }
    let mut decoder = JpegDecoder::new(Cursor::new(photo))?;
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_PHOTO_PIXELS {
        return Err(UndecodablePhoto::TooManyPixels);
    }

    let side = width.max(height).min(MAX_THUMBNAIL_SIDE);
    // Not generic, unlike the other entry points, so it is optimized in a debug build too.
    let mut thumbnail = image::load_from_memory(photo)?.thumbnail(side, side);
    thumbnail.apply_orientation(decoder.orientation()?);
    let mut jpeg = Vec::new();
    thumbnail.write_with_encoder(JpegEncoder::new_with_quality(&mut jpeg, THUMBNAIL_QUALITY))?;
    Ok(jpeg)
}

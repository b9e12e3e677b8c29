//! Photos on disk, as `v1/{cameraId}/{passageId}.photo.jpg` and `….thumb.jpg`.
//!
//! A file is synced and renamed into place before its row is committed. A crash can therefore leave
//! a file without a row, but never a row without a complete file.

use std::fs::{self, File};
use std::io::{self, Write};
use std::num::NonZeroUsize;
use std::path::{Path, PathBuf};

use bytes::Bytes;
use tempfile::NamedTempFile;
use uuid::Uuid;

use super::thumbnail::create_thumbnail;
use crate::blocking::ConcurrencyLimit;
use crate::error::{ApiError, Result};

const FORMAT_DIRECTORY: &str = "v1";
const RESOURCE_NAME: &str = "photo storage";
const MAX_CONCURRENT_WRITES: usize = 32;

#[derive(Clone, Copy, Debug)]
pub enum ImageKind {
    Photo,
    Thumbnail,
}

impl ImageKind {
    pub(super) fn get_file_name(self) -> &'static str {
        match self {
            Self::Photo => "photo.jpg",
            Self::Thumbnail => "thumb.jpg",
        }
    }
}

pub struct PhotoStore {
    root: PathBuf,
    decoders: ConcurrencyLimit,
    writers: ConcurrencyLimit,
}

impl PhotoStore {
    pub fn new(photo_directory: &Path) -> Self {
        let core_count = std::thread::available_parallelism().map_or(1, NonZeroUsize::get);
        Self {
            root: photo_directory.join(FORMAT_DIRECTORY),
            decoders: ConcurrencyLimit::new("photo decoding", core_count),
            writers: ConcurrencyLimit::new(RESOURCE_NAME, MAX_CONCURRENT_WRITES),
        }
    }

    pub fn create_root(&self) -> io::Result<()> {
        fs::create_dir_all(&self.root)
    }

    pub fn get_path(&self, camera_id: Uuid, passage_id: Uuid, kind: ImageKind) -> PathBuf {
        self.get_directory(camera_id).join(format!("{passage_id}.{}", kind.get_file_name()))
    }

    /// Stores `photo` and its thumbnail durably. Returns false, and stores nothing, if `photo` does
    /// not decode.
    pub(super) async fn store_photo(
        &self,
        camera_id: Uuid,
        passage_id: Uuid,
        photo: Bytes,
    ) -> Result<bool> {
        let source = photo.clone();
        let thumbnail = match self
            .decoders
            .run_blocking(move || Ok(create_thumbnail(&source)))
            .await?
        {
            Ok(thumbnail) => Bytes::from(thumbnail),
            Err(error) => {
                tracing::warn!(%camera_id, %passage_id, %error, "storing a passage without its photo");
                return Ok(false);
            }
        };
        let directory = self.get_directory(camera_id);
        let files = [
            (self.get_path(camera_id, passage_id, ImageKind::Photo), photo),
            (self.get_path(camera_id, passage_id, ImageKind::Thumbnail), thumbnail),
        ];
        let write = move || {
            write_files(&directory, &files)
                .map_err(|error| ApiError::unavailable(RESOURCE_NAME, error))
        };
        self.writers.run_blocking(write).await?;
        Ok(true)
    }

    fn get_directory(&self, camera_id: Uuid) -> PathBuf {
        self.root.join(camera_id.to_string())
    }
}

fn write_files(directory: &Path, files: &[(PathBuf, Bytes)]) -> io::Result<()> {
    if !directory.is_dir() {
        fs::create_dir_all(directory)?;
        File::open(directory.join(".."))?.sync_all()?;
    }
    for (path, content) in files {
        let mut file = NamedTempFile::new_in(directory)?;
        file.write_all(content)?;
        file.as_file().sync_all()?;
        file.persist(path)?;
    }
    File::open(directory)?.sync_all()
}

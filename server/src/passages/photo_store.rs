//! Photos on disk, as `v1/{cameraId}/{passageId}.photo.jpg` and `….thumb.jpg`.
//!
//! A file is synced and renamed into place before its row is committed. A crash can therefore leave
//! a file without a row, but never a row without a complete file.

use std::fs::{self, File};
use std::io::{self, Write};
use std::num::NonZeroUsize;
use std::path::{Path, PathBuf};
use std::sync::Arc;
use std::time::SystemTime;

use bytes::Bytes;
use parking_lot::RwLock;
use tempfile::NamedTempFile;
use uuid::Uuid;

use super::thumbnail::{UndecodablePhoto, create_thumbnail};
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

pub(super) struct StoredFile {
    pub path: PathBuf,
    /// `None` for a temporary file.
    pub passage_id: Option<Uuid>,
}

pub struct PhotoStore {
    root: PathBuf,
    decoders: ConcurrencyLimit,
    writers: ConcurrencyLimit,
    /// Held exclusively from reading a file's age to deleting it, so no upload replaces it between.
    deletion_lock: Arc<RwLock<()>>,
}

impl PhotoStore {
    pub fn new(photo_directory: &Path) -> Self {
        let core_count = std::thread::available_parallelism().map_or(1, NonZeroUsize::get);
        Self {
            root: photo_directory.join(FORMAT_DIRECTORY),
            decoders: ConcurrencyLimit::new("photo decoding", core_count),
            writers: ConcurrencyLimit::new(RESOURCE_NAME, MAX_CONCURRENT_WRITES),
            deletion_lock: Arc::default(),
        }
    }

    pub fn create_root(&self) -> io::Result<()> {
        fs::create_dir_all(&self.root)
    }

    pub fn get_path(&self, camera_id: Uuid, passage_id: Uuid, kind: ImageKind) -> PathBuf {
        self.get_directory(camera_id).join(format!("{passage_id}.{}", kind.get_file_name()))
    }

    /// The outer error is a saturated decoder queue.
    pub(super) async fn decode_thumbnail(
        &self,
        photo: Bytes,
    ) -> Result<Result<Bytes, UndecodablePhoto>> {
        self.decoders.run_blocking(move || Ok(create_thumbnail(&photo).map(Bytes::from))).await
    }

    /// Returns once both files are durable.
    pub(super) async fn write_images(
        &self,
        camera_id: Uuid,
        passage_id: Uuid,
        photo: Bytes,
        thumbnail: Bytes,
    ) -> Result<()> {
        let directory = self.get_directory(camera_id);
        let files = [
            (self.get_path(camera_id, passage_id, ImageKind::Photo), photo),
            (self.get_path(camera_id, passage_id, ImageKind::Thumbnail), thumbnail),
        ];
        let deletion_lock = self.deletion_lock.clone();
        self.run_io(move || {
            let _shared = deletion_lock.read();
            write_files(&directory, &files)
        })
        .await
    }

    /// Succeeds for a file that does not exist. It bypasses the queue of `writers`, whose timeout
    /// would be reported as a storage fault.
    pub async fn delete_images(&self, camera_id: Uuid, passage_ids: &[Uuid]) -> Result<()> {
        let list_paths = |&passage_id: &Uuid| {
            [ImageKind::Photo, ImageKind::Thumbnail]
                .map(|kind| self.get_path(camera_id, passage_id, kind))
        };
        let paths: Vec<_> = passage_ids.iter().flat_map(list_paths).collect();
        let deletion = tokio::task::spawn_blocking(move || {
            paths.iter().try_for_each(|path| match fs::remove_file(path) {
                Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(()),
                result => result,
            })
        });
        let result = deletion.await.map_err(ApiError::internal)?;
        result.map_err(|error| ApiError::unavailable(RESOURCE_NAME, error))
    }

    pub(super) async fn list_files(&self, camera_id: Uuid) -> Result<Vec<StoredFile>> {
        let directory = self.get_directory(camera_id);
        self.run_io(move || match fs::read_dir(directory) {
            Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(Vec::new()),
            entries => entries?.map(|entry| Ok(parse_entry(&entry?))).collect(),
        })
        .await
    }

    /// Returns the number of files deleted.
    pub(super) async fn delete_files_older_than(
        &self,
        paths: Vec<PathBuf>,
        cutoff: SystemTime,
    ) -> Result<usize> {
        let deletion_lock = self.deletion_lock.clone();
        let delete_if_old = move |path: &PathBuf| {
            let _exclusive = deletion_lock.write();
            let is_old = path
                .metadata()
                .and_then(|metadata| metadata.modified())
                .is_ok_and(|time| time < cutoff);
            if is_old { fs::remove_file(path).map(|()| 1) } else { Ok(0) }
        };
        self.run_io(move || paths.iter().map(delete_if_old).sum()).await
    }

    async fn run_io<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> io::Result<T> + Send + 'static,
    ) -> Result<T> {
        self.writers
            .run_blocking(|| task().map_err(|error| ApiError::unavailable(RESOURCE_NAME, error)))
            .await
    }

    fn get_directory(&self, camera_id: Uuid) -> PathBuf {
        self.root.join(camera_id.to_string())
    }
}

fn parse_entry(entry: &fs::DirEntry) -> StoredFile {
    let file_name = entry.file_name();
    let passage_id = file_name.to_str().and_then(|name| name.split_once('.')?.0.parse().ok());
    StoredFile { path: entry.path(), passage_id }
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

#!/bin/sh
# Copies a running relay's database and photos to BACKUP_DIRECTORY, replacing the previous backup.
# Reads DATABASE_URL and SUNPOST_PHOTO_DIRECTORY.
set -eu
umask 077

backup_directory=${1:?usage: backup.sh BACKUP_DIRECTORY}
: "${DATABASE_URL:?}" "${SUNPOST_PHOTO_DIRECTORY:?}"

# An unmounted photo volume looks empty, and mirroring it would delete the backup's photos.
if [ ! -d "$SUNPOST_PHOTO_DIRECTORY/v1" ]; then
  echo "SUNPOST_PHOTO_DIRECTORY ($SUNPOST_PHOTO_DIRECTORY) holds no v1 directory" >&2
  exit 1
fi

mkdir -p "$backup_directory"
# A photo is written before its row, so copying the photos second covers every row of the dump.
pg_dump --format=custom --file="$backup_directory/database.dump.partial" "$DATABASE_URL"
# Status 24 means that retention deleted a file during the copy.
rsync --archive --delete "$SUNPOST_PHOTO_DIRECTORY/" "$backup_directory/photos/" || [ $? -eq 24 ]
mv "$backup_directory/database.dump.partial" "$backup_directory/database.dump"

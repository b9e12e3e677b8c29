#!/bin/sh
# Restores BACKUP_DIRECTORY into an empty database and the photo directory. The relay must be stopped.
# Reads DATABASE_URL and SUNPOST_PHOTO_DIRECTORY.
set -eu

backup_directory=${1:?usage: restore.sh BACKUP_DIRECTORY}
: "${DATABASE_URL:?}" "${SUNPOST_PHOTO_DIRECTORY:?}"

rsync --archive "$backup_directory/photos/" "$SUNPOST_PHOTO_DIRECTORY/"
# One transaction, so a database that is not empty is left unchanged.
pg_restore --single-transaction --no-owner --no-privileges --dbname="$DATABASE_URL" "$backup_directory/database.dump"
# Phones have synced sequence numbers issued after the backup, and would skip a passage that reused one.
# The offset is the time, so a second restore of the same backup also lands ahead of the first.
psql --quiet --no-psqlrc --dbname="$DATABASE_URL" \
  --command='UPDATE cameras SET last_passage_sequence = last_passage_sequence + (extract(epoch FROM now()) * 1000)::bigint'

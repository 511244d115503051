#!/bin/sh
# Restores a directory that backup.sh wrote. It changes nothing unless the database is empty.
set -eu
. "$(dirname "$0")/load-settings.sh"

backup_directory="${1:?Usage: restore.sh BACKUP_DIRECTORY}"
pg_restore --single-transaction --no-owner --no-privileges --dbname="$DATABASE_URL" \
  "$backup_directory/database.dump"
cp -Rp "$backup_directory/media/." "$MEDIA_ROOT"
PGOPTIONS=--client-min-messages=error psql --quiet --command=ANALYZE --dbname="$DATABASE_URL"

#!/bin/sh
# Writes the database and the media files to a new directory. Rakan can keep running.
set -eu
. "$(dirname "$0")/load-settings.sh"

output_directory="${1:?Usage: backup.sh OUTPUT_DIRECTORY}"
if [ -e "$output_directory" ]; then
  echo "$output_directory already exists" >&2
  exit 1
fi
umask 077
partial_directory="${output_directory%/}.partial"
mkdir "$partial_directory"
trap 'rm -rf "$partial_directory"' EXIT

# The first copy keeps the files that are deleted during the dump; the second adds the new ones.
cp -Rp "$MEDIA_ROOT/." "$partial_directory/media"
pg_dump --format=custom --file="$partial_directory/database.dump" --dbname="$DATABASE_URL"
cp -Rpu "$MEDIA_ROOT/." "$partial_directory/media"
mv "$partial_directory" "$output_directory"

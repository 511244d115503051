#!/bin/sh
# Runs a Django management command with the production settings.
set -eu
. "$(dirname "$0")/load-settings.sh"

server_directory="$(dirname "$0")/../server"
exec "$server_directory/.venv/bin/python" "$server_directory/manage.py" "$@"

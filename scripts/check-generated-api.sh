#!/usr/bin/env bash
# Regenerates openapi.yaml and the API client, and fails if either was out of date.
set -euo pipefail

hash_generated_files() {
  find server/openapi.yaml src/services/generated -type f | sort | git hash-object --stdin-paths
}

previous_hashes=$(hash_generated_files)
npm run --silent generate:api
if [ "$previous_hashes" != "$(hash_generated_files)" ]; then
  echo "server/openapi.yaml or src/services/generated was out of date. Commit the regenerated files." >&2
  exit 1
fi

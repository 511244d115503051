# Sourced by the scripts beside it: exports the settings that systemd gives the services.
set -a
. "${RAKAN_ENV_FILE:-/etc/rakan/rakan.env}"
set +a

"""Credentials of the APNs and FCM gateways. A gateway without its key is not used."""

from config.settings.environment import env

# The contents of the .p8 signing key; APNS_KEY_FILE names a file that holds it.
APNS_KEY = env.str("APNS_KEY", default="")
APNS_KEY_ID = env.str("APNS_KEY_ID") if APNS_KEY else ""
APNS_TEAM_ID = env.str("APNS_TEAM_ID") if APNS_KEY else ""
APNS_BUNDLE_ID = env.str("APNS_BUNDLE_ID") if APNS_KEY else ""
APNS_URL = env.str("APNS_URL", default="https://api.push.apple.com")

# The JSON key of a service account; FCM_SERVICE_ACCOUNT_FILE names a file that holds it.
FCM_SERVICE_ACCOUNT = env.str("FCM_SERVICE_ACCOUNT", default="")
FCM_URL = env.str("FCM_URL", default="https://fcm.googleapis.com")

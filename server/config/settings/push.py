"""Credentials of the APNs and FCM gateways."""

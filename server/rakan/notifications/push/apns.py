import logging
import threading
import time
from datetime import timedelta
from http import HTTPStatus

import jwt

from rakan.notifications.push.gateway import (
    PushMessage,
    PushOutcome,
    PushResult,
    classify_error_response,
    parse_error_body,
    post_json,
)

logger = logging.getLogger(__name__)

# APNs refuses a provider token that is renewed within 20 minutes or is older than 60.
PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60
# Apple asks providers to wait this long after a 5xx response.
SERVER_ERROR_RETRY_DELAY = timedelta(minutes=15)


class ApnsGateway:
    """Sends to Apple's HTTP/2 provider API with token-based authentication."""

    def __init__(self, *, url: str, key: str, key_id: str, team_id: str, bundle_id: str) -> None:
        self.url = url
        self.key = jwt.Key.load(key, "ES256")
        self.key_id = key_id
        self.team_id = team_id
        self.bundle_id = bundle_id
        self.provider_token = ""
        self.issued_at = 0
        self.token_lock = threading.Lock()

    def get_provider_token(self) -> str:
        with self.token_lock:
            now = int(time.time())
            if now - self.issued_at >= PROVIDER_TOKEN_LIFETIME_SECONDS:
                self.provider_token = jwt.encode(
                    {"iss": self.team_id, "iat": now},
                    self.key,
                    algorithm="ES256",
                    headers={"kid": self.key_id},
                )
                self.issued_at = now
            return self.provider_token

    def expire_provider_token(self, provider_token: str) -> None:
        """Do nothing when another thread has already replaced `provider_token`."""
        with self.token_lock:
            if provider_token == self.provider_token:
                self.issued_at = 0

    def send_message(self, message: PushMessage, *, token: str) -> PushResult:
        provider_token = self.get_provider_token()
        response = post_json(
            f"{self.url}/3/device/{token}",
            headers={
                "authorization": f"bearer {provider_token}",
                "apns-topic": self.bundle_id,
                "apns-push-type": "alert",
                "apns-collapse-id": message.collapse_key,
            },
            payload={
                "aps": {
                    "alert": {"title": message.title, "body": message.body},
                    "sound": "default",
                },
                # expo-notifications reads a push's data from this key.
                "body": message.data,
            },
        )
        if response.status_code == HTTPStatus.GONE:
            return PushResult(PushOutcome.UNREGISTERED)
        if response.is_success:
            return PushResult(PushOutcome.ACCEPTED)

        reason = parse_error_body(response).get("reason")
        logger.warning("APNs answered %s %s", response.status_code, reason)
        if reason == "ExpiredProviderToken":
            self.expire_provider_token(provider_token)
        if reason in ("ExpiredProviderToken", "IdleTimeout"):
            return PushResult(PushOutcome.RETRY)
        if response.is_server_error:
            return PushResult(PushOutcome.RETRY, SERVER_ERROR_RETRY_DELAY)
        return classify_error_response(response)

import json
import logging
import threading
from functools import partial
from http import HTTPStatus

import httpx
from google.auth.credentials import TokenState
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials

from rakan.notifications.push.gateway import (
    REQUEST_TIMEOUT_SECONDS,
    GatewayUnreachableError,
    PushMessage,
    PushOutcome,
    PushResult,
    classify_error_response,
    parse_error_body,
    post_json,
)

logger = logging.getLogger(__name__)

MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
# The app creates this Android notification channel.
CHANNEL_ID = "default"


def list_error_codes(response: httpx.Response) -> list[str]:
    details = parse_error_body(response).get("error", {}).get("details", [])
    return [detail["errorCode"] for detail in details if "errorCode" in detail]


class FcmGateway:
    """Sends to the FCM HTTP v1 API as a service account."""

    def __init__(self, *, url: str, service_account: str) -> None:
        self.credentials = Credentials.from_service_account_info(
            json.loads(service_account), scopes=[MESSAGING_SCOPE]
        )
        self.send_url = f"{url}/v1/projects/{self.credentials.project_id}/messages:send"
        self.token_lock = threading.Lock()

    def get_access_token(self) -> str:
        with self.token_lock:
            if self.credentials.token_state != TokenState.FRESH:
                try:
                    self.credentials.refresh(partial(Request(), timeout=REQUEST_TIMEOUT_SECONDS))
                except GoogleAuthError as error:
                    raise GatewayUnreachableError(type(error).__name__) from None
            return str(self.credentials.token)

    def send_message(self, message: PushMessage, *, token: str) -> PushResult:
        notification = {
            "title": message.title,
            "body": message.body,
            "channel_id": CHANNEL_ID,
            "tag": message.collapse_key,
            # Android 7 has no channels and is silent without this.
            "default_sound": True,
        }
        response = post_json(
            self.send_url,
            headers={"authorization": f"Bearer {self.get_access_token()}"},
            payload={
                "message": {
                    "token": token,
                    "data": message.data,
                    "android": {"priority": "HIGH", "notification": notification},
                }
            },
        )
        if response.is_success:
            return PushResult(PushOutcome.ACCEPTED)
        error_codes = list_error_codes(response)
        if "UNREGISTERED" in error_codes:
            return PushResult(PushOutcome.UNREGISTERED)
        logger.warning("FCM answered %s %s", response.status_code, error_codes)
        if response.status_code == HTTPStatus.UNAUTHORIZED:
            with self.token_lock:
                self.credentials.token = None
            return PushResult(PushOutcome.RETRY)
        return classify_error_response(response)

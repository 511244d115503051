import logging
from collections.abc import Iterable, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import cache

from django.conf import settings
from jwt import PyJWTError

from rakan.notifications.models import DeviceToken, Notification, Platform
from rakan.notifications.push.apns import ApnsGateway
from rakan.notifications.push.fcm import FcmGateway
from rakan.notifications.push.gateway import (
    GatewayUnreachableError,
    PushGateway,
    PushOutcome,
    PushResult,
    create_push_message,
)

logger = logging.getLogger(__name__)

SENDER_THREAD_COUNT = 8


@dataclass(frozen=True)
class Push:
    notification: Notification
    device_token: DeviceToken

    @property
    def key(self) -> str:
        return f"{self.notification.id}:{self.device_token.pk}"


def list_configured_platforms() -> list[Platform]:
    keys = {Platform.IOS: settings.APNS_KEY, Platform.ANDROID: settings.FCM_SERVICE_ACCOUNT}
    return [platform for platform, key in keys.items() if key]


@cache
def get_gateway(platform: str) -> PushGateway:
    if platform == Platform.ANDROID:
        return FcmGateway(url=settings.FCM_URL, service_account=settings.FCM_SERVICE_ACCOUNT)
    return ApnsGateway(
        url=settings.APNS_URL,
        key=settings.APNS_KEY,
        key_id=settings.APNS_KEY_ID,
        team_id=settings.APNS_TEAM_ID,
        bundle_id=settings.APNS_BUNDLE_ID,
    )


def load_gateways(platforms: Iterable[str]) -> dict[str, PushGateway]:
    """Omit a platform whose key is malformed, so that its recipients still get the e-mail."""
    gateways = {}
    for platform in platforms:
        try:
            gateways[platform] = get_gateway(platform)
        except (PyJWTError, ValueError) as error:
            logger.error("Push key for %s is malformed: %s", platform, type(error).__name__)
    return gateways


@cache
def get_executor() -> ThreadPoolExecutor:
    """The threads, and so their connections, last as long as the worker process."""
    return ThreadPoolExecutor(SENDER_THREAD_COUNT, "push")


def send_pushes(pushes: Sequence[Push]) -> list[PushResult]:
    """Return one result for each of `pushes`, in order."""
    gateways = load_gateways({push.device_token.platform for push in pushes})

    def send_push(push: Push) -> PushResult:
        platform = push.device_token.platform
        gateway = gateways.get(platform)
        if gateway is None:
            return PushResult(PushOutcome.RETRY)
        try:
            message = create_push_message(push.notification)
            return gateway.send_message(message, token=push.device_token.token)
        except GatewayUnreachableError as error:
            logger.warning("Push gateway for %s is unreachable: %s", platform, error)
            # The remaining pushes wait for the retry instead of one timeout each.
            gateways.pop(platform, None)
            return PushResult(PushOutcome.RETRY)

    return list(get_executor().map(send_push, pushes))

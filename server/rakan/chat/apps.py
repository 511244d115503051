from django.apps import AppConfig


class ChatConfig(AppConfig):
    name = "rakan.chat"

    def ready(self) -> None:
        from rakan.chat import socket_handlers
        from rakan.chat.selectors import can_read_chat_file
        from rakan.media.access import register_access_rule
        from rakan.media.models import FilePurpose
        from rakan.realtime.server import register_event_handler

        register_access_rule(FilePurpose.CHAT, can_read_chat_file)
        register_event_handler("message:send", socket_handlers.handle_message_send)
        register_event_handler("channel:create", socket_handlers.handle_channel_create)

"""Socket.IO in front of Django's WSGI handler, which serves synchronous views faster than its ASGI handler."""

from typing import cast

import socketio
from a2wsgi import WSGIMiddleware
from a2wsgi.wsgi_typing import WSGIApp
from django.conf import settings
from django.core.wsgi import get_wsgi_application

django_application = WSGIMiddleware(
    cast(WSGIApp, get_wsgi_application()), workers=settings.REQUEST_THREAD_COUNT
)

# The socket server imports models, so it loads after get_wsgi_application() has set Django up.
from rakan.realtime.server import socket_server  # noqa: E402

application = socketio.ASGIApp(socket_server, other_asgi_app=django_application)

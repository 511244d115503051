"""Production settings. Every default is safe to deploy; dev/settings.py opts out for development."""

from config.settings.api import *
from config.settings.backoffice import *
from config.settings.base import *
from config.settings.logging import *
from config.settings.media import *
from config.settings.push import *
from config.settings.security import *
from config.settings.tasks import *

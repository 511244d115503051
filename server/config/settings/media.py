from config.settings.environment import env

MEDIA_ROOT = env.str("MEDIA_ROOT")

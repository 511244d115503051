from config.settings.environment import env

MEDIA_ROOT = env.str("MEDIA_ROOT")

# The `internal` nginx location that aliases MEDIA_ROOT, such as "/protected-media/". When it is
# empty Django streams each download, which occupies a request thread until the client has read it.
MEDIA_ACCEL_REDIRECT_PREFIX = env.str("MEDIA_ACCEL_REDIRECT_PREFIX", default="")

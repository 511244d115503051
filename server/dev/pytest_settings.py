from dev.settings import *

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True

# Race tests open one connection for each of up to 20 threads.
DATABASES["default"]["OPTIONS"]["pool"]["max_size"] = 24

import gc

import django_stubs_ext

from config.settings.environment import SERVER_DIRECTORY, env

django_stubs_ext.monkeypatch()

# At the default of 700 allocations, garbage collection takes a third of a timesheet's CPU time.
gc.set_threshold(20_000)

INSTALLED_APPS = [
    # Listed first so that its templates override those of unfold.
    "rakan.backoffice",
    "unfold",
    "unfold.contrib.filters",
    "unfold.contrib.forms",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.humanize",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "axes",
    "django_structlog",
    "drf_spectacular",
    "import_export",
    "rest_framework",
    "simple_history",
    "rakan.core",
    "rakan.company",
    "rakan.accounts",
    "rakan.media",
    "rakan.realtime",
    "rakan.notifications",
    "rakan.approvals",
    "rakan.leave",
    "rakan.attendance",
    "rakan.claims",
    "rakan.payslips",
    "rakan.announcements",
    "rakan.handbook",
    "rakan.chat",
    "rakan.moments",
    "rakan.calendar",
    "rakan.home",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django_structlog.middlewares.RequestMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "simple_history.middleware.HistoryRequestMiddleware",
    "axes.middleware.AxesMiddleware",
]

ROOT_URLCONF = "config.urls"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

REQUEST_THREAD_COUNT = env.int("REQUEST_THREAD_COUNT", default=4)

DATABASES = {"default": env.db("DATABASE_URL", engine="config.database")}
# One connection for each request thread and as many again for socket handlers.
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": 2 * REQUEST_THREAD_COUNT,
    "timeout": 10,
    # By default the delay between attempts keeps doubling, and so outlasts an outage by minutes.
    "reconnect_timeout": 5,
}
# At the default page cost of 4, meant for spinning disks, the planner reads the whole company's rows
# of a date instead of one department's. JIT compilation takes longer than any query here.
DATABASES["default"]["OPTIONS"].setdefault("options", "-c random_page_cost=1.1 -c jit=off")
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_URL = env.str("REDIS_URL")
REDIS_TIMEOUT_SECONDS = 0.5

vars().update(env.email("EMAIL_URL"))
EMAIL_TIMEOUT = 15
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM")

TIME_ZONE = env.str("COMPANY_TIME_ZONE", default="Asia/Kuala_Lumpur")
USE_TZ = True
LANGUAGE_CODE = "en-gb"

STATIC_URL = "/static/"
STATIC_ROOT = env.str("STATIC_ROOT", default=str(SERVER_DIRECTORY / "staticfiles"))

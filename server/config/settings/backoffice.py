from django.templatetags.static import static

FORMAT_MODULE_PATH = "rakan.backoffice.formats"
LOGOUT_REDIRECT_URL = "admin:login"

UNFOLD = {
    "SITE_TITLE": "Rakan",
    "SITE_HEADER": "Rakan",
    "SITE_SUBHEADER": "Back office",
    "SITE_URL": None,
    "SITE_ICON": lambda request: static("rakan/mark.svg"),
    "SITE_FAVICONS": [{"rel": "icon", "href": lambda request: static("rakan/mark.svg")}],
    "SHOW_VIEW_ON_SITE": False,
    "BORDER_RADIUS": "10px",
    "STYLES": [
        lambda request: static("rakan/theme.css"),
        lambda request: static("rakan/backoffice.css"),
    ],
    "SCRIPTS": [lambda request: static("rakan/backoffice.js")],
    "COLORS": {
        "base": {
            "50": "#fafafa",
            "100": "#f2f3f6",
            "200": "#e1e3ea",
            "300": "#cbd5e1",
            "400": "#9aa6ba",
            "500": "#5b6577",
            "600": "#475569",
            "700": "#343a49",
            "800": "#262a35",
            "900": "#15171f",
            "950": "#0b0d12",
        },
        # unfold uses 600 as the accent in the light theme and 500 as accent text in the dark theme.
        "primary": {
            "50": "#f5f6ff",
            "100": "#eef0ff",
            "200": "#dcdfff",
            "300": "#c7ccfe",
            "400": "#b4bcfd",
            "500": "#8f98fa",
            "600": "#4f46e5",
            "700": "#4338ca",
            "800": "#3730a3",
            "900": "#312e81",
            "950": "#1e1b4b",
        },
    },
    "SIDEBAR": {"navigation": "rakan.backoffice.navigation.build_navigation"},
    "DASHBOARD_CALLBACK": "rakan.backoffice.dashboard.views.build_dashboard_context",
}

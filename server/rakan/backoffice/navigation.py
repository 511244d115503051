from typing import Any

from django.http import HttpRequest
from django.urls import reverse

# {section title: [(page title, Material Symbols icon, URL name)]}
SECTIONS = {
    "": [("Dashboard", "space_dashboard", "admin:index")],
}


def build_navigation(request: HttpRequest) -> list[dict[str, Any]]:
    return [
        {
            "title": section_title,
            "items": [
                {"title": title, "icon": icon, "link": reverse(url_name)}
                for title, icon, url_name in pages
            ],
        }
        for section_title, pages in SECTIONS.items()
    ]

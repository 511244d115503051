"""The demo company's sites and staff. Every account has the password DEMO_PASSWORD."""

import random
from dataclasses import dataclass
from datetime import date, timedelta

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from rakan.accounts.models import Employee, Role
from rakan.company.models import CompanySettings, Site, State

DEMO_PASSWORD = "rakan-demo"
EMAIL_DOMAIN = "serimaju.example"

SITES = {
    "hq": ("Bangsar South HQ", 3.1106, 101.6654, State.KUALA_LUMPUR),
    "warehouse": ("Shah Alam warehouse", 3.0456, 101.5412, State.SELANGOR),
    "branch": ("Seremban branch", 2.7259, 101.9378, State.NEGERI_SEMBILAN),
}

# (department, site, manager's login, {login: name}). A manager is listed before their reports.
TEAMS: list[tuple[str, str, str | None, dict[str, str]]] = [
    ("Management", "hq", None, {"rahim": "Abdul Rahim bin Osman"}),
    ("HR", "hq", "rahim", {"aina": "Aina Yusof"}),
    ("Sales", "hq", "rahim", {"daniel": "Daniel Tan"}),
    ("Finance", "hq", "rahim", {"grace": "Grace Wong Siew Lan"}),
    ("Warehouse", "warehouse", "rahim", {"faizal": "Mohd Faizal bin Harun"}),
    ("Retail", "branch", "rahim", {"shanti": "Shanti a/p Muniandy"}),
    ("HR", "hq", "aina", {"farah": "Farah Nadia Zulkifli", "joanne": "Joanne Lee"}),
    ("Sales", "hq", "daniel", {
        "aisyah": "Nur Aisyah Rahman", "meiling": "Tan Mei Ling", "weijie": "Lim Wei Jie",
        "priya": "Priya Nair", "hafiz": "Hafiz Ismail", "marcus": "Marcus Fernandez",
        "syafiqah": "Syafiqah Roslan", "junhao": "Ong Jun Hao",
    }),
    ("Finance", "hq", "grace", {
        "huimin": "Chong Hui Min", "arvind": "Arvind Subramaniam", "liyana": "Nurul Liyana Azman",
        "kelvin": "Kelvin Yap",
    }),
    ("Warehouse", "warehouse", "faizal", {
        "kumar": "Kumar Raman", "azlan": "Azlan Mahmud", "ravi": "Ravi a/l Krishnan",
        "amirul": "Muhammad Amirul Hakim bin Dato' Haji Zainal Abidin", "jimmy": "Jimmy anak Jugah",
        "rosli": "Rosli Kassim", "kokwai": "Chan Kok Wai", "suresh": "Suresh Pillai",
        "izzat": "Izzat Hamdan", "dayang": "Dayang Norhayati", "harjit": "Harjit Singh",
        "zul": "Zulhelmi Baharom",
    }),
    ("Retail", "branch", "shanti", {
        "siti": "Siti Khadijah Omar", "xinyi": "黄欣怡", "deepa": "Deepa Menon",
        "irfan": "Irfan Shukri", "michelle": "Michelle Goh", "nabila": "Nabila Hashim",
        "vincent": "Vincent Lau", "yasmin": "Yasmin Idris",
    }),
]  # fmt: skip

ADMIN_LOGINS = {"aina", "farah"}
PREFERRED_NAMES = {
    "aina": "Aina",
    "aisyah": "Aisyah",
    "daniel": "Daniel",
    "kumar": "Kumar",
    "meiling": "Mei Ling",
}
LOCALES = {"azlan": "ms", "rosli": "ms", "siti": "ms", "xinyi": "zh", "kokwai": "zh"}


@dataclass(frozen=True)
class DemoCompany:
    today: date
    sites: dict[str, Site]
    employees: dict[str, Employee]  # By login: the part of the e-mail address before the @.


def choose_role(login: str) -> Role:
    if login in ADMIN_LOGINS:
        return Role.ADMIN
    is_manager = any(manager_login == login for _, _, manager_login, _ in TEAMS)
    return Role.MANAGER if is_manager else Role.EMPLOYEE


def seed_people() -> DemoCompany:
    generator = random.Random(1)
    today = timezone.localdate()
    password_hash = make_password(DEMO_PASSWORD)
    CompanySettings.objects.update(name="Seri Maju Trading Sdn Bhd")
    sites = {
        key: Site.objects.create(name=name, lat=lat, lng=lng, state=state)
        for key, (name, lat, lng, state) in SITES.items()
    }
    employees: dict[str, Employee] = {}
    for dept, site_key, manager_login, names_by_login in TEAMS:
        for login, name in names_by_login.items():
            employees[login] = Employee.objects.create(
                employee_number=f"{len(employees) + 101:05}",
                email=f"{login}@{EMAIL_DOMAIN}",
                password=password_hash,
                name=name,
                preferred_name=PREFERRED_NAMES.get(login, ""),
                dept=dept,
                role=choose_role(login),
                manager=employees[manager_login] if manager_login else None,
                site=sites[site_key],
                locale=LOCALES.get(login, "en"),
                phone=f"+6012{generator.randrange(2_000_000, 9_999_999)}",
                join_date=today - timedelta(days=generator.randrange(400, 3000)),
                birthday=date(1972, 1, 1) + timedelta(days=generator.randrange(11_000)),
            )
    return DemoCompany(today=today, sites=sites, employees=employees)

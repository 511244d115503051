from calendar import FRIDAY
from datetime import time, timedelta

from dev.demo.people import DemoCompany
from rakan.accounts.models import Employee
from rakan.backoffice.holidays.loading import load_holidays
from rakan.calendar.models import CompanyEvent
from rakan.company.models import PublicHoliday

# (days from today, title, start, end, location, description)
EVENTS = [
    (-33, "Fire drill", time(10), time(10, 45), "All sites",
     "Leave by the nearest exit and report to your floor warden at the assembly point."),
    (-4, "Sales kick-off", time(9, 30), time(12), "Bangsar South HQ, level 12",
     "The new targets, and what each team will do differently."),
    (5, "Town hall", time(15), time(16, 30), "Bangsar South HQ, level 12",
     "Last quarter's results, then open questions. The warehouse and the branch join by video."),
    (12, "Stock count", None, None, "Shah Alam warehouse",
     "No deliveries leave the warehouse until the count is signed off."),
    (17, "Badminton night", time(19), time(21), "Sports Arena Sentosa",
     "Four courts are booked. Bring a racket, or borrow one from Kelvin."),
    (33, "First-aid training", time(9), time(13), "Seremban branch",
     "A certified half-day course for two volunteers from each team."),
    (26, "Family day", time(8, 30), time(14), "Taman Botani, Shah Alam",
     "Telematch, lunch and a lucky draw. Families are welcome."),
]  # fmt: skip

# Login: days from today. These put birthdays on the current month of the main demo logins.
BIRTHDAY_OFFSETS = {"priya": 5, "hafiz": 10, "joanne": 3, "azlan": 8}


def seed_holidays(company: DemoCompany) -> None:
    for year in range(company.today.year - 1, company.today.year + 2):
        for site in company.sites.values():
            load_holidays(year=year, state=site.state, sites=[site])
    for holiday in PublicHoliday.objects.prefetch_related("sites"):
        if len(holiday.sites.all()) == len(company.sites):
            holiday.sites.clear()


def seed_calendar(company: DemoCompany) -> None:
    seed_holidays(company)
    events = []
    for offset, title, start_time, end_time, location, description in EVENTS:
        day = company.today + timedelta(days=offset)
        events.append(
            CompanyEvent(
                title=title,
                date=day - timedelta(days=max(day.weekday() - FRIDAY, 0)),
                start_time=start_time,
                end_time=end_time,
                location=location,
                description=description,
            )
        )
    CompanyEvent.objects.bulk_create(events)
    for login, offset in BIRTHDAY_OFFSETS.items():
        birthday = (company.today + timedelta(days=offset)).replace(year=1992)
        Employee.objects.filter(id=company.employees[login].id).update(birthday=birthday)

from rakan.attendance.tests.support import parse_date
from rakan.backoffice.employees.placements import list_placement_rows
from rakan.company.tests.factories import PublicHolidayFactory


def list_history(employee):
    """Return the stored periods as the employee's page words them, the latest first."""
    employee.refresh_from_db()
    return list_placement_rows(employee.get_placement_history())


def create_site_holidays(site, *days):
    holidays = [PublicHolidayFactory(date=parse_date(day)) for day in days]
    site.holidays.add(*holidays)
    return holidays

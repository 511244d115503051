import re
from collections.abc import Iterable, Sequence

from rakan.accounts.models import Employee
from rakan.backoffice.audit.values import FieldChange
from rakan.backoffice.holidays.services import save_holiday
from rakan.backoffice.imports.cells import create_field_parser, split_list
from rakan.backoffice.imports.dates import parse_date
from rakan.backoffice.imports.importer import Column, Importer, ParsedRow, assign_values
from rakan.backoffice.imports.lookups import SiteLookup
from rakan.company.models import PublicHoliday, Site

ALL_SITES_LABELS = {"all", "all sites"}
CHINESE_CHARACTER = re.compile(r"[\u4e00-\u9fff]")


def describe_sites(sites: Iterable[Site]) -> str:
    return ", ".join(sorted(site.name for site in sites)) or "All"


class HolidayImporter(Importer):
    kind = "holidays"
    title = "Public holidays"
    description = "The company's own list. Leave that falls on a new holiday is recounted."
    icon = "celebration"
    result_url_name = "admin:company_publicholiday_changelist"

    def __init__(self) -> None:
        super().__init__()
        self.changed_holidays: list[tuple[PublicHoliday, set[Site]]] = []

    def get_columns(self, header: Sequence[str]) -> list[Column]:
        sites = SiteLookup()

        def parse_sites(text: str) -> set[Site]:
            # A site's own name may contain a comma.
            if site := sites.find_site(text):
                return {site}
            if text.casefold() in ALL_SITES_LABELS:
                return set()
            return {sites.get_site(name) for name in split_list(text) or [text]}

        return [
            Column(
                "date",
                parse_date,
                "31/08/2027",
                "Day first.",
                is_required=True,
                aliases=("tarikh",),
            ),
            Column(
                "name",
                create_field_parser(PublicHoliday, "name_en"),
                "National Day",
                "In English. A holiday with the same date and name is updated.",
                is_required=True,
                aliases=("holiday", "holiday name"),
            ),
            Column(
                "local_name",
                create_field_parser(PublicHoliday, "name_ms"),
                "Hari Kebangsaan",
                "The name in Malay or in Chinese.",
            ),
            Column(
                "sites",
                parse_sites,
                "all",
                "Site names separated by commas, or “all”. A new holiday applies to all.",
                aliases=("site",),
            ),
        ]

    def plan_changes(self, rows: list[ParsedRow]) -> None:
        stored_holidays = {
            (holiday.date, holiday.name_en.casefold()): holiday
            for holiday in PublicHoliday.objects.prefetch_related("sites")
        }
        for row in rows:
            day, name = row.values["date"], row.values["name"]
            if self.check_unique(row, "name", (day, name.casefold()), "date and name"):
                stored_holiday = stored_holidays.get((day, name.casefold()))
                self.plan_holiday(row, stored_holiday or PublicHoliday(date=day, name_en=name))

    def plan_holiday(self, row: ParsedRow, holiday: PublicHoliday) -> None:
        is_new = holiday._state.adding
        fields = []
        if local_name := row.values.get("local_name"):
            field_name = "name_zh" if CHINESE_CHARACTER.search(local_name) else "name_ms"
            fields += assign_values(holiday, {field_name: local_name})
        old_sites = set() if is_new else set(holiday.sites.all())
        sites = row.values.get("sites", old_sites)
        if is_new or sites != old_sites:
            fields.append(FieldChange("Sites", describe_sites(old_sites), describe_sites(sites)))
        label = f"{holiday.name_en}, {holiday.date:%a %d %b %Y}"
        if self.add_change(row.number, label=label, is_new=is_new, fields=fields):
            self.changed_holidays.append((holiday, sites))

    def save_changes(self, *, actor: Employee | None, change_reason: str) -> None:
        for holiday, sites in self.changed_holidays:
            save_holiday(holiday=holiday, sites=sites)

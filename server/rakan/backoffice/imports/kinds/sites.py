from collections.abc import Sequence

from rakan.accounts.models import Employee
from rakan.backoffice.audit.writes import save_with_history
from rakan.backoffice.imports.cells import (
    create_choice_parser,
    create_field_parser,
    parse_decimal,
    parse_integer,
)
from rakan.backoffice.imports.importer import Column, Importer, ParsedRow, assign_values
from rakan.backoffice.imports.lookups import SiteLookup
from rakan.company.models import Site, State

STATE_ALIASES = {
    "Penang": State.PULAU_PINANG,
    "Malacca": State.MELAKA,
    "N. Sembilan": State.NEGERI_SEMBILAN,
    "KL": State.KUALA_LUMPUR,
    "WP Kuala Lumpur": State.KUALA_LUMPUR,
    "WP Labuan": State.LABUAN,
    "WP Putrajaya": State.PUTRAJAYA,
}

COLUMNS = [
    Column(
        "name",
        create_field_parser(Site, "name"),
        "Bangsar South HQ",
        "A site with the same name is updated.",
        is_required=True,
        aliases=("site", "site name"),
    ),
    Column(
        "lat",
        create_field_parser(Site, "lat", parse_decimal),
        "3.1106",
        "Latitude in decimal degrees.",
        is_required=True,
        aliases=("latitude",),
    ),
    Column(
        "lng",
        create_field_parser(Site, "lng", parse_decimal),
        "101.6654",
        "Longitude in decimal degrees.",
        is_required=True,
        aliases=("longitude", "lon", "long"),
    ),
    Column(
        "radius_m",
        create_field_parser(Site, "radius_m", parse_integer),
        "200",
        "Size of the work area in metres. A new site gets 200.",
        aliases=("radius", "radius in metres"),
    ),
    Column(
        "state",
        create_choice_parser(State, STATE_ALIASES),
        "Kuala Lumpur",
        "Decides which state holidays are offered.",
    ),
]


class SiteImporter(Importer):
    kind = "sites"
    title = "Sites"
    description = "The places where staff clock in."
    icon = "location_on"
    result_url_name = "admin:company_site_changelist"

    def __init__(self) -> None:
        super().__init__()
        self.changed_sites: list[Site] = []

    def get_columns(self, header: Sequence[str]) -> list[Column]:
        return COLUMNS

    def plan_changes(self, rows: list[ParsedRow]) -> None:
        sites = SiteLookup()
        for row in rows:
            name = row.values.pop("name")
            if not self.check_unique(row, "name", name.lower(), "name"):
                continue
            site = sites.find_site(name) or Site(name=name)
            fields = assign_values(site, row.values)
            if self.add_change(
                row.number, label=site.name, is_new=site._state.adding, fields=fields
            ):
                self.changed_sites.append(site)

    def save_changes(self, *, actor: Employee | None, change_reason: str) -> None:
        save_with_history(
            self.changed_sites,
            field_names=["lat", "lng", "radius_m", "state"],
            actor=actor,
            change_reason=change_reason,
        )

from rakan.company.models import Site
from rakan.core.errors import ConflictError


def delete_site(*, site: Site) -> None:
    # A holiday that lost its last site would apply to every site.
    if holiday := site.holidays.first():
        raise ConflictError(
            "site_in_use", f"{holiday} on {holiday.date:%d/%m/%Y} names this site. Change it first"
        )
    site.delete()

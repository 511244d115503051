from collections.abc import Sequence

from rakan.accounts.models import Employee
from rakan.attendance.models import Shift
from rakan.attendance.roster import find_shift_conflicts, list_neighbouring_shifts, save_shifts
from rakan.backoffice.imports.dates import parse_date, parse_time
from rakan.backoffice.imports.importer import Column, Importer, ParsedRow, assign_values
from rakan.backoffice.imports.kinds.employee_columns import create_owner_column
from rakan.backoffice.imports.lookups import SiteLookup

CONFLICT_COLUMNS = {"shift_times_equal": "end", "employee_inactive": "employee_number"}


class ShiftImporter(Importer):
    kind = "shifts"
    title = "Shifts"
    description = "A roster from another tool, with one row for each shift."
    icon = "calendar_view_week"
    result_url_name = "roster"

    def __init__(self) -> None:
        super().__init__()
        self.changed_shifts: list[Shift] = []

    def get_columns(self, header: Sequence[str]) -> list[Column]:
        return [
            create_owner_column(),
            Column(
                "date",
                parse_date,
                "03/04/2027",
                "The date on which the shift starts, day first.",
                is_required=True,
                aliases=("shift date", "work date", "tarikh"),
            ),
            Column(
                "start",
                parse_time,
                "09:00",
                "A shift with the same employee, date and start is updated.",
                is_required=True,
                aliases=("start time", "from", "time in"),
            ),
            Column(
                "end",
                parse_time,
                "18:00",
                "An end before the start is on the next day.",
                is_required=True,
                aliases=("end time", "to", "time out"),
            ),
            Column(
                "site",
                SiteLookup().get_site,
                "Bangsar South HQ",
                "The name of a site.",
                is_required=True,
                aliases=("site name", "location"),
            ),
        ]

    def plan_changes(self, rows: list[ParsedRow]) -> None:
        new_shifts = [
            Shift(
                employee=row.values.pop("employee_number"),
                date=row.values.pop("date"),
                start=row.values.pop("start"),
            )
            for row in rows
        ]
        stored_shifts = {
            (shift.employee_id, shift.date, shift.start): shift
            for shift in list_neighbouring_shifts(new_shifts).select_related("site")
        }
        for row, new_shift in zip(rows, new_shifts, strict=True):
            key = (new_shift.employee_id, new_shift.date, new_shift.start)
            if not self.check_unique(row, "start", key, "employee, date and start"):
                continue
            shift = stored_shifts.get(key, new_shift)
            if self.add_change(
                row.number,
                label=f"{new_shift.employee}, {shift.date:%a %d %b %Y}, {shift.start:%H:%M}",
                is_new=shift is new_shift,
                fields=assign_values(shift, row.values),
            ):
                self.changed_shifts.append(shift)
        for conflict in find_shift_conflicts(self.changed_shifts):
            self.add_error(
                self.report.changes[conflict.index].row_number,
                CONFLICT_COLUMNS.get(conflict.code, "start"),
                f"{conflict.message}.",
            )

    def save_changes(self, *, actor: Employee | None, change_reason: str) -> None:
        save_shifts(shifts=self.changed_shifts, actor=actor, change_reason=change_reason)

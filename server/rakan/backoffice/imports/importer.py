"""The base class of an import kind, and the report that it fills."""

from abc import ABC, abstractmethod
from collections.abc import Callable, Hashable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any, ClassVar, NamedTuple

from django.db import models

from rakan.accounts.models import Employee
from rakan.backoffice.audit.values import FieldChange, describe_change


@dataclass(frozen=True)
class Column:
    name: str
    parse: Callable[[str], Any]
    example: str
    description: str
    is_required: bool = False
    # Other headings for the column. Case, spaces and punctuation never matter.
    aliases: tuple[str, ...] = ()


class ParsedRow(NamedTuple):
    number: int
    values: dict[str, Any]  # By column name. A blank cell or a missing column has no key.


class RowError(NamedTuple):
    row_number: int
    column: str
    message: str


class RowChange(NamedTuple):
    row_number: int
    label: str
    is_new: bool
    fields: list[FieldChange]

    @property
    def is_update(self) -> bool:
        return not self.is_new


@dataclass
class ImportReport:
    errors: list[RowError] = field(default_factory=list)
    changes: list[RowChange] = field(default_factory=list)
    unchanged_count: int = 0
    ignored_headings: list[str] = field(default_factory=list)
    warnings: list[str] = field(default_factory=list)

    @property
    def created_count(self) -> int:
        return sum(change.is_new for change in self.changes)

    @property
    def changed_count(self) -> int:
        return len(self.changes) - self.created_count


class Importer(ABC):
    """One run of one import kind: plan_changes() and then, without errors, save_changes()."""

    kind: ClassVar[str]
    title: ClassVar[str]
    description: ClassVar[str]
    icon: ClassVar[str]
    result_url_name: ClassVar[str]

    def __init__(self) -> None:
        self.report = ImportReport()
        self.row_numbers_by_key: dict[Hashable, int] = {}

    @abstractmethod
    def get_columns(self, header: Sequence[str]) -> list[Column]:
        """`header` is the file's header, or empty for the template."""

    @abstractmethod
    def plan_changes(self, rows: list[ParsedRow]) -> None:
        """Fill the report from the rows whose cells all parsed. Writes nothing."""

    @abstractmethod
    def save_changes(self, *, actor: Employee | None, change_reason: str) -> None:
        """Write what plan_changes() found."""

    def add_error(self, row_number: int, column: str, message: str) -> None:
        self.report.errors.append(RowError(row_number, column, message))

    def check_unique(self, row: ParsedRow, column: str, key: Hashable, subject: str) -> bool:
        """Report `row` and return False when an earlier row has the same `key` in `column`."""
        first_row_number = self.row_numbers_by_key.setdefault((column, key), row.number)
        if first_row_number != row.number:
            self.add_error(row.number, column, f"Row {first_row_number} has the same {subject}.")
        return first_row_number == row.number

    def add_change(
        self, row_number: int, *, label: str, is_new: bool, fields: list[FieldChange]
    ) -> bool:
        """Report a row as new, changed or unchanged, and return whether it needs saving."""
        if is_new or fields:
            self.report.changes.append(RowChange(row_number, label, is_new, fields))
            return True
        self.report.unchanged_count += 1
        return False


def assign_values(record: models.Model, values: Mapping[str, Any]) -> list[FieldChange]:
    """Set the fields of `record` to `values` and describe those that differ."""
    changes = []
    for field_name, value in values.items():
        old_value = None if record._state.adding else getattr(record, field_name)
        if value != old_value:
            setattr(record, field_name, value)
            changes.append(describe_change(type(record), field_name, old_value, value))
    return changes

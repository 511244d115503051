from typing import Any

from django.contrib.admin import SimpleListFilter
from django.db.models import QuerySet
from django.http import HttpRequest

from rakan.accounts.models import Employee
from rakan.backoffice.employees.selectors import (
    AccountState,
    filter_by_account_state,
    filter_without_home_site,
    filter_without_manager,
    filter_without_shifts_next_week,
)


class AccountStateFilter(SimpleListFilter):
    title = "account"
    parameter_name = "account"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [(state.value, state.label) for state in AccountState]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Employee]) -> QuerySet[Employee]:
        state = self.value()
        return (
            filter_by_account_state(queryset, state) if state in AccountState.values else queryset
        )


class SetupGapFilter(SimpleListFilter):
    title = "what is missing"
    parameter_name = "missing"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [
            ("manager", "No manager"),
            ("site", "No home site"),
            ("shifts", "No shifts next week"),
        ]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Employee]) -> QuerySet[Employee]:
        match self.value():
            case "manager":
                return filter_without_manager(queryset)
            case "site":
                return filter_without_home_site(queryset)
            case "shifts":
                return filter_without_shifts_next_week(queryset)
            case _:
                return queryset

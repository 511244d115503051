"""Compiles a queryset to SQL once, for the hot paths where compiling costs more than executing."""

from collections.abc import Callable, Collection
from datetime import date
from typing import Any, Generic, NamedTuple, ParamSpec, TypeVar

from django.db import connection
from django.db.models import Expression, Field, Func, IntegerField, Model, QuerySet
from django.db.models.expressions import RawSQL

Arguments = ParamSpec("Arguments")
ModelType = TypeVar("ModelType", bound=Model)
Row = TypeVar("Row")


def is_id_collection(value: object) -> bool:
    return isinstance(value, Collection) and not isinstance(value, str)


class Placeholder(Expression):
    """Stands for the keyword argument `name`, and marks its position among the SQL parameters."""

    def __init__(self, name: str, *, is_collection: bool) -> None:
        super().__init__(output_field=Field())
        self.name = name
        self.is_collection = is_collection

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, tuple[Any, ...]]:
        return "SELECT UNNEST(%s::uuid[])" if self.is_collection else "%s", (self,)

    def get_value(self, arguments: dict[str, Any]) -> Any:
        return list(arguments[self.name]) if self.is_collection else arguments[self.name]


class RowCount(Func):
    """`COUNT(*)` as a column of a queryset. Unlike Count, it adds no GROUP BY."""

    template = "COUNT(*)"
    output_field = IntegerField()


class Statement(NamedTuple):
    model: Any
    sql: str
    parameters: tuple[Any, ...]

    def bind_parameters(self, arguments: dict[str, Any]) -> list[Any]:
        return [
            parameter.get_value(arguments) if isinstance(parameter, Placeholder) else parameter
            for parameter in self.parameters
        ]


class CompiledQuery(Generic[Arguments, ModelType, Row]):
    """Decorates a function that builds a queryset from keyword arguments.

    The function runs once, with a Placeholder for each argument. It may therefore only pass its
    arguments to lookups, and must not read the clock. An argument is a value that is never None,
    or a collection of UUIDs for an `in` lookup.
    """

    def __init__(self, build_queryset: Callable[Arguments, QuerySet[ModelType, Row]]) -> None:
        self.build_queryset: Callable[..., QuerySet[ModelType, Row]] = build_queryset
        self.statement: Statement | None = None

    def get_statement(self, arguments: dict[str, Any]) -> Statement:
        if self.statement is None:
            placeholders = {
                name: Placeholder(name, is_collection=is_id_collection(value))
                for name, value in arguments.items()
            }
            queryset = self.build_queryset(**placeholders)
            sql, parameters = queryset.query.sql_with_params()
            if any(isinstance(parameter, date) for parameter in parameters):
                raise ValueError(f"Dates and times must be arguments, not constants: {parameters}")
            self.statement = Statement(queryset.model, sql, parameters)
        return self.statement

    def fetch_rows(self, *args: Arguments.args, **kwargs: Arguments.kwargs) -> list[Row]:
        """Run a `values_list()` queryset. Its rows are always tuples, and JSON is not decoded."""
        statement = self.get_statement(kwargs)
        with connection.cursor() as cursor:
            cursor.execute(statement.sql, statement.bind_parameters(kwargs))
            return list(cursor.fetchall())

    def fetch_models(self, *args: Arguments.args, **kwargs: Arguments.kwargs) -> list[ModelType]:
        """Run a queryset of models. It may have annotations, but no `select_related()`."""
        statement = self.get_statement(kwargs)
        return list(statement.model.objects.raw(statement.sql, statement.bind_parameters(kwargs)))

    def build_subquery(self, *args: Arguments.args, **kwargs: Arguments.kwargs) -> RawSQL:
        """Return a queryset of one column as the value of an `in` lookup."""
        statement = self.get_statement(kwargs)
        return RawSQL(statement.sql, statement.bind_parameters(kwargs))

"""drf-spectacular postprocessing hooks."""

from collections.abc import Iterator
from typing import Any

from djangorestframework_camel_case.util import camelize

Schema = dict[str, Any]

API_ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "detail"],
    "properties": {
        "code": {"type": "string"},
        "detail": {"type": "string"},
        "fields": {
            "type": "object",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
    },
}


def iterate_operations(schema: Schema) -> Iterator[Schema]:
    for path_item in schema["paths"].values():
        yield from path_item.values()


def camelize_query_parameters(result: Schema, **kwargs: object) -> Schema:
    for operation in iterate_operations(result):
        for parameter in operation.get("parameters", []):
            if parameter["in"] == "query":
                [parameter["name"]] = camelize({parameter["name"]: None})
    return result


def add_error_responses(result: Schema, **kwargs: object) -> Schema:
    result["components"]["schemas"]["ApiErrorBody"] = API_ERROR_SCHEMA
    for operation in iterate_operations(result):
        operation["responses"]["4XX"] = {
            "description": "The request was refused.",
            "content": {
                "application/json": {"schema": {"$ref": "#/components/schemas/ApiErrorBody"}}
            },
        }
    return result


def describe_times_of_day(result: Schema, **kwargs: object) -> Schema:
    """OpenAPI's `time` format requires seconds and an offset, but the API sends `HH:MM`."""
    for component in result["components"]["schemas"].values():
        for field in component.get("properties", {}).values():
            if field.get("format") == "time":
                del field["format"]
                field["pattern"] = r"^\d{2}:\d{2}$"
    return result

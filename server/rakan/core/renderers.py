"""The camel-case package's renderer runs a regular expression on every key of every row."""

from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize
from rest_framework.renderers import JSONRenderer

CONTAINER_TYPES = (dict, list, tuple)


@lru_cache(maxsize=2048)
def camelize_key(key: str) -> str:
    [camel_case_key] = camelize({key: None})
    return str(camel_case_key)


def camelize_keys(data: object) -> object:
    if isinstance(data, dict):
        return {
            camelize_key(key): camelize_keys(value) if isinstance(value, CONTAINER_TYPES) else value
            for key, value in data.items()
        }
    if isinstance(data, list | tuple):
        return [camelize_keys(item) for item in data]
    return data


class CamelCaseJSONRenderer(JSONRenderer):
    def render(self, data: object, *args: Any, **kwargs: Any) -> bytes:
        return super().render(camelize_keys(data), *args, **kwargs)

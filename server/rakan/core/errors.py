"""Errors that services raise. The API, socket handlers and back office each render them."""

from http import HTTPStatus
from typing import ClassVar

FieldErrors = dict[str, list[str]]


class DomainError(Exception):
    """`code` is what the app translates; `detail` is English, for logs and the back office."""

    status: ClassVar[HTTPStatus]

    def __init__(self, code: str, detail: str, *, fields: FieldErrors | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.fields = fields


class InvalidInputError(DomainError):
    status = HTTPStatus.BAD_REQUEST


class InvalidFieldsError(InvalidInputError):
    """Maps each invalid field to an error code: `InvalidFieldsError(note="required")`."""

    def __init__(self, **codes: str) -> None:
        detail = "; ".join(f"{field}: {code}" for field, code in codes.items())
        super().__init__("invalid", detail, fields={field: [code] for field, code in codes.items()})


class UnauthorizedError(DomainError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(DomainError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(DomainError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self) -> None:
        super().__init__("not_found", "Not found")


class ConflictError(DomainError):
    status = HTTPStatus.CONFLICT


class TooLargeError(DomainError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class UnprocessableError(DomainError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY

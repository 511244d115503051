"""What a draft must satisfy to be submitted. Error codes are keyed by API field name."""

from decimal import Decimal

from django.utils import timezone

from rakan.claims.models import MAX_DISTANCE_KM, MAX_EXPENSE_MINOR_UNITS, Claim, ClaimKind
from rakan.core.errors import InvalidFieldsError

ErrorCodes = dict[str, str | None]


def find_range_error(value: int | Decimal | None, *, maximum: int | Decimal) -> str | None:
    if not value:
        return "not_positive"
    return "max_value" if value > maximum else None


def find_blank_error(text: str) -> str | None:
    return None if text.strip() else "required"


def find_category_error(claim: Claim) -> str | None:
    if claim.category is None:
        return "required"
    return None if claim.category.is_active else "category_unavailable"


def find_expense_errors(claim: Claim) -> ErrorCodes:
    return {
        "category": find_category_error(claim),
        "amount": find_range_error(claim.amount_minor_units, maximum=MAX_EXPENSE_MINOR_UNITS),
        "receipt_urls": None if claim.receipts.exists() else "required",
    }


def find_mileage_errors(claim: Claim) -> ErrorCodes:
    return {
        "from_place": find_blank_error(claim.from_place),
        "to_place": find_blank_error(claim.to_place),
        "distance_km": find_range_error(claim.distance_km, maximum=MAX_DISTANCE_KM),
    }


def validate_submission(claim: Claim) -> None:
    find_errors = find_expense_errors if claim.kind == ClaimKind.EXPENSE else find_mileage_errors
    codes = {
        "date": "future_date" if claim.date > timezone.localdate() else None,
        "description": find_blank_error(claim.description),
        **find_errors(claim),
    }
    if errors := {field: code for field, code in codes.items() if code}:
        raise InvalidFieldsError(**errors)

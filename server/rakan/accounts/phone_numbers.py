import phonenumbers
from django.core.exceptions import ValidationError

DEFAULT_REGION = "MY"


def normalize_phone_number(text: str) -> str:
    """Return `text` as E.164, or "" for blank `text`."""
    if not text.strip():
        return ""
    try:
        number = phonenumbers.parse(text, DEFAULT_REGION)
    except phonenumbers.NumberParseException:
        number = None
    if number is None or not phonenumbers.is_valid_number(number):
        raise ValidationError(
            "“%(text)s” is not a valid phone number.", code="invalid_phone", params={"text": text}
        )
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)

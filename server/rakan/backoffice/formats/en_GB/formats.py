"""24-hour times. Django's own en_GB formats already put the day first."""

TIME_FORMAT = "H:i"
DATETIME_FORMAT = "j M Y, H:i"
SHORT_DATETIME_FORMAT = "d/m/Y H:i"
# A bare hour is refused: a shift of "9-6" would be read as a night of 21 hours.
TIME_INPUT_FORMATS = [
    "%H:%M", "%H.%M", "%I:%M %p", "%I:%M%p", "%I.%M %p", "%I.%M%p", "%I %p", "%I%p",
]  # fmt: skip

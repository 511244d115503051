from rakan.leave.models import LeaveType

# (English, Malay and Chinese name, days a year, options that are on)
DEFAULT_LEAVE_TYPES: list[tuple[str, str, str, int, list[str]]] = [
    ("Annual", "Cuti tahunan", "年假", 8, ["is_prorated", "allow_half_day"]),
    ("Medical", "Cuti sakit", "病假", 14, ["needs_attachment"]),
    ("Emergency", "Cuti kecemasan", "紧急事假", 3, ["allow_half_day"]),
    ("Compassionate", "Cuti ehsan", "恩恤假", 3, []),
    ("Hospitalisation", "Cuti hospitalisasi", "住院假", 60, ["needs_attachment"]),
    ("Maternity", "Cuti bersalin", "产假", 98, ["counts_calendar_days"]),
    ("Paternity", "Cuti paterniti", "陪产假", 7, ["counts_calendar_days"]),
    ("Unpaid", "Cuti tanpa gaji", "无薪假", 30, ["allow_half_day"]),
]


def create_default_leave_types(**kwargs: object) -> None:
    """Give a new installation its leave types; runs after each migration."""
    if LeaveType.objects.exists():
        return
    LeaveType.objects.bulk_create(
        LeaveType(
            name_en=name_en,
            name_ms=name_ms,
            name_zh=name_zh,
            annual_days=annual_days,
            position=index + 1,
            **dict.fromkeys(options, True),
        )
        for index, (name_en, name_ms, name_zh, annual_days, options) in enumerate(
            DEFAULT_LEAVE_TYPES
        )
    )

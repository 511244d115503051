from django.db import models


class TargetType(models.TextChoices):
    """The kind of record that a notification opens or that a `record:changed` event names."""

    ANNOUNCEMENT = "announcement"
    ATTENDANCE_CORRECTION = "attendance_correction"
    CALENDAR = "calendar"
    CHANNEL = "channel"
    CLAIM = "claim"
    CLOCK_EVENT = "clock_event"
    CLOCK_REMINDER = "clock_reminder"
    DOCUMENT = "document"
    EMPLOYEE = "employee"
    LEAVE_REQUEST = "leave_request"
    PAYSLIP = "payslip"
    POST = "post"
    SHIFT = "shift"

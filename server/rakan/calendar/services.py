from rakan.realtime.publishing import publish_record_change
from rakan.realtime.targets import TargetType


def publish_calendar_change() -> None:
    publish_record_change(target_type=TargetType.CALENDAR, target_id=None, employee_ids=None)

from django.contrib import admin

from rakan.attendance.admin.clock_events import ClockEventAdmin
from rakan.attendance.admin.corrections import CorrectionAdmin
from rakan.attendance.admin.shifts import ShiftAdmin
from rakan.attendance.models import AttendanceCorrection, ClockEvent, Shift

admin.site.register(Shift, ShiftAdmin)
admin.site.register(ClockEvent, ClockEventAdmin)
admin.site.register(AttendanceCorrection, CorrectionAdmin)

"""Notification text. The Malay and Chinese are model-labelled."""

from rakan.core.localization import LocalizedText

FLAGGED_EVENT_TITLE = LocalizedText(
    en="Attendance to review", ms="Kehadiran perlu disemak", zh="有打卡记录待审核"
)
FLAGGED_CLOCK_IN_BODY = LocalizedText(
    en="{name}'s clock-in at {time} on {date} needs a look.",
    ms="Daftar masuk {name} pada {date}, {time} perlu disemak.",
    zh="{name} 在 {date} {time} 的上班打卡需要审核。",
)
FLAGGED_CLOCK_OUT_BODY = LocalizedText(
    en="{name}'s clock-out at {time} on {date} needs a look.",
    ms="Daftar keluar {name} pada {date}, {time} perlu disemak.",
    zh="{name} 在 {date} {time} 的下班打卡需要审核。",
)

CORRECTION_REQUESTED_TITLE = LocalizedText(
    en="Attendance correction to decide",
    ms="Pembetulan kehadiran menunggu kelulusan",
    zh="补打卡申请待批准",
)
CORRECTION_REQUESTED_BODY = LocalizedText(
    en="{name} asked to correct {date}.",
    ms="{name} memohon pembetulan untuk {date}.",
    zh="{name} 提交了 {date} 的补打卡申请。",
)
CORRECTION_FILED_TITLE = LocalizedText(
    en="Attendance correction filed for you",
    ms="Pembetulan dihantar bagi pihak anda",
    zh="已代您提交补打卡申请",
)
CORRECTION_FILED_BODY = LocalizedText(
    en="{name} filed a correction for {date}.",
    ms="{name} menghantar pembetulan untuk {date}.",
    zh="{name} 提交了 {date} 的补打卡申请。",
)
CORRECTION_APPROVED_TITLE = LocalizedText(
    en="Correction approved", ms="Pembetulan diluluskan", zh="补打卡申请已批准"
)
CORRECTION_APPROVED_BODY = LocalizedText(
    en="{name} approved your correction for {date}.",
    ms="{name} meluluskan pembetulan anda untuk {date}.",
    zh="{name} 批准了您 {date} 的补打卡申请。",
)
CORRECTION_REJECTED_TITLE = LocalizedText(
    en="Correction rejected", ms="Pembetulan ditolak", zh="补打卡申请已拒绝"
)
CORRECTION_REJECTED_BODY = LocalizedText(
    en="{name} rejected your correction for {date}.",
    ms="{name} menolak pembetulan anda untuk {date}.",
    zh="{name} 拒绝了您 {date} 的补打卡申请。",
)
CORRECTION_CANCELLED_TITLE = LocalizedText(
    en="Correction cancelled", ms="Pembetulan dibatalkan", zh="补打卡申请已取消"
)
CORRECTION_CANCELLED_BODY = LocalizedText(
    en="{name} cancelled the correction for {date}.",
    ms="{name} membatalkan pembetulan untuk {date}.",
    zh="{name} 取消了 {date} 的补打卡申请。",
)
CORRECTION_WAITING_TITLE = LocalizedText(
    en="A correction is still waiting",
    ms="Pembetulan kehadiran masih menunggu",
    zh="补打卡申请仍待批准",
)

CLOCK_IN_REMINDER_TITLE = LocalizedText(
    en="Time to clock in", ms="Sudah tiba masa daftar masuk", zh="该上班打卡了"
)
CLOCK_IN_REMINDER_BODY = LocalizedText(
    en="Your shift starts at {time}.",
    ms="Syif anda bermula pada {time}.",
    zh="您的班次将于 {time} 开始。",
)
CLOCK_OUT_REMINDER_TITLE = LocalizedText(
    en="Still clocked in", ms="Anda belum mendaftar keluar", zh="您还未下班打卡"
)
CLOCK_OUT_REMINDER_BODY = LocalizedText(
    en="Your shift ended at {time}. Remember to clock out.",
    ms="Syif anda tamat pada {time}. Jangan lupa daftar keluar.",
    zh="您的班次已于 {time} 结束，请记得下班打卡。",
)

ROSTER_CHANGED_TITLE = LocalizedText(
    en="Your schedule changed", ms="Jadual syif anda berubah", zh="您的排班表已更改"
)
ROSTER_DATE_BODY = LocalizedText(
    en="Check your schedule for {start}.",
    ms="Semak jadual anda untuk {start}.",
    zh="请查看 {start} 的排班。",
)
ROSTER_RANGE_BODY = LocalizedText(
    en="Check your schedule from {start} to {end}.",
    ms="Semak jadual anda dari {start} hingga {end}.",
    zh="请查看 {start} 至 {end} 的排班。",
)

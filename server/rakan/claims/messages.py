"""Notifications and live updates about claims. The texts reach lock screens: no amounts or notes."""

from collections import defaultdict
from collections.abc import Sequence

from rakan.accounts.models import Employee
from rakan.accounts.selectors import list_active_admins
from rakan.approvals.routing import list_approvers
from rakan.claims.models import Claim, ClaimStatus
from rakan.core.localization import LocalizedText, localize_date
from rakan.notifications.models import NotificationKind
from rakan.notifications.services import notify_employees
from rakan.realtime.publishing import publish_record_change
from rakan.realtime.targets import TargetType

SUBMISSION_TITLE = LocalizedText(
    en="Claim to review", ms="Tuntutan menunggu kelulusan", zh="报销待批准"
)
SUBMISSION_BODY = LocalizedText(
    en="{name} submitted a claim dated {date}.",
    ms="{name} menghantar tuntutan bertarikh {date}.",
    zh="{name} 提交了 {date} 的报销申请。",
)
REMINDER_TITLE = LocalizedText(
    en="A claim is still waiting", ms="Tuntutan masih menunggu", zh="报销仍待批准"
)

OUTCOME_TITLES: dict[str, LocalizedText] = {
    ClaimStatus.APPROVED: LocalizedText(
        en="Claim approved", ms="Tuntutan diluluskan", zh="报销已批准"
    ),
    ClaimStatus.REJECTED: LocalizedText(
        en="Claim rejected", ms="Tuntutan ditolak", zh="报销已拒绝"
    ),
    ClaimStatus.REIMBURSED: LocalizedText(
        en="Claim reimbursed", ms="Tuntutan telah dibayar balik", zh="报销已付还"
    ),
}
OUTCOME_BODIES: dict[str, LocalizedText] = {
    ClaimStatus.APPROVED: LocalizedText(
        en="{name} approved your claim dated {date}.",
        ms="{name} meluluskan tuntutan anda yang bertarikh {date}.",
        zh="{name} 批准了您 {date} 的报销申请。",
    ),
    ClaimStatus.REJECTED: LocalizedText(
        en="{name} rejected your claim dated {date}. Open it to see why.",
        ms="{name} menolak tuntutan anda yang bertarikh {date}. Buka untuk melihat sebabnya.",
        zh="{name} 拒绝了您 {date} 的报销申请。点按查看原因。",
    ),
    ClaimStatus.REIMBURSED: LocalizedText(
        en="{name} marked your claim dated {date} as paid.",
        ms="{name} menandakan tuntutan anda yang bertarikh {date} sebagai telah dibayar.",
        zh="{name} 已将您 {date} 的报销标记为已付还。",
    ),
}

BATCH_TITLE = LocalizedText(
    en="Claims reimbursed", ms="Tuntutan telah dibayar balik", zh="报销已付还"
)
BATCH_BODY = LocalizedText(
    en="{name} marked {count} of your claims as paid.",
    ms="{name} menandakan {count} tuntutan anda sebagai telah dibayar.",
    zh="{name} 已将您的 {count} 项报销标记为已付还。",
)


def notify_approvers(claim: Claim) -> None:
    notify_employees(
        recipients=list_approvers(owner=claim.employee),
        kind=NotificationKind.APPROVAL,
        title=SUBMISSION_TITLE,
        body=SUBMISSION_BODY.format(name=claim.employee.name, date=localize_date(claim.date)),
        target_type=TargetType.CLAIM,
        target_id=claim.id,
    )


def notify_owner(claim: Claim, *, actor: Employee) -> None:
    notify_employees(
        recipients=[claim.employee],
        kind=NotificationKind.APPROVAL,
        title=OUTCOME_TITLES[claim.status],
        body=OUTCOME_BODIES[claim.status].format(name=actor.name, date=localize_date(claim.date)),
        target_type=TargetType.CLAIM,
        target_id=claim.id,
        has_email_fallback=True,
    )


def notify_batch_owners(claims: Sequence[Claim], *, actor: Employee) -> None:
    """Send each owner one notification, however many of their claims the batch paid."""
    claims_by_owner: dict[Employee, list[Claim]] = defaultdict(list)
    for claim in claims:
        claims_by_owner[claim.employee].append(claim)
    for owner, owner_claims in claims_by_owner.items():
        if len(owner_claims) == 1:
            notify_owner(owner_claims[0], actor=actor)
            continue
        notify_employees(
            recipients=[owner],
            kind=NotificationKind.APPROVAL,
            title=BATCH_TITLE,
            body=BATCH_BODY.format(name=actor.name, count=len(owner_claims)),
            target_type=TargetType.CLAIM,
            target_id=None,
            has_email_fallback=True,
        )


def publish_claim_changes(claims: Sequence[Claim]) -> None:
    """Refresh the open screens of everyone who can see one of `claims`."""
    viewer_ids = {claim.employee_id for claim in claims}
    if any(claim.status != ClaimStatus.DRAFT for claim in claims):
        viewer_ids.update(filter(None, (claim.employee.manager_id for claim in claims)))
        viewer_ids.update(list_active_admins().values_list("id", flat=True))
    publish_record_change(
        target_type=TargetType.CLAIM,
        target_id=claims[0].id if len(claims) == 1 else None,
        employee_ids=viewer_ids,
    )

"""Claims in every status, with a possible duplicate and one paid batch."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from decimal import Decimal

from django.utils import timezone

from dev.demo.people import DemoCompany
from dev.demo.receipts import ReceiptLine, create_receipt_file
from rakan.claims.mileage import compute_mileage_amount
from rakan.claims.models import (
    BatchStatus,
    Claim,
    ClaimKind,
    ClaimReceipt,
    ClaimStatusChange,
    ReimbursementBatch,
)
from rakan.claims.selectors import compute_claim_total
from rakan.company.models import ClaimCategory
from rakan.company.selectors import get_company_settings
from rakan.media.models import FilePurpose, MediaFile
from rakan.media.services import store_file

PAYMENT_REFERENCE = "MBB-208841"
PAYMENT_DAYS_AGO = 8
REJECTION_NOTE = "Please add the client’s name and who attended, then send it again."


@dataclass(frozen=True)
class Expense:
    category_icon: str
    merchant: str
    lines: list[ReceiptLine]


@dataclass(frozen=True)
class Trip:
    from_place: str
    to_place: str
    distance_km: str


# fmt: off
LUNCH = Expense("meals", "Restoran Seri Melaka", [("Set ayam pongteh x3", 11700), ("Ikan asam pedas", 4200), ("Teh o ais limau x3", 1685), ("SST 6%", 1055)])
DINNER = Expense("entertainment", "Dapur Selera Bangsar", [("Set menu x4", 27200), ("Drinks", 3600), ("SST 6%", 1848)])
BREAKFAST = Expense("meals", "Kopitiam Kerinchi", [("Nasi lemak x6", 5340), ("Kopi x6", 2100)])
HOTEL = Expense("accommodation", "Hotel Tanjung Mutiara", [("Deluxe room x2 nights", 58700), ("Heritage fee", 600), ("SST 8%", 4700)])
TOLLS = Expense("tolls", "Lebuhraya Utara Selatan", [("Sg. Besi - Ayer Keroh", 1660), ("Ayer Keroh - Sg. Besi", 1660), ("Parking, 5 hours", 1500)])
PARKING = Expense("tolls", "Parkir Menara Sentral", [("Parking, 6 hours", 2400)])
TONER = Expense("supplies", "Alat Tulis Jaya", [("Laser toner, black", 11500), ("A4 paper 80 gsm", 1400)])
GLOVES = Expense("supplies", "Kedai Perkakasan Hup Lee", [("Safety gloves x12", 9600), ("Packing tape x10", 4500)])
CLINIC = Expense("medical", "Klinik Keluarga Aman", [("Consultation", 4500), ("Medication", 3800)])
TAXI = Expense("travel", "Teksi Lapangan Terbang", [("Bangsar South - KLIA", 8500), ("Toll", 760)])
SEREMBAN = Trip("HQ", "Seremban", "125")
WAREHOUSE = Trip("HQ", "Shah Alam", "46.4")
PUTRAJAYA = Trip("HQ", "Putrajaya", "58")

# (login, days ago, status, description, spending)
CLAIMS: list[tuple[str, int, str, str, Expense | Trip]] = [
    ("aisyah", 2, "submitted", "Quarterly stock count, return trip", SEREMBAN),
    ("aisyah", 3, "submitted", "Client lunch", LUNCH),
    ("aisyah", 5, "draft", "Printer toner", TONER),
    ("aisyah", 7, "approved", "Penang site visit", HOTEL),
    ("aisyah", 12, "reimbursed", "Melaka dealer visit", TOLLS),
    ("aisyah", 19, "rejected", "Dinner with distributor", DINNER),
    ("aisyah", 26, "reimbursed", "Collect samples", WAREHOUSE),
    ("aisyah", 37, "reimbursed", "Clinic visit", CLINIC),
    ("aisyah", 44, "reimbursed", "Tender briefing", PUTRAJAYA),
    ("meiling", 6, "approved", "Lunch, Bangsar", LUNCH),
    ("meiling", 6, "submitted", "Client lunch", LUNCH),
    ("hafiz", 4, "submitted", "Airport taxi for Kuching trip", TAXI),
    ("priya", 1, "submitted", "Parking at trade fair", PARKING),
    ("weijie", 9, "approved", "Ministry meeting", PUTRAJAYA),
    ("marcus", 15, "rejected", "Team dinner", DINNER),
    ("marcus", 21, "reimbursed", "Roadshow breakfast", BREAKFAST),
    ("daniel", 3, "submitted", "Dinner with Koperasi Maju", DINNER),
    ("daniel", 17, "reimbursed", "Branch review", SEREMBAN),
    ("joanne", 2, "submitted", "Breakfast for new joiners", BREAKFAST),
    ("aina", 10, "approved", "Warehouse interviews", WAREHOUSE),
    ("kumar", 8, "approved", "Clinic visit", CLINIC),
    ("amirul", 11, "approved", "Gloves and tape for the loading bay", GLOVES),
    ("rahim", 5, "submitted", "Board meeting in Penang", HOTEL),
    ("xinyi", 24, "reimbursed", "收银台打印纸和碳粉", TONER),
]
# fmt: on

STATUS_PATHS = {
    "draft": ["draft"],
    "submitted": ["draft", "submitted"],
    "approved": ["draft", "submitted", "approved"],
    "rejected": ["draft", "submitted", "rejected"],
    "reimbursed": ["draft", "submitted", "approved", "reimbursed"],
}


def build_history(claim: Claim, batch: ReimbursementBatch) -> list[ClaimStatusChange]:
    owner, approver = claim.employee, claim.employee.manager
    decided_at = claim.created_at + timedelta(hours=15, minutes=21)
    steps = {
        "draft": (claim.created_at, owner, ""),
        "submitted": (claim.created_at + timedelta(minutes=2), owner, ""),
        "approved": (decided_at, approver, "Thanks." if claim.date.day % 2 else ""),
        "rejected": (decided_at, approver, REJECTION_NOTE),
        "reimbursed": (batch.created_at, batch.created_by, batch.reference),
    }
    return [
        ClaimStatusChange(claim=claim, status=status, at=at, by=actor, note=note)
        for status, (at, actor, note) in steps.items()
        if status in STATUS_PATHS[claim.status]
    ]


def build_receipt(claim: Claim, expense: Expense) -> ClaimReceipt:
    # The same expense on the same date gives the same bytes, which is the possible duplicate.
    content = create_receipt_file(
        merchant=expense.merchant,
        day=claim.date,
        lines=expense.lines,
        number=claim.date.toordinal() % 9000 + 1000,
        is_pdf=expense is HOTEL,
    )
    return ClaimReceipt(claim=claim, file=store_file(uploader=claim.employee, file=content))


def create_paid_batch(company: DemoCompany) -> ReimbursementBatch:
    payment_date = company.today - timedelta(days=PAYMENT_DAYS_AGO)
    paid_at = timezone.make_aware(datetime.combine(payment_date, time(11, 2)))
    return ReimbursementBatch.objects.create(
        status=BatchStatus.PAID,
        reference=PAYMENT_REFERENCE,
        claim_count=0,
        total_minor_units=0,
        created_at=paid_at,
        created_by=company.employees["aina"],
        closed_at=paid_at,
        closed_by=company.employees["aina"],
    )


def seed_claims(company: DemoCompany) -> None:
    categories = {category.icon: category for category in ClaimCategory.objects.all()}
    rate_minor_units = get_company_settings().mileage_rate_minor_units
    batch = create_paid_batch(company)
    claims, receipts, history = [], [], []
    for index, (login, days_ago, status, description, spending) in enumerate(CLAIMS):
        day = company.today - timedelta(days=days_ago)
        claim = Claim(
            employee=company.employees[login],
            status=status,
            date=day,
            description=description,
            created_at=timezone.make_aware(datetime.combine(day, time(18, index))),
            batch=batch if status == "reimbursed" else None,
        )
        if isinstance(spending, Expense):
            claim.kind = ClaimKind.EXPENSE
            claim.category = categories[spending.category_icon]
            claim.amount_minor_units = sum(amount for _, amount in spending.lines)
            receipts.append(build_receipt(claim, spending))
        else:
            claim.kind = ClaimKind.MILEAGE
            claim.from_place, claim.to_place = spending.from_place, spending.to_place
            claim.distance_km = Decimal(spending.distance_km)
            claim.rate_minor_units = rate_minor_units
            claim.amount_minor_units = compute_mileage_amount(
                distance_km=claim.distance_km, rate_minor_units=rate_minor_units
            )
        changes = build_history(claim, batch)
        times = {change.status: change.at for change in changes}
        claim.submitted_at = times.get("submitted")
        claim.decided_at = times.get("approved") or times.get("rejected")
        claims.append(claim)
        history.extend(changes)
    Claim.objects.bulk_create(claims)
    ClaimStatusChange.objects.bulk_create(history)
    ClaimReceipt.objects.bulk_create(receipts)
    MediaFile.objects.filter(claim_receipts__isnull=False).update(purpose=FilePurpose.RECEIPT)
    total = compute_claim_total(batch.claims.all())
    batch.claim_count, batch.total_minor_units = total["claim_count"], total["amount_minor_units"]
    batch.save()

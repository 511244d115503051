"""The invented policies of the demo company."""

from datetime import timedelta

from django.core.files.base import ContentFile
from django.utils import timezone

from dev.demo.people import DemoCompany
from rakan.handbook.models import Document
from rakan.handbook.services import save_document
from rakan.handbook.tests.samples import create_text_pdf

# {(category, title): Markdown, or the paragraphs of a PDF}
DOCUMENTS: dict[tuple[str, str], str | list[str]] = {
    ("Leave", "Annual leave"): """\
Annual leave is yours to rest. Plan it with your team and apply in Rakan.

## How many days

| Years of service | Days a year |
|---|--:|
| Under 2 | 14 |
| 2 to 5 | 16 |
| Over 5 | 18 |

In your first year the days are pro-rated by the whole months that you work.

## Applying

1. Apply at least **three working days** ahead, or two weeks ahead for five days or more.
2. Your manager answers within two working days.
3. Book travel only once the leave is approved.

> Around Hari Raya, Chinese New Year and Deepavali, staff who celebrate the festival come first.

## Unused days

- Up to five days carry forward to the next year.
- When you leave the company:
  - unused days are paid with your last salary
  - days taken in advance are deducted

Questions go to [HR](mailto:hr@serimaju.example) or [03-2242 0188](tel:+60322420188).""",
    ("Leave", "Medical leave and MCs"): """\
Tell your manager **before your shift starts**, and see a doctor the same day.

## What we need

- A medical certificate (MC) from a registered doctor or dentist
- A photo of it, attached to your request within 48 hours

## Panel clinics

A panel clinic bills the company. Anywhere else, pay first and claim up to 80.00 MYR a visit.""",
    ("Leave", "请假须知"): """\
## 年假

请至少提前**三个工作日**申请，并等候主管批准。

## 病假

1. 上班前通知主管。
2. 在 48 小时内上传病假单。

## 紧急事假

如遇家人急病或水灾，请先致电主管，事后再补交申请。""",
    ("Pay and claims", "Expenses and mileage"): """\
We repay what you reasonably spend for work. Claim within **30 days**, with the receipt.

## Limits

| Expense | Limit (MYR) | Note |
|---|--:|---|
| Meals, outstation | 60.00 | A day |
| Hotel | 220.00 | A night |
| Mileage | 0.60 | A kilometre |
| Tolls and parking | At cost | Card statement accepted |

## Not claimable

- The journey between home and your usual site
- Traffic summonses
- Alcohol""",
    ("Pay and claims", "Your salary and deductions"): """\
Salary reaches your bank on the **25th**, or on the working day before it.

## What is deducted

- **EPF** is your retirement savings. The company adds its own share.
- **SOCSO** insures you against injury at work.
- **EIS** supports you if you lose your job.
- **PCB** is your monthly income tax.

Check your savings at [kwsp.gov.my](https://www.kwsp.gov.my).""",
    ("Working here", "Working hours and attendance"): """\
| Site | Shift | Break |
|---|---|---|
| Head office | 09:00 to 18:00 | 1 hour |
| Warehouse, night | 22:00 to 06:00 | 45 minutes |

## Clocking

Clock in when you arrive at your site. More than **10 minutes** after the start counts as late.

Without a signal, clock as usual: Rakan sends it later. If you forget, ask for a correction.""",
    ("Working here", "Code of conduct"): [
        "# Code of conduct",
        "This code applies to everyone who works for Seri Maju Trading Sdn Bhd.",
        "# 1. Respect",
        "Treat colleagues, customers and suppliers with courtesy. Harassment and bullying lead to "
        "disciplinary action, up to dismissal.",
        "# 2. Gifts",
        "Never offer or accept cash. Declare any gift or hamper worth more than 200.00 MYR to your "
        "manager within a week.",
        "# 3. Confidential information",
        "Prices, customer lists and colleagues' personal data stay inside the company, also after "
        "you leave it.",
        "# 4. Speaking up",
        "Report a concern to your manager or to HR. Nobody is penalised for a report made in good "
        "faith.",
    ],
    ("Safety", "Keselamatan di gudang"): """\
## Sebelum bekerja

- Pakai **kasut keselamatan** dan jaket pantul cahaya.
- Periksa brek, hon dan lampu forklift.

## Jika berlaku kemalangan

1. Hentikan kerja dan jauhi bahaya.
2. Hubungi penyelia syif, atau [999](tel:999) jika kecederaan serius.
3. Laporkan kepada HR pada hari yang sama untuk tuntutan PERKESO.""",
}


def seed_handbook(company: DemoCompany) -> None:
    for index, ((category, title), content) in enumerate(DOCUMENTS.items()):
        document = save_document(
            actor=company.employees["aina"],
            title=title,
            category=category,
            body_md=content if isinstance(content, str) else "",
            pdf_file=(
                None
                if isinstance(content, str)
                else ContentFile(create_text_pdf(content), name=f"{title}.pdf")
            ),
        )
        Document.objects.filter(id=document.id).update(
            version=3 - index % 3, updated_at=timezone.now() - timedelta(days=9 + 23 * index)
        )

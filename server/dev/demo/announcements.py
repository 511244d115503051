import io
import random
from datetime import timedelta

from django.core.files.base import ContentFile
from django.utils import timezone
from PIL import Image, ImageDraw, ImageFont

from dev.demo.people import DemoCompany
from rakan.announcements.models import Announcement, ReadReceipt
from rakan.announcements.services import save_content
from rakan.media.services import store_file

# (age, author's login, title, Markdown), newest first.
ANNOUNCEMENTS = [
    (timedelta(hours=2), "aina", "Family day at Taman Botani", """\
![Family day poster]({poster_url})

Bring your family for a morning of games, a picnic lunch and the lucky draw. **Tell us by Friday** \
how many are coming, so that we order enough satay.

## Programme

| Time | What |
|---|---|
| 08:30 | Breakfast and T-shirts |
| 09:30 | Telematch, by department |
| 12:00 | Lunch and lucky draw |

## What to bring

- A picnic mat and an umbrella
- Sports shoes
- Your staff card, for free parking

> A bus leaves the Shah Alam warehouse at 07:45 sharp.

Questions? Write to [Farah](mailto:farah@serimaju.example)."""),
    (timedelta(days=2), "farah", "Claims close on the 20th", """\
Claims that are approved by the **20th** are paid with this month's salary.

1. Photograph each receipt so that the date and total can be read.
2. Submit the claim in Rakan.
3. Remind your manager if it is still waiting on the 18th.

Mileage stays at 0.60 MYR a kilometre."""),
    (timedelta(days=6), "aina", "Latihan kebakaran di gudang Shah Alam", """\
Latihan kebakaran akan diadakan **Rabu depan, jam 10:00**.

- Tinggalkan forklift dan keluar melalui pintu terdekat.
- Berkumpul di tempat letak kereta B.
- Jangan masuk semula sehingga diarahkan oleh pegawai keselamatan."""),
    (timedelta(days=15), "aina", "Two more panel clinics", """\
You can now see a doctor without paying first at two more clinics. Show your staff card.

| Clinic | Open |
|---|---|
| Klinik Mesra, Seksyen 15 | 24 hours |
| Poliklinik Rasah, Seremban | 08:00 to 22:00 |"""),
    (timedelta(days=27), "farah", "年度健康检查 · Annual health screening", """\
公司将为全体员工提供**免费健康检查**。检查前请禁食八小时。

Free health screening for all staff. Please fast for eight hours beforehand."""),
    (timedelta(days=41), "aina", "Welcome to Rakan", """\
From today you clock in, apply for leave, claim expenses and read your payslip here.

The paper forms are retired at the end of the month. HR is happy to help you get started."""),
]  # fmt: skip


def draw_poster() -> bytes:
    image = Image.new("RGB", (1200, 600), "#c7e8ff")
    drawing = ImageDraw.Draw(image)
    drawing.ellipse((930, 60, 1090, 220), fill="#fcd34d")
    drawing.ellipse((-300, 400, 760, 1000), fill="#6ee7b7")
    drawing.ellipse((440, 430, 1560, 1050), fill="#34b889")
    for left, top, color in [(700, 250, "#f472b6"), (790, 200, "#4f46e5"), (870, 280, "#fb923c")]:
        drawing.line((left + 40, top + 90, 830, 500), fill="#475569", width=2)
        drawing.ellipse((left, top, left + 80, top + 96), fill=color)
    drawing.text((70, 110), "Family Day", "#312e81", ImageFont.load_default(104), stroke_width=2)
    drawing.text((76, 245), "Taman Botani, Shah Alam", "#312e81", ImageFont.load_default(42))
    output = io.BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def seed_announcements(company: DemoCompany) -> None:
    generator = random.Random(8)
    poster_file = ContentFile(draw_poster(), name="family-day.png")
    poster = store_file(uploader=company.employees["aina"], file=poster_file)
    for age, login, title, text in ANNOUNCEMENTS:
        author = company.employees[login]
        announcement = Announcement(author=author, published_at=timezone.now() - age)
        body_md = text.format(poster_url=poster.url)
        save_content(announcement, actor=author, title=title, body_md=body_md)
        read_share = 0.9 if age.days else 0.3
        ReadReceipt.objects.bulk_create(
            ReadReceipt(announcement=announcement, employee=employee)
            for reader_login, employee in company.employees.items()
            if employee == author
            or (age.days > 2 if reader_login == "aisyah" else generator.random() < read_share)
        )

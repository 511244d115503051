"""Draws a till receipt as a phone would photograph it."""

import io
import random
from collections.abc import Sequence
from datetime import date

from django.core.files.base import ContentFile
from PIL import Image, ImageDraw, ImageFont

from rakan.core.money import convert_to_major_units

PHOTO_SIZE = (600, 800)
PAPER_SIZE = (420, 660)
MARGIN = 30
PAPER_COLOR = "#fbfaf6"
INK_COLOR = "#33343a"
TABLE_COLORS = ("#b9a489", "#8d7358", "#cfc8bb", "#5d6670")

ReceiptLine = tuple[str, int]  # A label and its amount in minor units.


def draw_paper(
    *, merchant: str, day: date, lines: Sequence[ReceiptLine], number: int
) -> Image.Image:
    paper = Image.new("RGB", PAPER_SIZE, PAPER_COLOR)
    draw = ImageDraw.Draw(paper)
    center, right = PAPER_SIZE[0] // 2, PAPER_SIZE[0] - MARGIN

    def draw_centered_text(y: int, text: str, size: int) -> None:
        draw.text((center, y), text, INK_COLOR, ImageFont.load_default(size), "mm")

    def draw_row(y: int, label: str, value: object, size: int = 19) -> None:
        font = ImageFont.load_default(size)
        draw.text((MARGIN, y), label, INK_COLOR, font, "lm")
        draw.text((right, y), str(value), INK_COLOR, font, "rm")

    def draw_rule(y: int) -> None:
        for x in range(MARGIN, right, 12):
            draw.line((x, y, x + 6, y), INK_COLOR)

    draw_centered_text(56, merchant.upper(), 24)
    draw_centered_text(90, f"SST No. W10-1808-{number * 37:08}", 15)
    draw_centered_text(130, "RESIT RASMI / OFFICIAL RECEIPT", 17)
    draw_row(172, f"{day:%d/%m/%Y}", f"No. {number:06}", 17)
    draw_rule(198)
    for index, (label, amount) in enumerate(lines):
        draw_row(230 + 36 * index, label, convert_to_major_units(amount))
    total_y = 260 + 36 * len(lines)
    draw_rule(total_y - 34)
    draw_row(total_y, "TOTAL (RM)", convert_to_major_units(sum(line[1] for line in lines)), 27)
    draw_row(total_y + 42, "Paid by card", "**** 4417", 17)
    generator = random.Random(number)
    for x in range(80, PAPER_SIZE[0] - 80, 6):
        draw.rectangle((x, 530, x + generator.randrange(4), 578), INK_COLOR)
    draw_centered_text(612, "Terima kasih. Sila datang lagi.", 17)
    return paper


def photograph_paper(paper: Image.Image, *, number: int) -> "ContentFile[bytes]":
    generator = random.Random(number)
    photo = Image.new("RGB", PHOTO_SIZE, generator.choice(TABLE_COLORS))
    rotated_paper = paper.convert("RGBA").rotate(
        generator.uniform(-4, 4), Image.Resampling.BILINEAR, expand=True
    )
    offset = ((photo.width - rotated_paper.width) // 2, (photo.height - rotated_paper.height) // 2)
    photo.paste(rotated_paper, offset, rotated_paper)
    output = io.BytesIO()
    photo.save(output, "JPEG", quality=80)
    return ContentFile(output.getvalue(), name=f"IMG_{number}.jpg")


def create_receipt_file(
    *, merchant: str, day: date, lines: Sequence[ReceiptLine], number: int, is_pdf: bool
) -> "ContentFile[bytes]":
    paper = draw_paper(merchant=merchant, day=day, lines=lines, number=number)
    if not is_pdf:
        return photograph_paper(paper, number=number)
    output = io.BytesIO()
    paper.save(output, "PDF")
    return ContentFile(output.getvalue(), name=f"invoice-{number}.pdf")

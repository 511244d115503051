"""Flat illustrations that stand for the demo company's photos, and one animated GIF."""

import math
import random
from collections.abc import Callable
from io import BytesIO

from django.core.files.base import ContentFile
from PIL import Image, ImageDraw, ImageOps

WIDTH, HEIGHT = 1200, 900
PARTY_COLORS = ["#f43f5e", "#f59e0b", "#10b981", "#3b82f6", "#a855f7"]

Draw = ImageDraw.ImageDraw


def draw_skyline(draw: Draw, generator: random.Random) -> None:
    draw.circle((930, 470), 120, "#fde68a")
    for color, min_top in (("#6d4a9e", 470), ("#312e63", 600)):
        for left in range(-20, WIDTH, 95):
            draw.rectangle((left, min_top + generator.randrange(140), left + 84, HEIGHT), color)
    for center in (480, 640):
        for half_width, top in ((50, 400), (38, 300), (25, 230), (12, 180), (3, 90)):
            draw.rectangle((center - half_width, top, center + half_width, HEIGHT), "#1e1b4b")
        for top in range(420, HEIGHT, 36):
            draw.rectangle((center - 34, top, center + 34, top + 6), "#fcd34d")
    draw.rectangle((520, 520, 600, 536), "#1e1b4b")


def draw_hills(draw: Draw, generator: random.Random) -> None:
    draw.circle((generator.randrange(300, 900), 300), 100, "#fffbeb")
    for index, color in enumerate(["#a7d8c0", "#5fb894", "#2f8f6b", "#14604a"]):
        phase = generator.uniform(0, math.tau)
        ridge = [
            (x, 400 + 125 * index + 60 * math.sin(phase + x / 190)) for x in range(0, WIDTH + 1, 10)
        ]
        draw.polygon([*ridge, (WIDTH, HEIGHT), (0, HEIGHT)], color)


def draw_beach(draw: Draw, generator: random.Random) -> None:
    draw.circle((generator.randrange(200, 500), 220), 85, "#fef9c3")
    draw.rectangle((0, 430, WIDTH, HEIGHT), "#0ea5b7")
    draw.ellipse((-400, 620, 1900, 1300), "#e0f7fa")
    draw.ellipse((-380, 645, 1900, 1320), "#f7dfae")
    for center in (generator.randrange(330, 480), 850):
        color = generator.choice(PARTY_COLORS)
        draw.line((center, 560, center, 800), "#7c4a21", 10)
        for index, start in enumerate(range(180, 360, 36)):
            box = (center - 170, 450, center + 170, 710)
            draw.pieslice(box, start, start + 36, "#ffffff" if index % 2 else color)


def draw_cake(draw: Draw, generator: random.Random) -> None:
    for _ in range(60):
        position = (generator.randrange(WIDTH), generator.randrange(650))
        draw.circle(position, generator.randrange(5, 13), generator.choice(PARTY_COLORS))
    draw.rectangle((0, 720, WIDTH, HEIGHT), "#b9805a")
    draw.ellipse((270, 690, 930, 790), "#ffffff")
    for half_width, top in ((260, 550), (180, 390)):
        draw.rounded_rectangle((600 - half_width, top, 600 + half_width, top + 190), 28, "#65b36b")
        for center in range(640 - half_width, 600 + half_width, 40):
            draw.circle((center, top + 36), 41, "#fffaf0")
    for center in (510, 600, 690):
        draw.rectangle((center - 9, 290, center + 9, 395), "#f43f5e")
        draw.ellipse((center - 14, 236, center + 14, 284), "#f59e0b")


def draw_shelves(draw: Draw, generator: random.Random) -> None:
    for bottom in (280, 560, 840):
        for left in range(70, WIDTH - 150, 180):
            top = bottom - generator.randrange(120, 210)
            draw.rectangle(
                (left, top, left + 160, bottom), generator.choice(["#d9a066", "#c68a4e"])
            )
            draw.rectangle((left + 66, top, left + 94, top + 50), "#f3d9b1")
            draw.rectangle((left + 16, bottom - 50, left + 70, bottom - 18), "#ffffff")
        draw.rectangle((0, bottom, WIDTH, bottom + 26), "#f97316")
    for left in (20, WIDTH - 50):
        draw.rectangle((left, 0, left + 30, HEIGHT), "#1d4ed8")


def draw_kuih(draw: Draw, generator: random.Random) -> None:
    draw.circle((600, 450), 410, "#fffdf7")
    draw.circle((600, 450), 360, "#2f7d46")
    for index in range(7):
        angle = index * math.tau / 7
        x, y = 600 + 240 * math.cos(angle), 450 + 240 * math.sin(angle)
        color = generator.choice(["#f472b6", "#fb7185", "#fbbf24"])
        for layer in range(5):
            top = y - 60 + 24 * layer
            draw.rectangle((x - 68, top, x + 68, top + 24), "#fff7ed" if layer % 2 else color)
    for center in ((555, 420), (648, 425), (600, 500)):
        draw.circle(center, 46, "#a3e07c", "#f0fdf4", 6)


# Scene: (background at the top, background at the bottom, drawing function).
SCENES: dict[str, tuple[str, str, Callable[[Draw, random.Random], None]]] = {
    "skyline": ("#5b4bc4", "#ffb37a", draw_skyline),
    "hills": ("#fcd9a8", "#bfe6f2", draw_hills),
    "beach": ("#56bdf5", "#f0fbff", draw_beach),
    "cake": ("#ffe4ef", "#ffd9c2", draw_cake),
    "shelves": ("#e2e8f0", "#b6c2d3", draw_shelves),
    "kuih": ("#c98f5f", "#96603a", draw_kuih),
}


def draw_photo(scene: str, *, seed: int = 0) -> "ContentFile[bytes]":
    top_color, bottom_color, draw_scene = SCENES[scene]
    gradient = ImageOps.colorize(Image.linear_gradient("L"), top_color, bottom_color)
    image = gradient.resize((WIDTH, HEIGHT), Image.Resampling.NEAREST)
    draw_scene(ImageDraw.Draw(image), random.Random(seed))
    output = BytesIO()
    image.save(output, "JPEG", quality=90)
    return ContentFile(output.getvalue(), name=f"{scene}.jpg")


def draw_celebration_gif() -> "ContentFile[bytes]":
    """A smiling face that bounces under falling confetti."""
    frame_count, width, height = 12, 320, 240
    frames = []
    for frame_index in range(frame_count):
        progress = frame_index / frame_count
        frame = Image.new("P", (width, height), "#312e81")
        draw = ImageDraw.Draw(frame)
        generator = random.Random(1)
        for _ in range(40):
            x, y = generator.randrange(width), (generator.random() + progress) % 1 * height
            draw.rectangle((x, y, x + 5, y + 9), generator.choice(PARTY_COLORS))
        y = 140 - 36 * math.sin(progress * math.pi)
        draw.circle((160, y), 62, "#fcd34d")
        draw.pieslice((124, y - 26, 196, y + 42), 0, 180, "#78350f")
        for x in (138, 182):
            draw.arc((x - 11, y - 28, x + 11, y - 6), 180, 360, "#78350f", 5)
        frames.append(frame)
    output = BytesIO()
    frames[0].save(output, "GIF", save_all=True, append_images=frames[1:], duration=70, loop=0)
    return ContentFile(output.getvalue(), name="celebrate.gif")

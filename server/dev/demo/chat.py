from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from io import BytesIO

from django.core.files.base import ContentFile
from django.utils import timezone
from PIL import Image, ImageDraw, ImageFont

from dev.demo.illustrations import draw_celebration_gif, draw_photo
from dev.demo.people import DemoCompany
from rakan.chat.message_services import MESSAGE_KINDS_BY_FILE_KIND
from rakan.chat.models import Channel, Membership, Message, MessageKind, get_pair_key
from rakan.media.models import FilePurpose
from rakan.media.services import store_file

HOUR = 60
DAY = 24 * HOUR

Content = str | Callable[[], "ContentFile[bytes]"]


@dataclass(frozen=True)
class DemoConversation:
    name: str  # Blank for a direct conversation.
    logins: list[str]
    messages: list[tuple[int, str, Content]]  # (age in minutes, sender's login, content)
    # How many of the last messages, all from one sender, the other members have not read.
    unread_count: int = 0


def draw_slides() -> "ContentFile[bytes]":
    cover = Image.open(draw_photo("skyline"))
    ImageDraw.Draw(cover).text((740, 110), "Town hall\nQ1", "white", ImageFont.load_default(88))
    chart = Image.new("RGB", cover.size, "white")
    canvas = ImageDraw.Draw(chart)
    canvas.text((100, 80), "Sales last year (million MYR)", "#312e81", ImageFont.load_default(64))
    for index, sales in enumerate([3.1, 3.6, 3.4, 4.5]):
        left = 140 + 245 * index
        canvas.rectangle((left, 740 - 110 * sales, left + 180, 740), "#4f46e5")
        label = f"Q{index + 1}: {sales}"
        canvas.text((left + 90, 790), label, "#334155", ImageFont.load_default(44), "mm")
    output = BytesIO()
    cover.save(output, "PDF", save_all=True, append_images=[chart])
    return ContentFile(output.getvalue(), name="Town hall Q1.pdf")


SALES_LOGINS = ["daniel", "aisyah", "meiling", "weijie", "priya", "hafiz", "marcus", "syafiqah"]

CONVERSATIONS = [
    DemoConversation("Sales team", SALES_LOGINS, [
        (DAY + 190, "meiling", "The Klang distributor has signed. Two years! 🎉"),
        (DAY + 188, "priya", draw_celebration_gif),
        (DAY + 185, "daniel", "Well done, Mei Ling. Lunch is on me this Friday."),
        (DAY + 170, "aisyah", "Tahniah! I'll update the forecast this afternoon."),
        (64, "daniel", "Hi all. The town hall now starts at 15:00."),
        (63, "daniel", "Branch staff can join at https://meet.example.com/q1"),
        (60, "aisyah", "Noted. Will the slides be shared?"),
        (54, "daniel", draw_slides),
        (12, "marcus", partial(draw_photo, "kuih")),
        (11, "marcus", "Kuih in the pantry, first come first served"),
    ], unread_count=2),
    DemoConversation("", ["daniel", "aisyah"], [
        (2 * DAY + 30, "aisyah", "I'm at the client in Klang, back by 14:00."),
        (2 * DAY + 26, "daniel", "OK. Remember to claim the mileage."),
        (35, "daniel", "Can you send me the revised quotation before the town hall?"),
    ], unread_count=1),
    DemoConversation("Badminton Wednesdays 🏸", ["kelvin", "aisyah", "daniel", "kumar", "aina", "xinyi"], [
        (3 * DAY, "kelvin", "Courts 3 and 4 are booked, 20:00 to 22:00."),
        (3 * DAY - 8, "xinyi", "我来！顺便带两筒球。"),
        (3 * DAY - 15, "aisyah", "Count me in"),
        (5 * HOUR, "kumar", "On night shift this week, see you at the next one"),
    ]),
    DemoConversation("", ["aina", "aisyah"], [
        (4 * DAY, "aisyah", "Kak Aina, boleh saya bawa baki cuti ke tahun depan?"),
        (4 * DAY - 20, "aina", "Boleh. Butirannya ada dalam buku panduan, bahagian cuti."),
        (4 * DAY - 22, "aisyah", "Terima kasih! 🙏"),
    ]),
    DemoConversation("", ["priya", "aisyah"], [
        (DAY + 20, "priya", partial(draw_photo, "hills", seed=9)),
        (DAY + 19, "priya", "Broga at sunrise. You have to come next time"),
    ]),
    DemoConversation("Warehouse night crew", ["faizal", "kumar", "azlan", "ravi", "amirul", "jimmy"], [
        (9 * HOUR, "faizal", "Lori dari Port Klang sampai pukul 23:30. Guna pintu B."),
        (9 * HOUR - 5, "kumar", "Baik, bos. Forklift dah dicas."),
        (3 * HOUR, "amirul", partial(draw_photo, "shelves", seed=4)),
        (3 * HOUR - 1, "amirul", "Rak C siap disusun 💪"),
    ], unread_count=2),
    DemoConversation("Department heads", ["rahim", "aina", "daniel", "grace", "faizal", "shanti"], [
        (DAY + 300, "grace", "Please approve this month's claims by Thursday."),
        (2 * HOUR, "rahim", "Each of you has five minutes at the town hall. One slide only."),
    ], unread_count=1),
]  # fmt: skip


def build_messages(
    company: DemoCompany, conversation: DemoConversation, channel: Channel
) -> list[Message]:
    messages = []
    if channel.is_group:
        messages.append(
            Message(
                sender=channel.creator,
                kind=MessageKind.GROUP_CREATED,
                text=channel.name,
                created_at=channel.created_at,
            )
        )
    for age_minutes, login, content in conversation.messages:
        message = Message(
            sender=company.employees[login],
            created_at=timezone.now() - timedelta(minutes=age_minutes),
        )
        if isinstance(content, str):
            message.kind, message.text = MessageKind.TEXT, content
        else:
            file = store_file(uploader=message.sender, file=content())
            file.purpose = FilePurpose.CHAT
            file.save()
            message.kind, message.attachment = MESSAGE_KINDS_BY_FILE_KIND[file.kind], file
        messages.append(message)
    for sequence, message in enumerate(messages, start=1):
        message.channel, message.sequence = channel, sequence
    return messages


def seed_conversation(company: DemoCompany, conversation: DemoConversation) -> None:
    members = [company.employees[login] for login in conversation.logins]
    channel = Channel.objects.create(
        creator=members[0],
        name=conversation.name,
        pair_key="" if conversation.name else get_pair_key(*members),
        created_at=timezone.now() - timedelta(days=20),
    )
    last_message = Message.objects.bulk_create(build_messages(company, conversation, channel))[-1]
    channel.last_message = last_message
    channel.last_sequence = last_message.sequence
    channel.last_activity_at = last_message.created_at
    channel.save()

    memberships = []
    for index, member in enumerate(members):
        unread_count = 0 if member == last_message.sender else conversation.unread_count
        memberships.append(
            Membership(
                channel=channel,
                employee=member,
                peer=None if channel.is_group else members[1 - index],
                last_read_sequence=channel.last_sequence - unread_count,
                unread_count=unread_count,
            )
        )
    Membership.objects.bulk_create(memberships)


def seed_chat(company: DemoCompany) -> None:
    for conversation in CONVERSATIONS:
        seed_conversation(company, conversation)
